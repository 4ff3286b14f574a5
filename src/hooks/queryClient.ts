import { QueryCache, QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (!query.meta?.expectsErrors) console.error(error);
      },
    }),
    defaultOptions: {
      // With `gcTime: 0`, an editor never starts from data that an earlier screen read.
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}
