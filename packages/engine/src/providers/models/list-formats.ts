import type { ProviderKind } from '../connection';
import type { ModelInfo } from '../model-info';
import { flagAt, textAt } from '../wire-json';
import { has, limitAt, priceOf, reasoningIf } from './entry-fields';

/** How one provider's model list is fetched and read. */
interface ListFormat {
  path?: string;
  nextPage?: { parameter: string; token(page: unknown): string | undefined };
  /** A call that needs the key, where the list does not. */
  keyTestPath?: string;
  isChat?(entry: unknown, id: string): boolean | undefined;
  describe(entry: unknown, id: string): Partial<ModelInfo>;
}

const OPENAI_NOT_CHAT =
  /embedding|whisper|tts|transcribe|audio|realtime|image|dall-e|sora|moderation|davinci|babbage|instruct|search|computer-use/;
const OPENAI_TEXT_ONLY = /^(gpt-3\.5|gpt-4(-\d{4}|$)|o[13]-mini)/;
const OPENAI_NOT_REASONING = /^(chatgpt|gpt-[34]|gpt-5-chat)/;
const GOOGLE_NOT_CHAT =
  /tts|image|nano-banana|lyria|robotics|computer-use|deep-research|antigravity|omni/;
const OPENROUTER_NOT_CHAT = /:batch$|-image|-audio|lyria/;
const CUSTOM_NOT_CHAT = /embed|rerank|whisper|minilm|\b(tts|bge)\b/i;

/** The id of a fine-tuned model is `ft:<base model>:<organisation>:<suffix>:<id>`. */
const getBaseModelId = (id: string) => /^ft:([^:]+)/.exec(id)?.[1] ?? id;

export const LIST_FORMATS: Record<ProviderKind, ListFormat> = {
  openai: {
    isChat: (_entry, id) => !OPENAI_NOT_CHAT.test(getBaseModelId(id)),
    describe: (_entry, id) => ({
      ...(OPENAI_TEXT_ONLY.test(getBaseModelId(id)) && { takesImages: false, takesPdfs: false }),
      reasoning: reasoningIf(!OPENAI_NOT_REASONING.test(getBaseModelId(id))),
    }),
  },
  anthropic: {
    path: '/models?limit=1000',
    nextPage: {
      parameter: 'after_id',
      token: (page) => (flagAt(page, 'has_more') ? textAt(page, 'last_id') : undefined),
    },
    describe(entry) {
      const can = (capability: string) => flagAt(entry, `capabilities.${capability}.supported`);
      return {
        displayName: textAt(entry, 'display_name'),
        takesImages: can('image_input'),
        takesPdfs: can('pdf_input'),
        reasoning: can('thinking.types.adaptive')
          ? 'adaptive'
          : reasoningIf(can('thinking.types.enabled'), 'budget'),
        contextTokens: limitAt(entry, 'max_input_tokens'),
        maxOutputTokens: limitAt(entry, 'max_tokens'),
      };
    },
  },
  google: {
    path: '/models?pageSize=1000',
    nextPage: { parameter: 'pageToken', token: (page) => textAt(page, 'nextPageToken') },
    isChat: (entry, id) =>
      !GOOGLE_NOT_CHAT.test(id) && has(entry, 'supportedGenerationMethods', 'generateContent'),
    describe: (entry, id) => ({
      displayName: textAt(entry, 'displayName'),
      supportsTools: !/^gemma-[23]/.test(id),
      reasoning: reasoningIf(flagAt(entry, 'thinking') ?? false),
      contextTokens: limitAt(entry, 'inputTokenLimit'),
      maxOutputTokens: limitAt(entry, 'outputTokenLimit'),
    }),
  },
  openrouter: {
    keyTestPath: '/key',
    isChat: (entry, id) =>
      !OPENROUTER_NOT_CHAT.test(id) && has(entry, 'architecture.output_modalities', 'text'),
    describe: (entry) => ({
      displayName: textAt(entry, 'name'),
      supportsTools: has(entry, 'supported_parameters', 'tools'),
      takesImages: has(entry, 'architecture.input_modalities', 'image'),
      // For other models OpenRouter would send the file to a paid reader that the user never chose.
      takesPdfs: has(entry, 'architecture.input_modalities', 'file'),
      reasoning: reasoningIf(has(entry, 'supported_parameters', 'reasoning')),
      contextTokens: limitAt(entry, 'context_length'),
      maxOutputTokens: limitAt(entry, 'top_provider.max_completion_tokens'),
      price: priceOf(entry),
    }),
  },
  // Its listed prices name no unit, and each reply reports its own cost, so they are left unread.
  xai: {
    path: '/language-models',
    isChat: (entry) => has(entry, 'output_modalities', 'text'),
    describe: (entry) => ({ takesImages: has(entry, 'input_modalities', 'image') }),
  },
  mistral: {
    isChat: (entry) => flagAt(entry, 'capabilities.completion_chat'),
    describe: (entry) => ({
      supportsTools: flagAt(entry, 'capabilities.function_calling'),
      takesImages: flagAt(entry, 'capabilities.vision'),
      reasoning: reasoningIf(flagAt(entry, 'capabilities.reasoning')),
      contextTokens: limitAt(entry, 'max_context_length'),
    }),
  },
  groq: {
    isChat: (entry, id) =>
      !/prompt-guard|whisper|tts/.test(id) && has(entry, 'output_modalities', 'text'),
    describe: (entry) => ({
      displayName: textAt(entry, 'name'),
      supportsTools: has(entry, 'supported_features', 'tools'),
      takesImages: has(entry, 'input_modalities', 'image'),
      reasoning: reasoningIf(has(entry, 'supported_features', 'reasoning')),
      contextTokens: limitAt(entry, 'context_window'),
      maxOutputTokens: limitAt(entry, 'max_completion_tokens'),
      price: priceOf(entry),
    }),
  },
  deepseek: { describe: () => ({}) },
  custom: {
    isChat: (_entry, id) => !CUSTOM_NOT_CHAT.test(id),
    describe: (entry, id) => ({
      displayName: /([^/\\]+)\.gguf$/i.exec(id)?.[1],
      contextTokens:
        limitAt(entry, 'meta.n_ctx') ??
        limitAt(entry, 'max_model_len') ??
        limitAt(entry, 'context_length'),
    }),
  },
};
