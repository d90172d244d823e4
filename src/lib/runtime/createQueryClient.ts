import { QueryClient } from '@tanstack/react-query';

/** Queries also read SQLite, so they never pause for the network. Screens offer their own retry. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
