import { faultRecordOf, type FaultCode, type FaultRecord } from '@consort/engine/core';
import type { ModelInfo } from '@consort/engine/providers';

import { knownModels, modelsQuery, providerNameOf } from '@/features/providers';
import { callServer, checkServer, serverOf } from '@/features/servers';
import { queryClient } from '@/services/query';

import type { Job } from '../job';
import { getStepServerIds } from '../step-targets';
import { findProblems, type Problem } from '../validation';

/** Why a run may not start. */
export type Blocker =
  | { type: 'server'; serverId: string; name: string; status: 'unreachable' | 'unauthorized' }
  | { type: 'provider'; name: string; fault: FaultRecord }
  | { type: 'invalid'; problems: Problem[] };

/** The fields that decide which servers and provider a run connects to. */
type Connections = Pick<Job, 'target' | 'serverId' | 'provider' | 'steps'>;

/** After any other failure of the model list, the cached list is used. */
const BLOCKING_PROVIDER_FAULTS: FaultCode[] = ['key_rejected', 'offline', 'unreachable'];

async function checkServers(job: Connections): Promise<Blocker | undefined> {
  const serverIds = job.serverId ? [job.serverId] : getStepServerIds(job.steps);
  const checks = serverIds.map(async (serverId): Promise<Blocker | undefined> => {
    const status = await checkServer(serverId);
    const server = serverOf(serverId);
    if (!server || status === 'reachable') return undefined;
    return {
      type: 'server',
      serverId,
      name: server.name,
      status: status === 'unauthorized' ? status : 'unreachable',
    };
  });
  return (await Promise.all(checks)).find(Boolean);
}

async function checkProvider({ provider }: Connections): Promise<Blocker | undefined> {
  try {
    await queryClient.fetchQuery({ ...modelsQuery(provider), staleTime: 0 });
    return undefined;
  } catch (error) {
    const fault = faultRecordOf(error);
    return BLOCKING_PROVIDER_FAULTS.includes(fault.code)
      ? { type: 'provider', name: providerNameOf(provider), fault }
      : undefined;
  }
}

/** A server validates each task again, so a model list that it fails to give blocks nothing. */
async function listModels({ serverId }: Job): Promise<ModelInfo[]> {
  if (!serverId) return knownModels();
  return callServer(serverId, (client) => client.models()).catch(() => []);
}

/** Refreshes the tools, agents and models that `job` uses. Nothing is billed. */
export async function findConnectionBlocker(job: Connections): Promise<Blocker | undefined> {
  const [serverBlocker, providerBlocker] = await Promise.all([
    checkServers(job),
    job.target === 'device' ? checkProvider(job) : undefined,
  ]);
  return serverBlocker ?? providerBlocker;
}

/** Checks the connections of `job`, then validates it against what they returned. */
export async function findBlocker(job: Job): Promise<Blocker | undefined> {
  const connectionBlocker = await findConnectionBlocker(job);
  if (connectionBlocker) return connectionBlocker;
  const problems = findProblems(job, await listModels(job));
  return problems.length > 0 ? { type: 'invalid', problems } : undefined;
}
