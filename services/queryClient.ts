import { QueryClient } from '@tanstack/react-query';

// The default networkMode would pause every operation in airplane mode.
// gcTime 0 drops unobserved data, so a form never starts from a stale record.
const LOCAL_OPTIONS = {
  networkMode: 'always',
  retry: false,
  gcTime: 0,
} as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Data changes only through mutations, which invalidate it.
      queries: { ...LOCAL_OPTIONS, staleTime: Infinity },
      mutations: LOCAL_OPTIONS,
    },
  });
}
