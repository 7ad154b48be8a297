import { createContext, runInContext } from 'node:vm';

import type { Bundle, BundleModule } from './bundle';
import missingBuiltIns from './missing-built-ins.json';
import type { Realm } from './native-fetch';
import { createNativeGlobals } from './native-modules';

type ModuleFactory = (...args: unknown[]) => void;
type DefineModule = (factory: ModuleFactory, ...rest: unknown[]) => void;

const WARNING_LOG_LEVEL = 2;

/** What Hermes has beyond the language's own built-ins. */
function createHermesGlobals(realm: Realm) {
  return {
    HermesInternal: { hasPromise: () => true },
    atob,
    btoa,
    TextEncoder: class extends TextEncoder {
      override encode(text?: string) {
        return new realm.Uint8Array(super.encode(text));
      }
    },
  };
}

/** React Native's timers, whose handles are numbers. */
function createTimers() {
  const timerIds = new Set<number>();
  function registerTimer(timer: NodeJS.Timeout | number): number {
    timerIds.add(Number(timer));
    return Number(timer);
  }
  return {
    globals: {
      setTimeout: (callback: () => void, delayMs?: number) =>
        registerTimer(setTimeout(callback, delayMs)),
      setInterval: (callback: () => void, delayMs?: number) =>
        registerTimer(setInterval(callback, delayMs)),
      requestAnimationFrame: (callback: () => void) => registerTimer(setTimeout(callback, 16)),
      clearTimeout,
      clearInterval,
      cancelAnimationFrame: clearTimeout,
    },
    clearAll: () => timerIds.forEach((timerId) => clearTimeout(timerId)),
  };
}

/** Wraps Metro's `__d`, and returns the live list of the modules whose factory has run. */
function trackEvaluation(globals: object, bundle: Bundle): BundleModule[] {
  const evaluatedModules: BundleModule[] = [];
  const definedModules = bundle.modules.values();
  let defineModule: DefineModule | undefined;
  const defineTrackedModule: DefineModule = (factory, ...rest) => {
    const { value: module } = definedModules.next();
    defineModule?.(
      (...args) => {
        if (module) evaluatedModules.push(module);
        factory(...args);
      },
      ...rest,
    );
  };
  Object.defineProperty(globals, '__d', {
    get: () => defineTrackedModule,
    set: (value: DefineModule) => (defineModule = value),
  });
  return evaluatedModules;
}

/**
 * Runs `bundle` in an empty V8 context, without the built-ins that Hermes lacks and without `eval`.
 * URL, streams, fetch and the other web globals come from the bundle itself, as on a phone.
 */
export function startPhoneVm(bundle: Bundle, createExtraGlobals?: (realm: Realm) => object) {
  const globals = createContext({}, { codeGeneration: { strings: false, wasm: false } });
  const realm = runInContext('({ Error, Object, Uint8Array })', globals) as Realm;
  for (const name of ['console', ...missingBuiltIns]) runInContext(`delete ${name}`, globals);

  const timers = createTimers();
  const warnings: string[] = [];
  Object.assign(globals, createHermesGlobals(realm), createNativeGlobals(realm), timers.globals, {
    nativeLoggingHook(message: string, level: number) {
      if (level >= WARNING_LOG_LEVEL) warnings.push(message);
    },
    ...createExtraGlobals?.(realm),
  });
  const evaluatedModules = trackEvaluation(globals, bundle);
  runInContext(bundle.code, globals, { filename: 'index.android.bundle', displayErrors: false });
  return { globals, evaluatedModules, warnings, stop: timers.clearAll };
}
