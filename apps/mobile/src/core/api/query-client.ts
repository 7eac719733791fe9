import { QueryClient } from '@tanstack/react-query';
import { onSessionEnd } from '../auth/session-store';

/**
 * Lists that screens load on demand, kept in memory while they are on screen.
 * By default the library would hold an offline write and send it later, which this app must never do.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 0 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

onSessionEnd(() => queryClient.clear());
