import { Fault } from '../../core';
import type { ModelRef, Usage } from '../../transcript';
import type { Dialect } from '../dialects/dialect';
import type { ModelEvent } from '../provider';
import { numberAt, textAt } from '../wire-json';
import type { Exchange } from './exchange';
import type { FinishPart, RoundOutput } from './round-output';
import { stateOf } from './round-state';

const XAI_TICKS_PER_DOLLAR = 1e10;

/** Failures that the libraries file under "other": Mistral's, vLLM's, and Gemini's many codes. */
const FAILED = /^(error|abort|[A-Z_]+)$/;

function usageOf({ usage: { inputTokens, outputTokens, raw } }: FinishPart): Usage | undefined {
  const { total: input = 0, cacheRead: cachedInput = 0, cacheWrite } = inputTokens;
  const { total: output = 0, reasoning = 0 } = outputTokens;
  if (input + output === 0) return undefined;
  // In the Chat format, xAI counts reasoning beside the output and everyone else within it.
  const countedApart = numberAt(raw, 'total_tokens') === input + output + reasoning;
  const ticks = numberAt(raw, 'cost_in_usd_ticks');
  const costUsd = numberAt(raw, 'cost') ?? (ticks && ticks / XAI_TICKS_PER_DOLLAR);
  return {
    input,
    output: countedApart ? output + reasoning : output,
    cachedInput,
    reasoning,
    ...(cacheWrite ? { cacheWrite } : {}),
    ...(costUsd !== undefined && { costUsd }),
  };
}

/** The provider's words for why it ended the round, or failing that its code. */
function explanationOf({ finishReason, providerMetadata }: FinishPart): string | undefined {
  return (
    textAt(providerMetadata, 'anthropic.stopDetails.explanation') ??
    textAt(providerMetadata, 'google.finishMessage') ??
    finishReason.raw
  );
}

/** The calls and the `done` event of a stream that has closed. Throws if it did not end well. */
export function endRound(
  output: RoundOutput,
  exchange: Exchange,
  dialect: Dialect,
  model: ModelRef,
): ModelEvent[] {
  const { finish } = output;
  const { wire } = exchange;
  const closedWell = wire.end === 'closed' && dialect.endsByClosing && finish?.finishReason.raw;
  if (!finish || !(wire.end === 'marker' || closedWell)) throw exchange.faultOf();
  const { unified, raw } = finish.finishReason;
  if (raw && (unified === 'error' || (unified === 'other' && FAILED.test(raw))))
    throw new Fault('provider_error', exchange.redacted(explanationOf(finish)));

  const refused = unified === 'content-filter' || raw === 'content_filter' || wire.refusal !== '';
  const cutOff = unified === 'length' || wire.ranOutOfTokens;
  const usage = usageOf(finish);
  // What a model began before it declined is neither run nor sent back.
  if (refused) {
    const refusal = exchange.redacted(wire.refusal || explanationOf(finish));
    return [{ type: 'done', finish: 'refused', refusal, usage }];
  }
  const { calls, parts } = output.settle(cutOff);
  const kept =
    dialect.keep?.(parts, finish.providerMetadata) ??
    parts.filter((part) => part.type !== 'reasoning' || part.meta);
  const ending = calls.length > 0 ? 'calls' : 'answered';
  const state = stateOf(model, kept);
  return [...calls, { type: 'done', finish: cutOff ? 'output_limit' : ending, usage, state }];
}
