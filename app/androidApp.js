import { createApp } from '../actions/createApp.js';
import { platform } from '../device/android/platform.js';
import { createPhone } from '../device/createPhone.js';

/** The one instance that the screens and the background task share. Null without the native module. */
export const androidApp = platform.native ? createApp(createPhone(platform)) : null;

/** React Native ends a headless task, and lets go of the wake lock, only if its promise resolves. */
export const runWakeTask = (request) => androidApp.handleWake(request).catch(console.error);
