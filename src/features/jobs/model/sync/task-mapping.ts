import type { JobDefinition } from '@consort/engine/jobs';
import type { TranscriptEvent } from '@consort/engine/transcript';
import type { TaskRequest } from '@consort/protocol';

import { snapshotNotes } from '@/features/notes';
import { scopedId, splitId } from '@/features/servers';

import type { Job } from '../job';
import { getJobValues } from '../validation';

// Target ids carry their server's id on the phone, and do not on that server.

function mapTargetIds(
  definition: JobDefinition,
  mapId: (targetId: string) => string,
): JobDefinition {
  const { name, provider, modelId, prompt, steps, inputs } = definition;
  return {
    name,
    provider,
    modelId,
    prompt,
    inputs,
    steps: steps.map((step) => ({ ...step, targetId: mapId(step.targetId) })),
  };
}

export function createTaskRequest(job: Job): TaskRequest {
  const { timeZone, lastSuccessAt } = getJobValues(job);
  return {
    job: mapTargetIds(job, (targetId) => splitId(targetId).idOnServer),
    notes: snapshotNotes(job.noteIds),
    timeZone,
    lastSuccessAt,
  };
}

export const scopeDefinition = (serverId: string, definition: JobDefinition): JobDefinition =>
  mapTargetIds(definition, (targetId) => scopedId(serverId, targetId));

export function scopeEvent(serverId: string, event: TranscriptEvent): TranscriptEvent {
  if (event.type !== 'step-start' || !event.step.targetId) return event;
  return { ...event, step: { ...event.step, targetId: scopedId(serverId, event.step.targetId) } };
}
