import type { Os } from '../../../support/fakePhone/alarms';
import { inert, type Bridge } from '../runtime/bridge';
import { FRAME_MS } from '../runtime/eventLoop';
import type { Size } from '../runtime/fabric';

type Callback = (...args: unknown[]) => void;

interface Surroundings {
  os: Os;
  window: Size;
  appState: () => string;
  report: (problem: string) => void;
  announce: (message: string) => void;
}

const SILENT_MODULES = [
  'BlobModule',
  'DeviceEventManager',
  'HeadlessJsTaskSupport',
  'KeyboardObserver',
  'NativeReactNativeFeatureFlagsCxx',
  'RNSModule',
  'SoundManager',
];

/** The modules of React Native and of the view libraries that tests have no reason to look into. */
export function reactNativeModules(
  { realm, loop, callBack, copy }: Bridge,
  { os, window, appState, report, announce }: Surroundings,
) {
  const withConstants = (constants: object) => inert({ getConstants: () => copy(constants) });
  const metrics = { ...window, scale: 3, fontScale: 1, densityDpi: 480 };
  const answerNo = (answer: Callback) => callBack(answer, false);
  const animated = inert({
    queueAndExecuteBatchedOperations: undefined,
    startAnimatingNode: (_id: number, _node: number, _config: object, onEnd: Callback) =>
      callBack(onEnd, { finished: true }),
  });

  return {
    ...Object.fromEntries(SILENT_MODULES.map((name) => [name, withConstants({})])),
    PlatformConstants: withConstants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      ...(os === 'ios' ? { osVersion: '27.0', interfaceIdiom: 'phone' } : { Version: 35, uiMode: 'normal' }),
    }),
    DeviceInfo: withConstants({ Dimensions: { window: metrics, screen: metrics } }),
    RNCSafeAreaContext: withConstants({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, ...window },
        insets: { top: 47, bottom: 34, left: 0, right: 0 },
      },
    }),
    SourceCode: withConstants({
      scriptURL: os === 'ios' ? 'file:///app/main.jsbundle' : 'assets://index.android.bundle',
    }),
    I18nManager: withConstants({ isRTL: false, doLeftAndRightSwapInRTL: true }),
    StatusBarManager: withConstants({ HEIGHT: 47 }),
    Appearance: inert({ getColorScheme: () => 'light' }),
    AppState: inert({
      getConstants: () => ({ initialAppState: appState() }),
      getCurrentAppState: (answer: Callback) => callBack(answer, { app_state: appState() }),
    }),
    AccessibilityInfo: inert({
      isReduceMotionEnabled: answerNo,
      isTouchExplorationEnabled: answerNo,
      announceForAccessibility: announce,
    }),
    AccessibilityManager: inert({
      getCurrentReduceMotionState: answerNo,
      getCurrentVoiceOverState: answerNo,
      announceForAccessibility: announce,
      announceForAccessibilityWithOptions: announce,
    }),
    ExceptionsManager: inert({
      reportException: ({ message }: { message: string }) => report(message),
    }),
    NativeAnimatedModule: animated,
    NativeAnimatedTurboModule: animated,
    NativeMicrotasksCxx: {
      queueMicrotask: (run: Callback) => void realm.Promise.resolve().then(() => run()),
    },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (run: Callback) =>
        loop.post(() => run({ didTimeout: false, timeRemaining: () => FRAME_MS }), FRAME_MS),
      cancelIdleCallback: loop.cancel,
    },
  };
}
