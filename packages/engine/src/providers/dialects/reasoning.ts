import type { ReasoningEffort } from '../provider';
import type { DialectRequest } from './dialect';

/** For models that take a number of tokens in place of an effort. */
export const THINKING_BUDGETS: Record<ReasoningEffort, number> = {
  low: 1024,
  medium: 4096,
  high: 16_384,
};

/** True also when the model list did not say: a refusal then costs one retry. */
export function mayReason({ model, without }: DialectRequest): boolean {
  return model.reasoning !== 'none' && !without.includes('reasoning');
}

/** For reasoning that is asked for by default, and so only of models known to have it. */
export function knownToReason(request: DialectRequest): boolean {
  return mayReason(request) && (request.model.reasoning ?? request.effort) !== undefined;
}

export function effortOf(request: DialectRequest): ReasoningEffort | undefined {
  return mayReason(request) ? request.effort : undefined;
}
