import { registerRootComponent } from 'expo';
import { Preview } from './preview/Preview.jsx';

registerRootComponent(Preview);
