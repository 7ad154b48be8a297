import { DELEGATION_SCHEMA } from '@consort/engine/conductor';
import type { JsonObject } from '@consort/engine/core';
import type { JobStep, JobTarget } from '@consort/engine/jobs';

import { splitId, type Participant } from '@/features/servers';

/** A tool or an agent that a step can call. */
export interface StepTarget extends JobTarget {
  name: string;
  /** A tool's tool server, or an agent's server. */
  sourceName: string;
  description: string;
  inputSchema: JsonObject;
  readOnly: boolean;
  participant: Participant;
}

export function listStepTargets(participants: Participant[]): StepTarget[] {
  return participants.flatMap((participant): StepTarget[] => {
    if (participant.kind === 'toolServer') {
      return participant.tools.map((tool) => ({
        id: tool.targetId,
        kind: 'tool',
        name: tool.name,
        sourceName: participant.name,
        description: tool.description,
        inputSchema: tool.inputSchema,
        readOnly: tool.annotations?.readOnlyHint === true,
        participant,
      }));
    }
    return [
      {
        id: participant.key,
        kind: 'agent',
        name: participant.name,
        sourceName: participant.remoteHost ?? participant.serverName,
        description: participant.description,
        inputSchema: DELEGATION_SCHEMA,
        readOnly: participant.readOnly,
        participant,
      },
    ];
  });
}

type StepReference = Pick<JobStep, 'targetId'>;

export const findStepTarget = (step: StepReference, targets: StepTarget[]) =>
  targets.find(({ id }) => id === step.targetId);

/** Falls back to the target's id on its server when the target no longer exists. */
export const getStepName = (step: StepReference, targets: StepTarget[]): string =>
  findStepTarget(step, targets)?.name ?? splitId(step.targetId).idOnServer;

export const getStepServerIds = (steps: StepReference[]): string[] => [
  ...new Set(steps.map(({ targetId }) => splitId(targetId).serverId)),
];
