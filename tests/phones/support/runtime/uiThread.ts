import { runInContext } from 'node:vm';
import { inert, type Bridge } from './bridge';
import { FRAME_MS } from './eventLoop';
import { createRealm, type Realm } from './realm';
import { createSerializers, unpack } from './serializables';

type Ref = object;
type Worklet = (...args: unknown[]) => Ref;

const UI_RUNTIME_KIND = 2;

/** The second engine, in which Reanimated and the gestures run their worklets. It shares nothing with the first. */
export function createUiThread({ realm: js, loop }: Bridge) {
  const ui = createRealm(loop);
  const serializers = createSerializers(js, ui);
  const eventHandlers = new Map<number, { worklet: Ref; event: string; tag: number }>();
  const gestures = new Map<number, number>();
  const animated = new Map<number, { height?: number }>();
  let lastHandlerId = 0;

  function run(worklet: Ref, ...args: unknown[]) {
    const result = (unpack(worklet, ui) as Worklet)(...args);
    ui.__callMicrotasks?.();
    return result;
  }

  const proxyFor = (own: Realm) => ({
    ...serializers.proxyFor(own),
    // Each unpacker comes as its code, its place and its source map.
    loadUnpackers: (...parts: string[]) =>
      parts.filter((_, index) => index % 3 === 0).forEach((code) => runInContext(`(${code})()`, ui)),
    scheduleOnUI: (worklets: Ref) =>
      loop.postToUi(() => {
        for (const worklet of unpack(worklets, ui) as Worklet[]) worklet();
        ui.__callMicrotasks();
      }),
    scheduleOnRuntimeWithId: (_id: number, worklet: Ref) => loop.postToUi(() => run(worklet)),
    runOnUISync: (worklet: Ref) => unpack(run(worklet), own),
    runOnRuntimeSyncWithId: (_id: number, worklet: Ref) => unpack(run(worklet), own),
    scheduleOnRN: (call: Ref, args?: Ref) =>
      loop.post(() => (unpack(call, js) as Worklet)(...(args ? (unpack(args, js) as unknown[]) : []))),
    getStaticFeatureFlag: () => false,
    setDynamicFeatureFlag: () => undefined,
    getUIRuntimeHolder: () => ({}),
    getUISchedulerHolder: () => ({}),
  });

  Object.assign(ui, serializers.globals, {
    _WORKLET: true,
    __DEV__: false,
    __RUNTIME_KIND: UI_RUNTIME_KIND,
    __workletsModuleProxy: proxyFor(ui),
    __nativeRequestAnimationFrame: (draw: Worklet) =>
      loop.postToUi(() => draw(ui.performance.now()), FRAME_MS),
    _getAnimationTimestamp: ui.performance.now,
    _updateProps(operations: { shadowNodeWrapper: { tag: number }; updates: object }[]) {
      for (const { shadowNodeWrapper, updates } of operations)
        animated.set(shadowNodeWrapper.tag, { ...animated.get(shadowNodeWrapper.tag), ...updates });
    },
    _dispatchCommand: () => undefined,
    _maybeFlushUIUpdatesQueue: () => undefined,
  });

  const reanimated = inert({
    registerEventHandler(worklet: Ref, event: string, tag: number) {
      eventHandlers.set((lastHandlerId += 1), { worklet, event, tag });
      return lastHandlerId;
    },
    unregisterEventHandler: (id: number) => void eventHandlers.delete(id),
    getSettledUpdates: () => [],
  });

  return {
    modules: {
      WorkletsModule: inert({ installTurboModule: () => (js.__workletsModuleProxy = proxyFor(js)) }),
      ReanimatedModule: { installTurboModule: () => (js.__reanimatedModuleProxy = reanimated) },
      RNGestureHandlerModule: inert({
        attachGestureHandler: (handlerTag: number, viewTag: number) => void gestures.set(viewTag, handlerTag),
      }),
    },
    /** Each gesture's tag, by the tag of its view. */
    gestures,
    /** The styles that worklets have set, by the tag of their view. */
    animated,
    /** A native event for the worklets that listen to this view. */
    send: (tag: number, event: string, payload: object) =>
      loop.postToUi(() => {
        for (const handler of [...eventHandlers.values()])
          if (handler.tag === tag && handler.event === event)
            run(handler.worklet, ui.performance.now(), { ...payload, eventName: `${tag}${event}` });
      }),
  };
}
