import { notifyManager, QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { afterPaint } from '@/platform/afterPaint';
import { noteError } from '@/platform/errorLog';

// By default results wait for a timer, and so for a frame that shows nothing new.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: (error) => noteError('read', error) }),
  defaultOptions: {
    // Data changes only through a command, and reading it never needs a network.
    queries: {
      staleTime: Infinity,
      networkMode: 'always',
      retry: false,
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
    },
  },
});

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isOnScreen: () => boolean };
  }
}

const isOnScreen = (query: Query): boolean =>
  query.observers.some(({ options }) => options.meta?.isOnScreen() ?? true);

/** After a write: the screen in sight reads at once, and the others after the paint. */
export function readAgain(): void {
  queryClient.removeQueries({ type: 'inactive' });
  // A read under way may have begun before the write.
  void queryClient.cancelQueries({ predicate: (query) => !query.isStatic() });
  const hidden = queryClient.getQueryCache().findAll({ predicate: (query) => !isOnScreen(query) });
  void queryClient.invalidateQueries({ predicate: isOnScreen });
  afterPaint(() => void queryClient.invalidateQueries({ predicate: (query) => hidden.includes(query) }));
}

/** About as long as an answer still seems to come at once. */
const BRIEFLY_MS = 100;

/** Lets a screen be drawn once, filled, rather than first empty. A slow read is not waited for. */
export const waitBriefly = (read: Promise<void>): Promise<void> =>
  Promise.race([read, new Promise<void>((resolve) => setTimeout(resolve, BRIEFLY_MS))]);
