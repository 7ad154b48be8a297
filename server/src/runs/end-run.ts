import { applyEvent, type TranscriptEvent } from '@consort/engine/transcript';
import { DBOS } from '@dbos-inc/dbos-sdk';

import { createEnding } from './ending';
import type { Replica } from './replica';
import { delegatedIds, readReply } from './store';
import { RunWriter } from './writer';

type Cause = Pick<Extract<TranscriptEvent, { type: 'end' }>, 'reason' | 'fault'>;

/** A workflow claims its run only as it starts, so it cannot keep taking the run back. */
const TRIES = 3;

/**
 * Ends a run from outside by becoming its writer. That needs no answer from the replica that was
 * working on it, which may be frozen or dead, and that replica can begin no further call.
 */
export async function endRun(replica: Replica, id: string, cause: Cause): Promise<void> {
  for (let tries = 0; ; tries++) {
    const writer = await RunWriter.claim(replica, id);
    if (!writer) break;
    if (tries === TRIES) throw new Error('A run could not be ended.');
    let reply = await readReply(replica.db, writer.run);
    if (reply.status === 'streaming') {
      const end = { type: 'end', ...cause, at: Date.now() } as const;
      reply = applyEvent(reply, end);
      writer.add(end);
    }
    await writer.flush({ ending: createEnding(writer.run, reply) });
  }
  await DBOS.cancelWorkflows([id]);
  for (const child of await delegatedIds(replica.db, [id]))
    await endRun(replica, child, { reason: 'stopped' });
}
