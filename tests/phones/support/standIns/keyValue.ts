/** The part of async-storage that the app calls. */
export function createKeyValue() {
  const items = new Map<string, string>();
  let isReadable = true;
  return {
    module: {
      multiSet: async (pairs: [string, string][]) => pairs.forEach(([key, value]) => items.set(key, value)),
      async multiGet(keys: string[]) {
        if (!isReadable) throw new Error('The storage could not be read');
        return keys.map((key) => [key, items.get(key) ?? null]);
      },
    },
    items,
    setReadable: (readable: boolean) => void (isReadable = readable),
  };
}
