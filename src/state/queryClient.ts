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

const isOnScreen = ({ meta }: Query): boolean => meta?.isOnScreen() ?? true;

/** After a write: the screen in sight reads at once, and the others after the paint. */
export function readAgain(): void {
  queryClient.removeQueries({ type: 'inactive' });
  // A read under way may have begun before the write.
  void queryClient.cancelQueries();
  const hidden = queryClient.getQueryCache().findAll({ predicate: (query) => !isOnScreen(query) });
  void queryClient.invalidateQueries({ predicate: isOnScreen });
  afterPaint(() => void queryClient.invalidateQueries({ predicate: (query) => hidden.includes(query) }));
}
