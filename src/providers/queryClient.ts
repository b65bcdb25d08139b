import {QueryClient} from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The books are on the phone, so no read waits for a signal.
      networkMode: 'always',
      retry: false,
      staleTime: Infinity,
      // A screen that opens reads afresh, and never starts from an old balance.
      gcTime: 0,
    },
  },
});
