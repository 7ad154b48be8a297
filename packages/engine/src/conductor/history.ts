import { isJsonObject } from '../core';
import type { CallResult, ModelCall, ModelMessage } from '../providers';
import type { Message, Round, Step } from '../transcript';
import { encloseTexts } from './enclose';
import { resultText } from './result-text';

const FINAL_ROUND =
  '[This is the last round of this reply, so call no function. Answer with what you have, and say what is unfinished.]';
const GO_ON = '[Continue with what is unfinished. You may call functions again.]';
const CARRY_ON = '[Your reply was cut off. Continue exactly where it stopped, and repeat nothing.]';

export interface Retelling {
  /** Today's function names, which may differ from those that earlier calls used. */
  nameById?: Map<string, string>;
  /** How many characters of a result are sent, where that is fewer than usual. */
  resultLimits?: Map<Step, number>;
}

const said = (text: string): ModelMessage => ({ role: 'user', parts: [{ type: 'text', text }] });

/** A user's message without its files: the attached notes, then their own words. */
export function userText({ notes, content }: Message): string {
  return notes.length > 0 ? `${encloseTexts('note', notes)}\n\n${content}` : content;
}

export const isModelCall = (step: Step): step is Step & { callId: string; functionName: string } =>
  step.callId !== undefined && step.functionName !== undefined;

function retellRound(text: string, round: Round, steps: Step[], how: Retelling): ModelMessage[] {
  const calls: ModelCall[] = [];
  const results: CallResult[] = [];
  for (const step of steps.filter(isModelCall)) {
    const { callId, input } = step;
    const name = how.nameById?.get(step.targetId ?? '') ?? step.functionName;
    const result = resultText(step, how.resultLimits?.get(step));
    calls.push({ id: callId, name, args: isJsonObject(input) ? input : {} });
    results.push({ callId, name, text: result, isError: step.status !== 'ok' });
  }
  const assistantMessage = { role: 'assistant', text, calls, state: round.state } as const;
  if (calls.length > 0) return [assistantMessage, { role: 'tool', results }];
  return /\S/.test(text) ? [assistantMessage] : [];
}

/**
 * A reply as the model lived it, with every call answered. What the loop said between rounds is
 * said again in the same words, so that each request only adds to the one before.
 */
export function retellReply({ content, rounds, steps }: Message, how: Retelling): ModelMessage[] {
  const messages: ModelMessage[] = [];
  let afterFinal = false;
  // An imported reply has text but no rounds.
  const told: Round[] = rounds.length > 0 ? rounds : [{ textStart: 0, textEnd: content.length }];
  told.forEach((round, index) => {
    const text = content.slice(round.textStart, round.textEnd ?? undefined);
    const own = steps.filter((step) => step.round === index);
    const exchange = retellRound(text, round, own, how);
    if (exchange.length === 0 && round.textEnd !== null) return;
    if (round.final) messages.push(said(FINAL_ROUND));
    else if (messages.at(-1)?.role === 'assistant')
      messages.push(said(afterFinal ? GO_ON : CARRY_ON));
    messages.push(...exchange);
    afterFinal = round.final === true;
  });
  return messages;
}
