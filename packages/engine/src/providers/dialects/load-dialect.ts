import type { ProviderKind } from '../connection';
import type { Dialect } from './dialect';

const MODULES: Record<ProviderKind, () => Promise<{ dialect: Dialect }>> = {
  openai: () => import('./openai'),
  anthropic: () => import('./anthropic'),
  google: () => import('./google'),
  openrouter: () => import('./openrouter'),
  xai: () => import('./xai'),
  mistral: () => import('./mistral'),
  groq: () => import('./groq'),
  deepseek: () => import('./deepseek'),
  custom: () => import('./custom'),
};

const loaded: Partial<Record<ProviderKind, Dialect>> = {};

/** Each dialect brings its provider's library, which launch should not pay for. */
export async function loadDialect(kind: ProviderKind): Promise<Dialect> {
  return (loaded[kind] ??= (await MODULES[kind]()).dialect);
}
