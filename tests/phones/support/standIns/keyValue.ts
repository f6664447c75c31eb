import type { Bridge } from '../runtime/bridge';

type Answer = (errors?: object[] | null, pairs?: unknown) => void;

/** async-storage's native half. */
export function createKeyValue() {
  const items = new Map<string, string>();
  let isReadable = true;
  return {
    items,
    setReadable: (readable: boolean) => void (isReadable = readable),
    modules: ({ callBack }: Bridge) => ({
      RNCAsyncStorage: {
        multiSet(pairs: [string, string][], answer: Answer) {
          for (const [key, value] of pairs) items.set(key, value);
          callBack(answer);
        },
        multiRemove(keys: string[], answer: Answer) {
          for (const key of keys) items.delete(key);
          callBack(answer);
        },
        multiGet: (keys: string[], answer: Answer) =>
          isReadable
            ? callBack(
                answer,
                null,
                Array.from(keys, (key) => [key, items.get(key) ?? null]),
              )
            : callBack(answer, [{ message: 'The storage could not be read' }]),
      },
    }),
  };
}
