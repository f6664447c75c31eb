import type { Realm } from './realm';

/** Builds a value in the engine that asks for it. */
type Unpack = (realm: Realm) => unknown;
type Ref = object;

const contents = new WeakMap<Ref, Unpack>();

/** A ref belongs to no engine: it is a handle on something held natively. */
function hold(unpack: Unpack, ref: Ref = { __serializableRef: true }) {
  contents.set(ref, unpack);
  return ref;
}

/** A hole in a list comes without a ref. */
export const unpack = (ref: Ref | undefined, realm: Realm) => ref && contents.get(ref)!(realm);

function oncePerRealm(build: Unpack): Unpack {
  const built = new Map<Realm, unknown>();
  return (realm) => (built.has(realm) ? built.get(realm) : built.set(realm, build(realm)).get(realm));
}

const plain = (value?: unknown) => hold(() => value);

const objectOf = (parts: Record<string, Ref>) => (realm: Realm) => {
  const object = new realm.Object() as Record<string, unknown>;
  for (const key in parts) object[key] = unpack(parts[key], realm);
  return object;
};

const listOf = (parts: Ref[]) => (realm: Realm) => realm.Array.from(parts, (part) => unpack(part, realm));

const throughUnpacker = (parts: Record<string, Ref>) =>
  hold(oncePerRealm((realm) => realm.__valueUnpacker(objectOf(parts)(realm))));

/** react-native-worklets' SharedItems: what crosses between the app's engine and the UI thread's. */
export function createSerializers(js: Realm, ui: Realm) {
  const synchronized = new WeakMap<Unpack, Ref>();
  const readSynchronized = (ref: Ref) => synchronized.get(contents.get(ref)!)!;

  const object = (parts: Record<string, Ref>, isKept: unknown) =>
    hold(isKept === true ? oncePerRealm(objectOf(parts)) : objectOf(parts));

  function remoteFunction(call: unknown) {
    const build: Unpack = (realm) => (realm === js ? call : hold(build, realm.__remoteFunctionUnpacker()));
    return hold(build);
  }

  function createShareable(hostId: number, initial: Ref, _atOnce: boolean, forHost: Ref, forGuest: Ref) {
    const host = oncePerRealm(() => ui.__shareableHostUnpacker(unpack(initial, ui), unpack(forHost, ui)));
    const build: Unpack = (realm) =>
      realm === ui ? host(ui) : realm.__shareableGuestUnpacker(hostId, hold(build), unpack(forGuest, realm));
    return hold(build);
  }

  function createSynchronizable(initial: Ref) {
    const build: Unpack = (realm) => realm.__synchronizableUnpacker(hold(build));
    synchronized.set(build, initial);
    return hold(build);
  }

  const primitives = {
    createSerializableString: plain,
    createSerializableNumber: plain,
    createSerializableBoolean: plain,
    createSerializableUndefined: plain,
    createSerializableHostObject: plain,
    createSerializableNull: () => plain(null),
    createSerializableArray: (parts: Ref[]) => hold(listOf(parts)),
    createSerializableSynchronizable: (ref: Ref) => ref,
  };

  return {
    /** The UI thread's engine also has these as globals. */
    globals: Object.fromEntries(Object.entries(primitives).map(([name, create]) => [`_${name}`, create])),
    proxyFor: (own: Realm) => ({
      ...primitives,
      createSerializableObject: object,
      createSerializableLEGACY: (parts: Record<string, Ref>) =>
        '__workletHash' in parts ? throughUnpacker(parts) : object(parts, false),
      createSerializableWorklet: throughUnpacker,
      createSerializableInitializer: throughUnpacker,
      createSerializableNonWorkletFunction: remoteFunction,
      createSerializableSet: (parts: Ref[]) => hold((realm) => new realm.Set(listOf(parts)(realm))),
      createSerializableMap: (keys: Ref[], values: Ref[]) =>
        hold(
          (realm) => new realm.Map(keys.map((key, at) => [unpack(key, realm), unpack(values[at], realm)])),
        ),
      createSerializableRegExp: (source: string, flags: string) =>
        hold((realm) => new realm.RegExp(source, flags)),
      createShareable,
      createSynchronizable,
      synchronizableGetDirty: (ref: Ref) => unpack(readSynchronized(ref), own),
      synchronizableGetBlocking: (ref: Ref) => unpack(readSynchronized(ref), own),
      synchronizableSetBlocking: (ref: Ref, value: Ref) => void synchronized.set(contents.get(ref)!, value),
      synchronizableLock: () => undefined,
      synchronizableUnlock: () => undefined,
    }),
  };
}
