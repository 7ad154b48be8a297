import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { database } from './storage/database';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A paused request would look like a slow one, so each is tried and its failure shown.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** Spread into a query's options to keep its data across launches. */
export const PERSISTED = { meta: { persisted: true }, gcTime: Infinity };

/** Restores the kept queries, and keeps saving them until the returned function is called. */
export async function persistQueries(): Promise<() => void> {
  const store = database();
  let stored = '';
  const [stop, restored] = persistQueryClient({
    queryClient,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: PERSISTED } },
    dehydrateOptions: {
      // A refresh that fails keeps the data of the last one that did not.
      shouldDehydrateQuery: ({ meta, state }) => !!meta?.persisted && state.data !== undefined,
    },
    persister: createAsyncStoragePersister({
      key: 'queries',
      // Any query's change, such as each poll, asks for a save. Without the times of saving, an
      // unchanged cache gives the same text and is not written again.
      serialize: ({ buster, clientState }) =>
        clientState.queries.length === 0
          ? ''
          : JSON.stringify({
              buster,
              timestamp: 1,
              clientState: {
                mutations: [],
                queries: clientState.queries.map(({ dehydratedAt, state, ...query }) => ({
                  ...query,
                  state: { ...state, status: 'success', error: null, fetchFailureReason: null },
                })),
              },
            }),
      storage: {
        getItem: async (key) => (stored = (await store.read([key]))[0] ?? ''),
        setItem(key, value) {
          if (value !== stored) store.write(key, value || null);
          stored = value;
        },
        removeItem: (key) => store.write(key, null),
      },
    }),
  });
  // A cache that cannot be read is fetched again.
  await restored.catch(() => undefined);
  return stop;
}
