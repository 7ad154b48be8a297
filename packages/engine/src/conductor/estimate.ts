import type { Target } from '../participants';
import type { ChatOptions } from '../providers';
import type { Message } from '../transcript';
import { declareFunctions } from './functions';
import { TARGET_LIMIT } from './limits';
import { usableTargets } from './prompt';
import { systemText } from './system-text';
import { estimateMessageTokens, preambleTokens, sum } from './tokens';

interface Chat {
  history: Message[];
  model: ChatOptions['model'];
  targets?: Target[];
  instructions?: string;
}

/** The size of the whole chat up to this reply's end, where its provider reported that. */
function reportedTokens({ status, rounds }: Message): number | undefined {
  const usage = status === 'done' ? rounds.at(-1)?.usage : undefined;
  return usage?.input ? usage.input + usage.output - usage.reasoning : undefined;
}

/** How full the model's context is: the last count from a provider, and a guess at what followed. */
export function estimateContext({ history, model, targets = [], instructions }: Chat): {
  tokens: number;
  limit?: number;
} {
  const index = history.findLastIndex((message) => reportedTokens(message) !== undefined);
  const counted = history[index];
  const declared = usableTargets(targets, model).slice(0, TARGET_LIMIT);
  const before =
    (counted && reportedTokens(counted)) ??
    preambleTokens(systemText(declared, instructions), declareFunctions(declared).declarations);
  const since = sum(history.slice(index + 1), estimateMessageTokens);
  return { tokens: before + since, limit: model.contextTokens };
}
