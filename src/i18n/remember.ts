const MAX_RESULTS = 2000;

/** Like `memoize`, for keys without end, such as amounts and names: it starts afresh when it is full. */
export function recentResults<Value>(): (key: string, compute: () => Value) => Value {
  const results = new Map<string, Value>();
  return (key, compute) => {
    let value = results.get(key);
    if (value === undefined) {
      if (results.size === MAX_RESULTS) results.clear();
      value = compute();
      results.set(key, value);
    }
    return value;
  };
}

/** Building a formatter costs as much as fifty uses, so each is built once, when first needed. */
export function lazy<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}
