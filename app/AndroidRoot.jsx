import * as SplashScreen from 'expo-splash-screen';
import { androidApp } from './androidApp.js';
import { App } from './App.jsx';
import { ModuleMissing } from './shell/ModuleMissing.jsx';

if (androidApp) SplashScreen.preventAutoHideAsync();

export function AndroidRoot() {
  return androidApp ? <App app={androidApp} onReady={SplashScreen.hide} /> : <ModuleMissing />;
}
