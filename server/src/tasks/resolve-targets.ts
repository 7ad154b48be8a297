import { Fault } from '@consort/engine/core';
import type { JobStep, JobTarget } from '@consort/engine/jobs';
import { untilAborted } from '@consort/engine/net';

import type { Models } from '../models';
import { connectRemoteAgent, describeContactFailure } from '../remote';
import { findOutline } from '../runs';
import type { Services } from '../services';

interface ResolvedTargets {
  /** The targets that exist. An unavailable one has an `inputSchema` that accepts any arguments. */
  targets: JobTarget[];
  /** One sentence for each target that exists but cannot be called now. */
  unavailableReasons: string[];
}

/** Throws a Fault if a hosted agent has no model access, or a remote agent serves no card. */
async function assertAgentAvailable(
  { agents }: Services,
  models: Models,
  agentId: string,
  signal: AbortSignal,
): Promise<void> {
  const agent = await agents.get(agentId);
  if (agent.kind === 'hosted') {
    const problem = models.problemWith(agent.model);
    if (problem) throw new Fault('key_missing', problem);
    return;
  }
  try {
    await connectRemoteAgent(agent).client(signal);
  } catch (error) {
    throw new Fault('unreachable', describeContactFailure(error));
  }
}

/** Looks up each distinct target of `steps`. One that takes over `timeoutMs` is unavailable. */
export async function resolveTargets(
  services: Services,
  models: Models,
  steps: JobStep[],
  timeoutMs: number,
): Promise<ResolvedTargets> {
  const signal = AbortSignal.timeout(timeoutMs);
  const resolved: ResolvedTargets = { targets: [], unavailableReasons: [] };

  async function resolveTarget(id: string, kind: JobTarget['kind']): Promise<void> {
    try {
      if (kind === 'agent') await assertAgentAvailable(services, models, id, signal);
      resolved.targets.push(await untilAborted(findOutline(services, kind, id), signal));
    } catch (error) {
      if (!(error instanceof Fault)) throw error;
      if (error.code === 'not_found') return;
      const reason = signal.aborted ? 'It does not answer.' : error.message;
      resolved.unavailableReasons.push(`${id} cannot be used now: ${reason}`);
      resolved.targets.push({ id, kind, inputSchema: {} });
    }
  }

  const kindById = new Map(steps.map(({ targetId, targetType }) => [targetId, targetType]));
  await Promise.all([...kindById].map(([id, kind]) => resolveTarget(id, kind)));
  return resolved;
}
