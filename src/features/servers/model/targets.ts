import { faultRecordOf, type FaultCode } from '@consort/engine/core';
import {
  toolTarget,
  type AgentTarget,
  type Target,
  type ToolTarget,
} from '@consort/engine/participants';

import { callServer, withConnection } from './call-server';
import type { Connection } from './connections';
import {
  participants,
  type AgentParticipant,
  type Participant,
  type ToolEntry,
  type ToolServerParticipant,
} from './participants';
import { agents, grants } from './records';

const LOST: FaultCode[] = [
  'unreachable',
  'timeout',
  'dropped',
  'certificate',
  'local_network_denied',
  'redirected',
  'not_found',
  'server_error',
  'bad_response',
];

const wasLost = (error: unknown) => LOST.includes(faultRecordOf(error).code);

/** A tool or agent can be down on a server that is well, so only the server can say how it is. */
async function callTarget<Result>(
  serverId: string,
  call: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  try {
    return await withConnection(serverId, call, { unauthorized: 'unauthorized' });
  } catch (error) {
    if (wasLost(error)) callServer(serverId, (client) => client.info()).catch(() => undefined);
    throw error;
  }
}

function agentTargetOf({
  key,
  id,
  serverId,
  name,
  description,
  skills,
  readOnly,
  needsApproval,
}: AgentParticipant): AgentTarget {
  return {
    kind: 'agent',
    id: key,
    name,
    description,
    skills,
    readOnly,
    needsApproval,
    async send(request, context) {
      try {
        const reply = await callTarget(serverId, async (connection) =>
          (await connection.agent(id)).send(request, context),
        );
        if (agents.get(key)?.status === 'offline' && reply.state !== 'failed')
          agents.update(key, { status: 'online' });
        return reply;
      } catch (error) {
        if (wasLost(error)) agents.update(key, { status: 'offline' });
        throw error;
      }
    },
  };
}

function toolTargetOf(
  { id, serverId, name, timeLimitMs }: ToolServerParticipant,
  tool: ToolEntry,
): ToolTarget {
  return toolTarget({
    id: tool.targetId,
    source: name,
    tool,
    timeLimitMs: timeLimitMs ?? undefined,
    call: (args, context) =>
      callTarget(serverId, async (connection) =>
        (await connection.toolServer(id)).callTool(tool.name, args, context),
      ),
  });
}

/** Read at each call, so that a grant or its revoking holds within a turn that is under way. */
const withGrant = (target: Target): Target => ({
  ...target,
  get needsApproval() {
    return target.needsApproval && !grants.get(target.id);
  },
});

function targetsOf(participant: Participant, disabledTools: string[] = []): Target[] {
  if (participant.kind === 'agent') return [withGrant(agentTargetOf(participant))];
  return participant.tools
    .filter(({ name }) => !disabledTools.includes(name))
    .map((tool) => withGrant(toolTargetOf(participant, tool)));
}

type Choice = Pick<Participant, 'kind' | 'serverId' | 'id'> & { disabledTools?: string[] };

/** What the conductor may call in a chat. Whatever is gone or switched off is left out. */
export function targetsFor(chosen: Choice[]): Target[] {
  return participants().flatMap((participant) => {
    const choice = chosen.find(
      ({ kind, serverId, id }) =>
        kind === participant.kind && serverId === participant.serverId && id === participant.id,
    );
    return choice ? targetsOf(participant, choice.disabledTools) : [];
  });
}

export const allTargets = (): Target[] =>
  participants().flatMap((participant) => targetsOf(participant));
