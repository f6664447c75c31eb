/** Enough for every day of fifty years. Past it the cache starts afresh, so endless keys cannot fill the memory. */
const MAX_RESULTS = 20_000;

/**
 * The app's one cache. `compute` may depend on its argument alone: for more inputs, nest one call in another.
 * An object is compared by identity, and its result is forgotten with it. With no argument, it computes once.
 */
export function memoize<Value, Key = void>(compute: (key: Key) => Value): (key: Key) => Value {
  let byValue: Map<Key, Value> | undefined;
  let byIdentity: WeakMap<object, Value> | undefined;
  return (key) => {
    const isObject = typeof key === 'object' && key !== null;
    const known = isObject ? byIdentity?.get(key) : byValue?.get(key);
    if (known !== undefined) return known;

    const value = compute(key);
    if (isObject) (byIdentity ??= new WeakMap()).set(key, value);
    else if (byValue && byValue.size < MAX_RESULTS) byValue.set(key, value);
    else byValue = new Map([[key, value]]);
    return value;
  };
}
