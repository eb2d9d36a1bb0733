import { registerRootComponent } from 'expo';
import { AppRegistry } from 'react-native';
import { WAKE_TASK } from './modules/volume-control/contract.js';

// Each half is loaded only when called, so that a wake in the background loads no screen.
AppRegistry.registerHeadlessTask(WAKE_TASK, () => require('./app/androidApp.js').runWakeTask);
registerRootComponent(() => require('./app/AndroidRoot.jsx').AndroidRoot());
