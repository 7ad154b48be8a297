import { setTimeout } from 'node:timers/promises';

import { runMessages, runOutcome } from '@consort/engine/jobs';
import type { Target } from '@consort/engine/participants';
import { applyEvent, type TranscriptEvent } from '@consort/engine/transcript';
import type { Task, TaskRequest } from '@consort/protocol';

import { prepareRun } from './job-runner';

/** How long a poll waits for the run, whose tools and agents may be scripted to hang. */
const POLL_WAIT_MS = 2000;

/**
 * The job runs at once, but a task that the app submitted gives its events away over two polls:
 * half at the first, and the rest at the second.
 */
export function startTask(
  id: string,
  request: TaskRequest,
  trigger: Task['trigger'],
  targets: Target[],
) {
  const startedAt = Date.now();
  const { ran, start } = prepareRun(request, targets, startedAt);
  const stop = new AbortController();
  let events: TranscriptEvent[] = [];
  let shown = trigger === 'manual' ? 0 : Infinity;
  const finished = start(id, stop.signal, (event) => {
    if (!stop.signal.aborted) events.push(event);
  });

  function view(after = 0): Task {
    const visible = events.slice(0, shown);
    const empty = runMessages(ran.job, { runId: id, startedAt, notes: ran.notes }).reply;
    const reply = visible.reduce(applyEvent, empty);
    const outcome = reply.endReason && runOutcome(ran.job.steps, reply);
    return {
      id,
      jobId: request.jobId ?? null,
      name: ran.job.name,
      trigger,
      status: outcome?.status ?? 'running',
      startedAt,
      endedAt: reply.endedAt ?? null,
      resultText: outcome?.resultText ?? null,
      error: outcome?.failure ? `The run failed: ${outcome.failure}.` : null,
      ...(after === 0 && { ran }),
      events: visible.map((event, index) => ({ seq: index + 1, event })).slice(after),
    };
  }

  return {
    request,
    finished,
    view,
    async poll(after: number): Promise<Task> {
      await Promise.race([finished, setTimeout(POLL_WAIT_MS, undefined, { ref: false })]);
      shown = shown === 0 ? Math.ceil(events.length / 2) : Infinity;
      return view(after);
    },
    cancel(): void {
      if (view().endedAt) return;
      stop.abort();
      events = [...events.slice(0, shown), { type: 'end', reason: 'stopped', at: Date.now() }];
      shown = Infinity;
    },
  };
}

export type StartedTask = ReturnType<typeof startTask>;
