import { createContext, runInContext } from 'node:vm';
import { createProcess } from '../../device/simulated/process.js';
import { MODULE_NAME, WAKE_TASK } from '../../modules/volume-control/contract.js';
import { look, setUpScenario } from '../scenario/player.js';

const NIGHT = { id: 'night', action: 'silence', startMinute: 1320, endMinute: 420 };
const ABSENT = [
  'ExpoGo',
  'ExpoUpdates',
  'EXDevLauncher',
  'NativePerformanceCxx',
  'PlatformLocalStorage',
  'RNC_AsyncSQLiteDBStorage',
];

/** A native module that takes any call, and has `known` as well. */
const anyModule = (known = {}) =>
  new Proxy(known, {
    get: (target, name) => (name in target ? target[name] : () => Promise.resolve({})),
  });

/** React Native's and Expo's own native side, only as far as start-up and a wake touch it. */
function runtimeGlobals(platform, onTaskFinished) {
  const constants = (values) => anyModule({ getConstants: () => values });
  const withCallback = (call) => (input, callback) =>
    call(input).then((result) => callback(null, result));
  const reactModules = {
    PlatformConstants: constants({ reactNativeVersion: { major: 0, minor: 86 }, Version: 36 }),
    DeviceInfo: constants({ Dimensions: { window: {} } }),
    SourceCode: constants({ scriptURL: null }),
    AppState: constants({ initialAppState: 'background' }),
    NativeReactNativeFeatureFlagsCxx: {},
    NativeMicrotasksCxx: { queueMicrotask },
    HeadlessJsTaskSupport: { notifyTaskFinished: onTaskFinished },
    RNCAsyncStorage: {
      multiGet: withCallback(platform.storage.multiGet),
      multiSet: withCallback(platform.storage.multiSet),
    },
  };
  const expoModules = {
    [MODULE_NAME]: platform.native,
    ExponentConstants: {},
    FileSystem: anyModule({
      FileSystemFile: class {},
      FileSystemDirectory: class {},
      FileSystemUploadTask: class {},
      FileSystemDownloadTask: class {},
    }),
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  };
  const lookUp = (modules) => (name) =>
    ABSENT.includes(name) ? null : (modules[name] ?? anyModule());
  class EventEmitter {
    addListener() {}
  }
  return {
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    __turboModuleProxy: lookUp(reactModules),
    nativeModuleProxy: {},
    nativeFabricUIManager: anyModule(),
    expo: { EventEmitter, modules: new Proxy({}, { get: (_, name) => lookUp(expoModules)(name) }) },
    console: { ...console },
    TextEncoder,
    setTimeout,
    clearTimeout,
  };
}

/**
 * Runs the Android release bundle on Node, and hands it the alarm that starts a nightly silence on
 * the simulated phone. Resolves to the paths of the modules that it loaded, and the phone after it.
 */
export async function wakeBundle({ code, paths }) {
  const { phone } = await setUpScenario({
    zone: 'UTC',
    start: '2027-01-11T08:00:00Z',
    schedules: [NIGHT],
  });
  const { state, hardware, intercept } = phone;
  const { platform, live } = createProcess({ state, hardware, intercept, afterCall() {} });
  live.serviceUp = true;
  state.now = state.alarms.next.at;

  const loaded = [];
  let defined = 0;
  await new Promise((resolve) => {
    const context = createContext(runtimeGlobals(platform, resolve));
    context.defineCounted = (factory, ...rest) => {
      const path = paths[defined++];
      context.__d((...args) => loaded.push(path) && factory(...args), ...rest);
    };
    runInContext(
      `Date.now = () => ${state.now};${code.replace(/^__d\(/gm, 'defineCounted(')}`,
      context,
    );
    context.RN$AppRegistry.startHeadlessTask(1, WAKE_TASK, { reason: 'alarm' });
  });
  return { loaded, after: look(phone) };
}
