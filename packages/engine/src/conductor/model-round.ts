import { Fault, faultRecordOf } from '../core';
import { untilAborted } from '../net';
import type { ModelEvent } from '../providers';
import { isCall, type EndReason, type TranscriptEvent } from '../transcript';
import { callEvents, nextStep, type CallEvent } from './call-steps';
import type { Prompt } from './prompt';
import type { Emit, ReplyWriter } from './reply-writer';
import type { Turn } from './turn';

/** Each try is about half the one before, so this brings a chat down to a thousandth. */
const SHORTENED_TRIES = 10;

interface ModelRound {
  turn: Turn;
  prompt: Prompt;
  writer: Pick<ReplyWriter, 'reply'>;
  emit: Emit;
  round: number;
  final: boolean;
}

type Answer = Extract<ModelEvent, { type: 'done' }> & { calls: CallEvent[] };

/** Calls are held until the stream has ended well, so that none from a broken one is run. */
async function readStream(
  stream: AsyncIterable<ModelEvent>,
  { turn, writer, emit }: ModelRound,
): Promise<Answer> {
  const calls: CallEvent[] = [];
  let reasoningId: string | undefined;
  for await (const event of stream) {
    if (turn.signal.aborted) break;
    if ('text' in event && !event.text) continue;
    if (event.type === 'reasoning') {
      if (!reasoningId) {
        const step = nextStep(writer.reply, { type: 'reasoning' });
        reasoningId = step.id;
        emit({ type: 'step-start', step });
      }
      emit({ type: 'reasoning', stepId: reasoningId, text: event.text });
      continue;
    }
    if (reasoningId) emit({ type: 'step-end', stepId: reasoningId, at: Date.now() });
    reasoningId = undefined;
    if (event.type === 'text') emit(event);
    else if (event.type === 'call') calls.push(event);
    else return { ...event, calls };
  }
  throw new Fault('dropped');
}

async function ask(context: ModelRound, triesLeft = SHORTENED_TRIES): Promise<Answer> {
  const { turn, prompt, writer, emit, round, final } = context;
  const { provider, modelId } = turn.options.model;
  const fit = prompt.fit(writer.reply);
  emit({
    type: 'round-start',
    round,
    model: { provider, modelId },
    ...(final && { final }),
    ...(fit && {
      shortening: { resultsShortened: fit.resultsShortened, messagesLeftOut: fit.messagesLeftOut },
    }),
  });
  const { reply } = writer;
  try {
    const messages = await prompt.messages(reply, fit);
    const options = final ? { ...turn.options, forbidCalls: true } : turn.options;
    const { declarations } = prompt.functions;
    const stream = turn.provider.streamChat(messages, declarations, turn.signal, options);
    return await readStream(stream, context);
  } catch (error) {
    const { code } = faultRecordOf(error);
    const tooLong = code === 'context_length' || code === 'too_large';
    if (tooLong && triesLeft > 0 && prompt.tighten(reply)) return ask(context, triesLeft - 1);
    throw error;
  }
}

function settle(answer: Answer, { prompt, writer, emit, final }: ModelRound): void {
  const { finish, refusal, usage } = answer;
  // Some models call even when told not to. State that speaks of calls we drop cannot be replayed.
  const calls = final || finish === 'refused' ? [] : answer.calls;
  const state = calls.length === answer.calls.length ? answer.state : undefined;
  emit({ type: 'round-end', state, usage });
  for (const call of calls) callEvents(writer.reply, call, prompt.functions).forEach(emit);
  if (calls.length > 0) return;

  let reason: EndReason = final ? 'round_limit' : 'answered';
  if (finish === 'refused' || finish === 'output_limit') reason = finish;
  const { content, steps } = writer.reply;
  if (reason === 'answered' && !/\S/.test(content) && !steps.some(isCall))
    throw new Fault('bad_response', 'The model sent an empty reply.');
  emit({ type: 'end', reason, refusal, at: Date.now() });
}

/** One model call. It either ends the reply or leaves steps for the calls to make. */
export async function runModelRound(context: ModelRound): Promise<void> {
  const { signal } = context.turn;
  try {
    if (signal.aborted) throw new Fault('stopped');
    settle(await untilAborted(ask(context), signal), context);
  } catch (error) {
    context.emit(brokenOff(error, signal));
  }
}

export function brokenOff(error: unknown, signal: AbortSignal): TranscriptEvent {
  return signal.aborted
    ? { type: 'end', reason: 'stopped', at: Date.now() }
    : { type: 'end', reason: 'error', fault: faultRecordOf(error), at: Date.now() };
}
