import type { Message, Shortening, Step } from '../transcript';
import { isModelCall } from './history';
import { resultText } from './result-text';
import { estimateMessageTokens, sum, textTokens } from './tokens';

/** How many characters are left of a shortened result. */
const STUB_LENGTH = 400;

/** A new cut fills only this share of the room, so it lasts for turns, and caches with it. */
const FILL_AFTER_CUT = 0.7;

/** A message's size, and what shortening each of its long results would save. */
export interface MeasuredMessage {
  message: Message;
  tokens: number;
  results: { step: Step; saving: number }[];
}

export interface Fit extends Shortening {
  resultLimits: Map<Step, number>;
  tokens: number;
}

export function measureMessage(message: Message): MeasuredMessage {
  const results = message.steps
    .filter(isModelCall)
    .map((step) => ({
      step,
      saving: textTokens(resultText(step)) - textTokens(resultText(step, STUB_LENGTH)),
    }))
    .filter(({ saving }) => saving > 0);
  return { message, tokens: estimateMessageTokens(message), results };
}

function cutAt(
  messages: MeasuredMessage[],
  { messagesLeftOut, resultsShortened }: Shortening,
): Fit {
  const kept = messages.slice(messagesLeftOut);
  const shortened = kept.flatMap(({ results }) => results).slice(0, resultsShortened);
  return {
    messagesLeftOut,
    resultsShortened: shortened.length,
    resultLimits: new Map(shortened.map(({ step }) => [step, STUB_LENGTH])),
    tokens: sum(kept, ({ tokens }) => tokens) - sum(shortened, ({ saving }) => saving),
  };
}

/** Shortens the oldest results first, and only when none is left leaves out the oldest turns. */
function cutEarlierTurns(earlier: MeasuredMessage[], room: number): Shortening {
  let excess = sum(earlier, ({ tokens }) => tokens) - room;
  let resultsShortened = 0;
  let messagesLeftOut = 0;
  for (const { saving } of earlier.flatMap(({ results }) => results)) {
    if (excess <= 0) break;
    excess -= saving;
    resultsShortened++;
  }
  for (const { message, tokens, results } of earlier) {
    if (excess <= 0 && (message.role === 'user' || messagesLeftOut === 0)) break;
    excess -= tokens - sum(results, ({ saving }) => saving);
    resultsShortened -= results.length;
    messagesLeftOut++;
  }
  return { resultsShortened, messagesLeftOut };
}

/** For a turn too large by itself. Its newest results, not yet read, share the room that is left. */
function cutOwnResults(turn: MeasuredMessage[], room: number): Omit<Fit, 'messagesLeftOut'> {
  const results = turn.flatMap(({ results }) => results);
  const newestRound = results.at(-1)?.step.round;
  const resultLimits = new Map<Step, number>();
  let tokens = sum(turn, ({ tokens }) => tokens);
  for (const { step, saving } of results) {
    if (tokens <= room || step.round === newestRound) break;
    resultLimits.set(step, STUB_LENGTH);
    tokens -= saving;
  }
  const newest = results.slice(resultLimits.size);
  if (tokens > room && newest.length > 0) {
    const mostSaving = sum(newest, ({ saving }) => saving);
    const share = Math.min(1, (tokens - room) / mostSaving);
    for (const { step } of newest) {
      const spare = resultText(step).length - resultText(step, STUB_LENGTH).length;
      resultLimits.set(step, STUB_LENGTH + Math.floor(spare * (1 - share)));
    }
    tokens -= Math.ceil(mostSaving * share);
  }
  return { resultsShortened: resultLimits.size, resultLimits, tokens };
}

/**
 * How to bring a chat, with its reply so far, within `room` tokens: by the first of the `tried`
 * cuts that is enough, or else by a new one. The turn under way is never left out.
 */
export function fitMessages(messages: MeasuredMessage[], room: number, tried: Shortening[]): Fit {
  const turnStart = Math.max(
    0,
    messages.findLastIndex(({ message }) => message.role === 'user'),
  );
  for (const cut of tried) {
    if (cut.messagesLeftOut > 0 && messages[cut.messagesLeftOut]?.message.role !== 'user') continue;
    const fit = cutAt(messages, cut);
    if (fit.tokens <= room) return fit;
  }
  const turn = messages.slice(turnStart);
  const spare = room - sum(turn, ({ tokens }) => tokens);
  return spare >= 0
    ? cutAt(messages, cutEarlierTurns(messages.slice(0, turnStart), spare * FILL_AFTER_CUT))
    : { ...cutOwnResults(turn, room), messagesLeftOut: turnStart };
}
