import { constants, createContext } from 'node:vm';
import { FRAME_MS, type EventLoop } from './eventLoop';

/** The global object of a JavaScript engine of its own, with the language's built-ins and nothing of Node's. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any -- the bundle adds globals that have no types here
export type Realm = typeof globalThis & Record<string, any>;

/** Built-ins that Node has, or that a later Node has, and that the source of Hermes 250829098.0.17 does not define. */
function removeWhatHermesLacks(realm: Realm) {
  const remove = (owner: object, ...names: string[]) =>
    names.forEach((name) => Reflect.deleteProperty(owner, name));
  const iterators = Object.getPrototypeOf(Object.getPrototypeOf(new realm.Array().values()));
  remove(iterators, ...Object.getOwnPropertyNames(iterators));
  remove(realm.Array.prototype, 'toSorted');
  remove(Object.getPrototypeOf(realm.Uint8Array.prototype), 'toSorted', 'toReversed', 'with');
  remove(realm.ArrayBuffer.prototype, 'resize', 'resizable', 'maxByteLength', 'transfer');
  remove(realm.Array, 'fromAsync');
  remove(realm.Object, 'groupBy');
  remove(realm.Map, 'groupBy');
  remove(realm, 'Atomics', 'FinalizationRegistry', 'Iterator', 'SharedArrayBuffer', 'WebAssembly');
}

export function createRealm(loop: EventLoop): Realm {
  const realm = createContext(constants.DONT_CONTEXTIFY) as Realm;
  removeWhatHermesLacks(realm);
  const now = () => Math.floor(loop.now());
  realm.Date.now = now;
  realm.Date = new Proxy(realm.Date, {
    construct: (target, parts, subclass) =>
      Reflect.construct(target, parts.length ? parts : [now()], subclass),
  });
  const start = loop.now();
  const sinceStart = () => loop.now() - start;
  return Object.assign(realm, {
    global: realm,
    HermesInternal: { hasPromise: () => true },
    TextEncoder,
    atob,
    btoa,
    nativePerformanceNow: sinceStart,
    performance: { now: sinceStart },
  });
}

type Callback = (...args: unknown[]) => unknown;

/** What React Native's C++ installs for timers, and for React's scheduler. */
export function timerGlobals(realm: Realm, loop: EventLoop) {
  // A render that has yielded returns the rest of its work.
  function schedule(_priority: number, work: Callback) {
    const task = { id: 0 };
    const run = (step: Callback) => {
      const rest = step(false);
      if (typeof rest === 'function') task.id = loop.post(() => run(rest as Callback));
    };
    task.id = loop.post(() => run(work));
    return task;
  }

  return {
    setTimeout: (run: Callback, delay = 0, ...args: unknown[]) => loop.post(() => run(...args), delay),
    setInterval: (run: Callback, interval = 0) => loop.repeat(run, interval),
    requestAnimationFrame: (run: Callback) => loop.post(() => run(realm.nativePerformanceNow()), FRAME_MS),
    clearTimeout: loop.cancel,
    clearInterval: loop.cancel,
    cancelAnimationFrame: loop.cancel,
    nativeRuntimeScheduler: {
      unstable_ImmediatePriority: 1,
      unstable_UserBlockingPriority: 2,
      unstable_NormalPriority: 3,
      unstable_LowPriority: 4,
      unstable_IdlePriority: 5,
      unstable_scheduleCallback: schedule,
      unstable_cancelCallback: ({ id }: { id: number }) => loop.cancel(id),
      unstable_getCurrentPriorityLevel: () => 3,
      unstable_shouldYield: () => false,
      unstable_requestPaint: () => undefined,
      unstable_now: realm.nativePerformanceNow,
    },
  };
}
