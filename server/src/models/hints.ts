import type { ModelInfo } from '@consort/engine/providers';

/** Without a remark in brackets, as in "GPT-4.1 (copilot)". */
function wordsOf(name: string): string[] {
  return (
    name
      .toLowerCase()
      .replace(/\([^()]*\)/g, '')
      .match(/[a-z\d]+/g) ?? []
  );
}

/** What agent files write when they mean no model in particular. */
const NO_PREFERENCE = new Set(['', 'inherit', 'default', 'auto']);

function modelFor(hint: string, models: ModelInfo[]): ModelInfo | undefined {
  const wanted = wordsOf(hint).join(' ');
  if (NO_PREFERENCE.has(wanted)) return undefined;
  const namesOf = ({ provider, modelId, displayName }: ModelInfo) =>
    [modelId, displayName, `${provider}/${modelId}`].map((name) => wordsOf(name).join(' '));
  return (
    models.find((model) => namesOf(model).includes(wanted)) ??
    models.find((model) => namesOf(model).some((name) => ` ${name} `.includes(` ${wanted} `)))
  );
}

/** The model that an agent file's first usable hint names, in full or as a nickname ("sonnet"). */
export function hintedModel(hints: string[], models: ModelInfo[]): ModelInfo | undefined {
  const able = models.filter(({ supportsTools }) => supportsTools);
  return hints.map((hint) => modelFor(hint, able)).find(Boolean);
}
