import { setTimeout } from 'node:timers/promises';

import type { Bundle, BundleModule } from './bundle';
import type { Realm } from './native-fetch';
import { createStub, WINDOW_METRICS } from './native-modules';
import { startPhoneVm } from './start';

const FIRST_SCREEN_TEXT = 'No chats yet';
const LAUNCH_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 10;

type DispatchEvent = (instance: object, eventName: string, payload: object) => void;

interface NodeProps {
  text?: string;
  onLayout?: boolean;
}

interface AppRegistry {
  runApplication(name: string, parameters: object): void;
}

/** Native rendering that draws nothing, and adds each text that it is given to `texts`. */
function createRenderingGlobals(realm: Realm, texts: Set<string>): object {
  const pendingEvents: Parameters<DispatchEvent>[] = [];
  let dispatchEvent: DispatchEvent | undefined;
  const createHandle = () => new realm.Object();
  return {
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: createStub({ getSettledUpdates: () => [] }, createHandle),
    __workletsModuleProxy: createStub({}, createHandle),
    nativeFabricUIManager: createStub({
      unstable_getCurrentEventPriority: () => undefined,
      registerEventHandler: (handler: DispatchEvent) => (dispatchEvent = handler),
      createNode(
        _tag: number,
        name: string,
        _rootTag: number,
        props: NodeProps | null,
        instance: object,
      ) {
        if (props?.text) texts.add(props.text);
        if (name === 'RNCSafeAreaProvider')
          pendingEvents.push([instance, 'topInsetsChange', WINDOW_METRICS]);
        if (props?.onLayout)
          pendingEvents.push([instance, 'topLayout', { layout: WINDOW_METRICS.frame }]);
        return {};
      },
      completeRoot() {
        for (const event of pendingEvents.splice(0)) setImmediate(() => dispatchEvent?.(...event));
      },
    }),
  };
}

/** Launches the app's `bundle` as a fresh install. Returns the modules that its first screen needs. */
export async function launchApp(bundle: Bundle): Promise<BundleModule[]> {
  const texts = new Set<string>();
  const phone = startPhoneVm(bundle, (realm) => createRenderingGlobals(realm, texts));
  try {
    const appRegistry = phone.globals.RN$AppRegistry as AppRegistry;
    appRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
    const deadline = Date.now() + LAUNCH_TIMEOUT_MS;
    while (!texts.has(FIRST_SCREEN_TEXT)) {
      if (Date.now() > deadline || phone.warnings.length > 0) {
        const state = JSON.stringify({ texts: [...texts], warnings: phone.warnings }, null, 2);
        throw new Error(`The app did not render "${FIRST_SCREEN_TEXT}": ${state}`);
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
    return [...phone.evaluatedModules];
  } finally {
    phone.stop();
  }
}
