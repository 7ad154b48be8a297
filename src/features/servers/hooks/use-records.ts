import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import { inventoryQuery } from '../model/checks';
import { listParticipants, type Participant } from '../model/participants';
import { agents, byName, grants, servers, toolServers, type Server } from '../model/records';

export function useServers(): Server[] {
  const all = servers.useAll();
  return useMemo(() => [...all].sort(byName), [all]);
}

export function useParticipants(): Participant[] {
  const allServers = servers.useAll();
  const allAgents = agents.useAll();
  const allToolServers = toolServers.useAll();
  return useMemo(
    () => listParticipants(allServers, allAgents, allToolServers),
    [allServers, allAgents, allToolServers],
  );
}

/** Polls every server for as long as the caller shows and the app is in front. */
export function useLiveParticipants(enabled = true): void {
  useQueries({
    queries: servers
      .useAll()
      .map(({ id }) => ({ ...inventoryQuery(id), enabled, notifyOnChangeProps: [] })),
  });
}

export function useGrants(): ReadonlySet<string> {
  const all = grants.useAll();
  return useMemo(() => new Set(all.map(({ id }) => id)), [all]);
}
