import { randomUUID } from 'node:crypto';

import appConfig from '../../app.json';
import { NativeEmitter } from './native-emitter';
import { createNativeFetchModule, type Realm } from './native-fetch';

/** A flag for which native code returns no value takes its default. */
const DEFAULT_FEATURE_FLAGS = new Proxy({}, { has: () => true, get: () => () => undefined });

const SCREEN = { width: 390, height: 844, scale: 1, fontScale: 1 };

export const WINDOW_METRICS = {
  frame: { x: 0, y: 0, ...SCREEN },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

type StorageCallback = (error: null, result?: unknown) => void;

const EMPTY_STORAGE = {
  getAllKeys: (callback: StorageCallback) => callback(null, []),
  multiGet: (keys: string[], callback: StorageCallback) =>
    callback(
      null,
      keys.map((key) => [key, null]),
    ),
  multiSet: (_entries: unknown, callback: StorageCallback) => callback(null),
  multiRemove: (_keys: unknown, callback: StorageCallback) => callback(null),
};

class MissingFile {
  exists = false;
  uri = 'file:///missing/';
  validatePath() {}
}

/** A declaration, since Expo packages also extend members of their native modules. */
function resolveNothing() {
  return Promise.resolve();
}

/** A native module with `members`. Any other member is `defaultMethod`. */
export function createStub(
  members: object = {},
  defaultMethod: () => unknown = resolveNothing,
): object {
  return new Proxy(members, {
    get(target, name): unknown {
      if (name in target || typeof name === 'symbol') return Reflect.get(target, name);
      return name === 'getConstants' ? () => ({}) : defaultMethod;
    },
  });
}

/** Has a stub under every name. A `null` in `overrides` is a module that is not installed. */
function createRegistry(overrides: Record<string, object | null>): object {
  return new Proxy(
    {},
    {
      get: (_target, name: string) =>
        overrides[name] === null ? null : createStub(overrides[name]),
    },
  );
}

function createReactNativeModules(): object {
  return createRegistry({
    EXDevLauncher: null,
    DeviceInfo: { getConstants: () => ({ Dimensions: { window: SCREEN, screen: SCREEN } }) },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: null,
    NativeReactNativeFeatureFlagsCxx: DEFAULT_FEATURE_FLAGS,
    PlatformConstants: {
      getConstants: () => ({ Version: 35, reactNativeVersion: { major: 0, minor: 86 } }),
    },
    PlatformLocalStorage: null,
    RNC_AsyncSQLiteDBStorage: null,
    RNCAsyncStorage: EMPTY_STORAGE,
    RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: WINDOW_METRICS }) },
    RNCNetInfo: { getCurrentState: () => Promise.resolve({ type: 'wifi', isConnected: true }) },
    SourceCode: { getConstants: () => ({ scriptURL: 'assets://index.android.bundle' }) },
  });
}

function createExpoModules(realm: Realm): object {
  return createRegistry({
    EXDevLauncher: null,
    ExponentConstants: { executionEnvironment: 'bare', manifest: JSON.stringify(appConfig.expo) },
    ExpoCrypto: { randomUUID },
    ExpoFetchModule: createNativeFetchModule(realm),
    ExpoGo: null,
    ExpoLinking: { getLinkingURL: () => null },
    ExpoLocalization: { getLocales: () => [{ languageTag: 'en-US', languageCode: 'en' }] },
    FileSystem: {
      FileSystemDirectory: MissingFile,
      FileSystemFile: MissingFile,
      cacheDirectory: 'file:///cache/',
      documentDirectory: 'file:///documents/',
    },
    ExpoUpdates: null,
  });
}

/** The globals through which React Native and Expo reach native code. */
export function createNativeGlobals(realm: Realm): object {
  return {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    nativeModuleProxy: createReactNativeModules(),
    expo: {
      EventEmitter: NativeEmitter,
      NativeModule: NativeEmitter,
      SharedObject: NativeEmitter,
      SharedRef: NativeEmitter,
      getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
      modules: createExpoModules(realm),
    },
  };
}
