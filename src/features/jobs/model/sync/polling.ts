import { Fault } from '@consort/engine/core';
import { hashKey, QueryObserver, type QueryKey } from '@tanstack/react-query';

import { serverKey, serverOf } from '@/features/servers';
import { queryClient } from '@/services/query';

/** Names one poll. The query key is under its server's, so a new token refetches it. */
interface PollId {
  serverId: string;
  topic: string;
}

interface PollOptions<State> extends PollId {
  intervalMs: number;
  /** `previousState` is what the last successful call returned. */
  poll: (signal: AbortSignal, previousState: State | undefined) => Promise<State | undefined>;
}

const subscriptions = new Map<string, { queryKey: QueryKey; unsubscribe: () => void }>();

/** Servers rate-limit clients that repeat a refused token, so background calls wait for a new one. */
export const isTokenRefused = (serverId: string): boolean =>
  serverOf(serverId)?.status === 'unauthorized';

const getQueryKey = ({ serverId, topic }: PollId): QueryKey => serverKey(serverId, 'jobs', topic);

/**
 * Calls `poll` now, every `intervalMs` while the app is in the foreground, and on reconnecting.
 * It is independent of any screen. Starting a poll that is already active does nothing.
 */
export function startPolling<State>({ intervalMs, poll, ...id }: PollOptions<State>): void {
  const queryKey = getQueryKey(id);
  if (subscriptions.has(hashKey(queryKey))) return;
  const observer = new QueryObserver(queryClient, {
    queryKey,
    async queryFn({ signal }) {
      if (isTokenRefused(id.serverId)) throw new Fault('unauthorized');
      const previousState = queryClient.getQueryData<{ state?: State }>(queryKey)?.state;
      return { state: await poll(signal, previousState) };
    },
    refetchInterval: intervalMs,
    structuralSharing: false,
  });
  subscriptions.set(hashKey(queryKey), {
    queryKey,
    unsubscribe: observer.subscribe(() => undefined),
  });
}

function removeSubscription(queryKey: QueryKey): void {
  subscriptions.get(hashKey(queryKey))?.unsubscribe();
  subscriptions.delete(hashKey(queryKey));
  queryClient.removeQueries({ queryKey });
}

/** Also aborts the signal of a call that is in flight. */
export const stopPolling = (id: PollId): void => removeSubscription(getQueryKey(id));

export function stopAllPolling(): void {
  for (const { queryKey } of [...subscriptions.values()]) removeSubscription(queryKey);
}

/** Polls ahead of the interval. It never rejects: a failed poll is retried at the next interval. */
export const pollNow = (id: PollId): Promise<void> =>
  queryClient.refetchQueries({ queryKey: getQueryKey(id) });

export async function pollAllNow(): Promise<void> {
  await Promise.all(
    [...subscriptions.values()].map(({ queryKey }) =>
      queryClient.refetchQueries({ queryKey }, { cancelRefetch: false }),
    ),
  );
}
