import { kindOf, type ProviderKind } from '../connection';
import type { ModelInfo } from '../model-info';

/** Each provider's everyday line of models, by family, since single names age quickly. */
const EVERYDAY: Partial<Record<ProviderKind, RegExp>> = {
  openai: /^gpt-[\d.]+$/,
  anthropic: /sonnet/,
  google: /^gemini-[\d.]+-flash$/,
  openrouter: /^anthropic\/claude-sonnet-[\d.]+$/,
  xai: /^grok-[\d.]+$/,
  mistral: /^mistral-medium-latest$/,
  groq: /gpt-oss-120b$/,
  deepseek: /flash$|chat$/,
};

/** 4.5 for both `gpt-4.5` and `claude-sonnet-4-5-20250929`. */
function versionOf({ modelId }: ModelInfo): number {
  return Number(/\d+([.-]\d\d?(?!\d))?/.exec(modelId)?.[0].replace('-', '.') ?? 0);
}

/** The newest everyday model of one provider's list, and one that takes tools where any does. */
export function pickDefaultModel(models: ModelInfo[]): ModelInfo | undefined {
  const withTools = models.filter((model) => model.supportsTools);
  const everyday = withTools
    .filter(({ provider, modelId }) => EVERYDAY[kindOf(provider)]?.test(modelId))
    .sort((a, b) => versionOf(b) - versionOf(a));
  return everyday[0] ?? withTools[0] ?? models[0];
}
