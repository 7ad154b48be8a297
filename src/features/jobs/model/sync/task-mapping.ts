import { runMessages, type JobDefinition } from '@consort/engine/jobs';
import { applyEvent, type Message, type TranscriptEvent } from '@consort/engine/transcript';
import type { Task, TaskRequest } from '@consort/protocol';

import { snapshotNotes } from '@/features/notes';
import { scopedId, splitId } from '@/features/servers';
import { endIfStreaming } from '@/services/storage';

import type { Job } from '../job';
import { isActive, type Run } from '../runs/run';
import { summarizeReply } from '../runs/run-summary';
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

function scopeEvent(serverId: string, event: TranscriptEvent): TranscriptEvent {
  if (event.type !== 'step-start' || !event.step.targetId) return event;
  return { ...event, step: { ...event.step, targetId: scopedId(serverId, event.step.targetId) } };
}

/** The request of `task`, and its reply before any event. */
export const createTaskMessages = (snapshot: JobDefinition, { id, startedAt, ran }: Task) =>
  runMessages(snapshot, { runId: id, startedAt, notes: ran?.notes ?? [] });

export function applyTaskEvents(serverId: string, previousReply: Message, task: Task): Message {
  const reply = task.events
    .map(({ event }) => scopeEvent(serverId, event))
    .reduce(applyEvent, previousReply);
  return isActive(task) ? reply : endIfStreaming(reply);
}

/** The server decides the status and the times. The other fields follow from the reply. */
export function summarizeTask(snapshot: JobDefinition, task: Task, reply: Message): Partial<Run> {
  const { status, startedAt, endedAt } = task;
  return { ...summarizeReply(snapshot.steps, reply), snapshot, status, startedAt, endedAt };
}
