import { Fault } from '@consort/engine/core';
import { jobTurn } from '@consort/engine/jobs';
import type { Message } from '@consort/engine/transcript';

import { generateReply } from '@/features/conversation';
import { allTargets } from '@/features/servers';
import { readMessages } from '@/services/storage';
import { runTurn } from '@/stores/active-turns';

import { getDeviceTimeZone } from '../time-zone';
import { interruptIfOnDevice, runs, type Run } from './run';
import { summarizeReply, updateRun } from './run-summary';

const RESUMABLE_FAILURES: Run['failure'][] = [
  'interrupted',
  'error',
  'round_limit',
  'output_limit',
];

export const isResumable = (run: Run): boolean =>
  !run.serverId && RESUMABLE_FAILURES.includes(run.failure);

/** Conducts a run whose two messages are stored. Finished steps of `reply` are not run again. */
export function conductOnDevice(run: Run, request: Message, reply: Message): Promise<void> {
  const { id: runId, snapshot, startedAt } = run;
  updateRun(runId, { status: 'running', failure: undefined, fault: undefined, endedAt: null });
  const turn = jobTurn(snapshot, {
    runId,
    startedAt,
    notes: request.notes,
    timeZone: getDeviceTimeZone(),
    targets: allTargets(),
  });
  const model = { provider: snapshot.provider, modelId: snapshot.modelId };
  return runTurn(runId, (signal) => generateReply({ ...turn, reply, model, signal }));
}

export async function resumeOnDevice(run: Run): Promise<void> {
  const [request, reply] = await readMessages(run.id);
  if (!request || !reply) throw new Fault('unreadable');
  await conductOnDevice(run, request, reply);
}

/** Also called at launch, for a reply that was still streaming when the app ended. */
export function trackDeviceReply(message: Message): void {
  const run = runs.get(message.ownerId);
  if (run && !run.serverId && message.role === 'assistant')
    updateRun(run.id, summarizeReply(run.snapshot.steps, message));
}

export function interruptDeviceRuns(): void {
  for (const run of runs.all()) {
    const repairedRun = interruptIfOnDevice(run);
    if (repairedRun !== run) runs.put(repairedRun);
  }
}
