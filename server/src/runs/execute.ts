import { conduct } from '@consort/engine/conductor';
import { faultRecordOf } from '@consort/engine/core';
import { applyEvent, type Message } from '@consort/engine/transcript';

import { briefOf, turnOf } from './brief';
import { createDelegator } from './delegation';
import { durableSteps } from './journal';
import type { Replica } from './replica';
import type { Runner } from './runner';
import { emptyReply } from './store';
import { bindTargets } from './targets';
import { throughOutage } from './through-outage';
import type { RunWriter } from './writer';

/** The body of a run's workflow: the engine's loop, with every model and tool call a DBOS step. */
export async function writeReply(
  replica: Replica,
  runner: Runner,
  writer: RunWriter,
): Promise<Message> {
  const { run, signal } = writer;
  const { step, journal } = durableSteps(replica, writer);
  const brief = await step('brief', () =>
    throughOutage(() => briefOf(replica, run), signal).catch((error: unknown) => ({
      fault: faultRecordOf(error),
    })),
  );
  if ('fault' in brief) {
    const end = { type: 'end', reason: 'error', fault: brief.fault, at: Date.now() } as const;
    writer.add(end);
    return applyEvent(emptyReply(run), end);
  }
  const targets = bindTargets(
    replica,
    run,
    brief.targets,
    createDelegator(replica, runner, writer),
  );
  return conduct({
    ...turnOf(run, brief, targets),
    provider: replica.models.provider(brief.model.provider),
    options: { model: brief.model, cacheKey: brief.memory[0]?.ownerId ?? run.id },
    journal,
    signal,
    onEvent: (event) => writer.add(event),
  });
}
