import type { EventLoop } from './eventLoop';
import type { Realm } from './realm';

type Listener = (payload: unknown) => void;

/** The base of Expo's native modules and shared objects. */
export class EventEmitter {
  #listeners = new Map<string, Set<Listener>>();

  addListener(event: string, listener: Listener) {
    this.#listeners.set(event, (this.#listeners.get(event) ?? new Set<Listener>()).add(listener));
    if (this.listenerCount(event) === 1) this.startObserving(event);
    return { remove: () => this.removeListener(event, listener) };
  }
  removeListener(event: string, listener: Listener) {
    if (this.#listeners.get(event)?.delete(listener) && this.listenerCount(event) === 0)
      this.stopObserving(event);
  }
  listenerCount(event: string) {
    return this.#listeners.get(event)?.size ?? 0;
  }
  emit(event: string, payload: unknown) {
    for (const listener of [...(this.#listeners.get(event) ?? [])]) listener(payload);
  }
  startObserving(_event: string) {}
  stopObserving(_event: string) {}
}

/** A module whose every method, apart from those given, does nothing that a test could see. */
export const inert = <Given extends object>(given = {} as Given) =>
  new Proxy(given, {
    get: (target, name: string) =>
      name in target || typeof name === 'symbol' ? target[name as keyof Given] : () => undefined,
  });

/** How values, promises and events cross from the stand-ins into the app's engine. */
export function createBridge(realm: Realm, loop: EventLoop) {
  const callableModules = new Map<string, () => Record<string, (...args: unknown[]) => unknown>>();

  /** Made of the app's own built-ins, so that `instanceof` holds there. */
  function copy(value: unknown): unknown {
    if (typeof value !== 'object' || value === null) return value;
    if (Array.isArray(value)) return realm.Array.from(value, copy);
    if (value instanceof Uint8Array) return new realm.Uint8Array(value);
    if (value instanceof Error) return Object.assign(new realm.Error(value.message), value);
    const copied = new realm.Object() as Record<string, unknown>;
    for (const [key, part] of Object.entries(value)) copied[key] = copy(part);
    return copied;
  }

  /** Native code answers in a later task, never inside the call. */
  const callBack = (callback: (...args: never[]) => unknown, ...args: unknown[]) =>
    void loop.post(() => callback(...(args.map(copy) as never[])));

  const exposeFunction =
    (call: (...args: never[]) => unknown) =>
    (...args: never[]) => {
      let result: unknown;
      try {
        result = call(...args);
      } catch (error) {
        throw copy(error);
      }
      if (!(result instanceof Promise)) return copy(result);
      return new realm.Promise((resolve, reject) =>
        result.then(
          (value) => callBack(resolve, value),
          (error) => callBack(reject, error),
        ),
      );
    };

  const expose = <Module extends object>(module: Module) =>
    Object.fromEntries(
      Object.entries(module).map(([name, member]) => [
        name,
        typeof member === 'function' && /^[a-z]/.test(name) ? exposeFunction(member) : member,
      ]),
    ) as Module;

  const callJs = (module: string, method: string, ...args: unknown[]) =>
    callBack((...copied) => callableModules.get(module)!()[method](...copied), ...args);

  return {
    realm,
    loop,
    copy,
    callBack,
    expose,
    callJs,
    registerCallableModule: callableModules.set.bind(callableModules),
    /** An event from one of React Native's modules. */
    emit: (event: string, payload?: unknown) => callJs('RCTDeviceEventEmitter', 'emit', event, payload),
    expoModule(members: object = {}) {
      const module = Object.assign(new EventEmitter(), { __expo_module_name__: 'standIn' }, expose(members));
      return Object.assign(module, {
        send: (event: string, payload?: unknown) => callBack((copied) => module.emit(event, copied), payload),
      });
    },
  };
}

export type Bridge = ReturnType<typeof createBridge>;
