import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireOptionalNativeModule } from 'expo';
import * as iap from 'expo-iap';
import { MODULE_NAME } from '../../modules/volume-control/contract.js';
import { files } from './files.js';
import { system } from './system.js';
import { tray } from './tray.js';

export const platform = {
  native: requireOptionalNativeModule(MODULE_NAME),
  storage: AsyncStorage,
  tray,
  iap,
  files,
  system,
  time: {
    now: Date.now,
    after(delay, run) {
      const timer = setTimeout(run, delay);
      return () => clearTimeout(timer);
    },
  },
};
