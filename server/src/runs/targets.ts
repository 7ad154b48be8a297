import { Fault } from '@consort/engine/core';
import type { AgentTarget, Target, ToolTarget } from '@consort/engine/participants';

import type { Services } from '../services';
import type { Run } from './tables';
import { throughOutage } from './through-outage';

/** All of a target that can be stored, so that a replay sees the targets that the run began with. */
export type TargetOutline = Omit<ToolTarget, 'call'> | Omit<AgentTarget, 'send'>;

export const toolOutline = ({ call, ...outline }: ToolTarget): TargetOutline => outline;

export async function findOutline(
  { tools, agents }: Services,
  kind: Target['kind'],
  id: string,
): Promise<TargetOutline> {
  if (kind === 'tool') return toolOutline(await tools.target(id));
  const agent = await agents.get(id);
  const { name, description, skills } = agent;
  const readOnly =
    agent.kind === 'hosted' && (await agents.targets(id)).every((tool) => tool.readOnly);
  return { kind, id, name, description, skills, readOnly, needsApproval: false };
}

async function findTool({ tools, agents }: Services, { agentId }: Run, id: string) {
  if (!agentId) return tools.target(id);
  const tool = (await agents.targets(agentId)).find((target) => target.id === id);
  if (!tool) throw new Fault('not_found', 'The agent no longer has this tool.');
  return tool;
}

/**
 * Each target is looked up when it is called, so one that has gone fails only its own step. None
 * asks for approval: the user gave that by saving the job, or by allowing the delegation.
 */
export function bindTargets(
  services: Services,
  run: Run,
  outlines: TargetOutline[],
  delegateTo: (agentId: string) => AgentTarget['send'],
): Target[] {
  return outlines.map((outline): Target => {
    if (outline.kind === 'agent') return { ...outline, send: delegateTo(outline.id) };
    const call: ToolTarget['call'] = async (args, context) => {
      const tool = await throughOutage(() => findTool(services, run, outline.id), context.signal);
      context.signal.throwIfAborted();
      return tool.call(args, context);
    };
    return { ...outline, needsApproval: false, call };
  });
}
