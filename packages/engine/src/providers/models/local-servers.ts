import type { ModelInfo } from '../model-info';
import { flagAt, listAt, textAt } from '../wire-json';
import { has, limitAt, reasoningIf } from './entry-fields';

/** A server whose OpenAI-style list says little, and whose own API says more. */
interface LocalServer {
  /** Beside `/v1`, not under it. */
  path: string;
  /** Its list is public, so only this call shows whether the key is right. */
  testsKey?: boolean;
  /** Null for a model that cannot chat. */
  describe(answer: unknown, id: string): Partial<ModelInfo> | null;
}

const entryOf = (answer: unknown, idField: string, id: string) =>
  listAt(answer, 'models')?.find((entry) => textAt(entry, idField) === id);

const ollama: LocalServer = {
  path: '/api/tags',
  describe(answer, id) {
    const entry = entryOf(answer, 'name', id);
    const can = (capability: string) => has(entry, 'capabilities', capability);
    if (can('completion') === false) return null;
    return {
      supportsTools: can('tools'),
      takesImages: can('vision'),
      reasoning: reasoningIf(can('thinking')),
    };
  },
};

const lmStudio: LocalServer = {
  path: '/api/v1/models',
  describe(answer, id) {
    const entry = entryOf(answer, 'key', id);
    if (textAt(entry, 'type') === 'embedding') return null;
    return {
      supportsTools: flagAt(entry, 'capabilities.trained_for_tool_use'),
      takesImages: flagAt(entry, 'capabilities.vision'),
      contextTokens:
        limitAt(entry, 'loaded_instances.0.config.context_length') ??
        limitAt(entry, 'max_context_length'),
    };
  },
};

const llamaCpp: LocalServer = {
  path: '/props',
  testsKey: true,
  describe: (answer) => ({ takesImages: flagAt(answer, 'modalities.vision') }),
};

const BY_OWNER = new Map([
  ['library', ollama],
  ['organization_owner', lmStudio],
  ['llamacpp', llamaCpp],
]);

/** Told from the list alone, so that no other server is sent a request that it does not know. */
export function localServerOf(entries: unknown[]): LocalServer | undefined {
  return entries.map((entry) => BY_OWNER.get(textAt(entry, 'owned_by') ?? '')).find(Boolean);
}
