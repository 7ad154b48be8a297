import type { CompanionClient } from '@consort/protocol';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { callServer } from '../model/call-server';
import { serverKey } from '../model/ids';
import type { Server } from '../model/records';

const POLL_INTERVAL_MS = 15_000;

/** Polls a list that is not stored on the device, while the screen is focused and `server` is reachable. */
export function useServerList<List>(
  server: Server,
  listName: 'catalog' | 'schedules',
  fetchList: (client: CompanionClient, signal: AbortSignal) => Promise<List>,
) {
  return useQuery({
    queryKey: serverKey(server.id, listName),
    queryFn: ({ signal }) => callServer(server.id, (client) => fetchList(client, signal)),
    enabled: useIsFocused() && server.status === 'reachable',
    refetchInterval: POLL_INTERVAL_MS,
  });
}
