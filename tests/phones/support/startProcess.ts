import { imitateHermesIntl } from '../../support/imitateHermesIntl';
import { device } from './device';
import { createBridge } from './runtime/bridge';
import { watchEmptiedModules } from './runtime/bundle';
import { createEventLoop } from './runtime/eventLoop';
import { createFabric } from './runtime/fabric';
import { createRealm, timerGlobals } from './runtime/realm';
import { createUiThread } from './runtime/uiThread';
import { expoGlobal } from './standIns/expo';
import { notificationModules } from './standIns/notifications';
import { reactNativeModules } from './standIns/reactNative';
import { sqliteModules } from './standIns/sqlite';

const WARNING_LEVEL = 2;
/** Its successor runs only while the phone has a connection. */
const KNOWN_WARNING = 'expo-background-fetch: This library is deprecated';

/** A new engine with the phone's native side around it. The bundle is its first task. */
export function startProcess() {
  const { os, phone, bundle, window, region, problems } = device;
  const report = (problem: unknown) => void problems.push(String((problem as Error)?.stack ?? problem));
  const loop = createEventLoop(phone, report, device.meter);
  const realm = createRealm(loop);
  const bridge = createBridge(realm, loop);
  const fabric = createFabric(bridge, window);
  const uiThread = createUiThread(bridge);
  let appState: 'active' | 'background' = 'background';
  let hasWindow = false;

  imitateHermesIntl(realm, region.languageTag);
  const { moduleAt } = watchEmptiedModules(realm, bundle, report);
  Object.assign(realm, timerGlobals(realm, loop), {
    RN$Bridgeless: true,
    RN$registerCallableModule: bridge.registerCallableModule,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeLoggingHook: (message: string, level: number) =>
      level >= WARNING_LEVEL && !message.startsWith(KNOWN_WARNING) && report(message),
    nativeFabricUIManager: fabric.uiManager,
    nativeModuleProxy: {
      NativeDOMCxx: fabric.dom,
      ...reactNativeModules(bridge, {
        os,
        window,
        appState: () => appState,
        report,
        announce: (message) => void device.system.announced.push(message),
      }),
      ...uiThread.modules,
      ...device.settings.modules(bridge),
      ...device.system.modules(bridge),
      ...device.datePicker.modules(bridge),
    },
    expo: expoGlobal(bridge, phone, region, device.config, {
      ...sqliteModules(bridge, device.database.call),
      ...notificationModules(bridge, phone),
      ...device.tasks.modules(bridge),
      ...device.files.modules(bridge),
      ...device.lock.modules(bridge),
      ...device.printer.modules(bridge),
      ...device.system.expoModules(bridge),
    }),
  });
  loop.post(() => bundle.script.runInContext(realm));

  function setAppState(state: typeof appState) {
    appState = state;
    bridge.emit('appStateDidChange', { app_state: state });
  }

  return {
    hasWindow: () => hasWindow,
    loop,
    fabric,
    uiThread,
    moduleAt,
    emit: bridge.emit,
    /** Brings the app to the front. A process that was started in the background gets its window only now. */
    showWindow() {
      setAppState('active');
      if (hasWindow) return;
      hasWindow = true;
      bridge.callBack((parameters) => realm.RN$AppRegistry.runApplication('main', parameters), {
        rootTag: 1,
        fabric: true,
        initialProps: {},
      });
    },
    setAppState,
  };
}
