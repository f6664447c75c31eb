import { notifyManager, QueryClient, type Query } from '@tanstack/react-query';

// By default results wait for a timer, and so for a frame that shows nothing new.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: {
    // Data changes only through `commit`, and reading it never needs a network.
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

/** After a write. Resolves once the screen in sight is current; the others follow, ready for the way back. */
export async function readAgain(): Promise<void> {
  queryClient.removeQueries({ type: 'inactive' });
  // A read under way may have begun before the write.
  await queryClient.cancelQueries({ predicate: (query) => !query.isStatic() });
  await queryClient.invalidateQueries({ refetchType: 'none' });
  await queryClient.refetchQueries({ predicate: isOnScreen });
  void queryClient.refetchQueries({ stale: true }, { cancelRefetch: false });
}
