import { conduct, type Turn } from '@consort/engine/conductor';
import { Fault, faultRecordOf } from '@consort/engine/core';
import { untilAborted } from '@consort/engine/net';
import type { ReasoningEffort } from '@consort/engine/providers';
import {
  applyEvent,
  type Attachment,
  type Message,
  type ModelRef,
} from '@consort/engine/transcript';

import { openModel } from '@/features/providers';
import { readFile } from '@/services/files';
import { saveMessage } from '@/services/storage';

import { requestApproval } from './approvals';
import { createReplyRecorder } from './reply-recorder';
import { markInterruptedIfSuspended } from './suspension';

interface ReplyRequest extends Pick<
  Turn,
  'history' | 'reply' | 'targets' | 'instructions' | 'agentContexts' | 'signal'
> {
  model: ModelRef;
  effort?: ReasoningEffort;
}

async function readAttachment({ fileId }: Attachment): Promise<Uint8Array> {
  const bytes = fileId && (await readFile(fileId));
  if (!bytes) throw new Fault('not_found');
  return bytes;
}

async function conductReply({ model: modelRef, effort, ...turn }: ReplyRequest): Promise<Message> {
  const { provider, model } = await untilAborted(openModel(modelRef), turn.signal);
  const { dispose, ...recorder } = createReplyRecorder(turn.reply);
  return conduct({
    ...turn,
    ...recorder,
    provider,
    options: { model, effort, cacheKey: turn.reply.ownerId },
    approve: requestApproval,
    readAttachment,
  }).finally(dispose);
}

/** Ends a reply that failed before the conductor could start. */
export function failReply(reply: Message, error: unknown, signal: AbortSignal): Message {
  const at = Date.now();
  return signal.aborted
    ? applyEvent(reply, { type: 'end', reason: 'stopped', at })
    : applyEvent(reply, { type: 'end', reason: 'error', fault: faultRecordOf(error), at });
}

/** Storage keeps a failed write queued, retries it and shows its own warning. */
export const ignoreWriteFailure = (): void => undefined;

/**
 * Streams `request.reply`, which must already be stored, to its end and saves it. An ended reply
 * resumes after its finished steps. It never throws: a failure is in the returned reply's `fault`.
 */
export async function generateReply(request: ReplyRequest): Promise<Message> {
  const startedAt = Date.now();
  const endedReply = await conductReply(request).catch((error: unknown) =>
    failReply(request.reply, error, request.signal),
  );
  const reply = markInterruptedIfSuspended(endedReply, startedAt);
  await saveMessage(reply).catch(ignoreWriteFailure);
  return reply;
}
