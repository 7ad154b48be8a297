import { kindOf, type ProviderKind } from './connection';
import type { ChatOptions } from './provider';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];
const PDF = 'application/pdf';

/** What each provider takes inline, for models whose entry in its list says nothing. */
const TAKEN: Record<ProviderKind, { images: boolean; pdfs: boolean; never?: string[] }> = {
  openai: { images: true, pdfs: true },
  anthropic: { images: true, pdfs: true },
  google: { images: true, pdfs: true, never: ['image/gif'] },
  openrouter: { images: true, pdfs: true },
  xai: { images: true, pdfs: false, never: ['image/gif', 'image/webp', PDF] },
  mistral: { images: true, pdfs: true },
  groq: { images: false, pdfs: false, never: [PDF] },
  deepseek: { images: false, pdfs: false, never: [PDF] },
  custom: { images: true, pdfs: false },
};

/** Text files travel as text, so every model takes them. */
export function takesMediaType(model: ChatOptions['model'], mediaType: string): boolean {
  const taken = TAKEN[kindOf(model.provider)];
  if (taken.never?.includes(mediaType)) return false;
  if (mediaType === PDF) return model.takesPdfs ?? taken.pdfs;
  if (IMAGE_TYPES.includes(mediaType)) return model.takesImages ?? taken.images;
  return isTextMediaType(mediaType);
}

export function isTextMediaType(mediaType: string): boolean {
  return /^text\/|^application\/(.+\+|x-)?(json|xml|yaml|toml|javascript|typescript|sh|sql)$/.test(
    mediaType,
  );
}
