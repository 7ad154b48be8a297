import { fromByteArray } from 'base64-js';

import type { ModelInfo, UserPart } from '../providers';
import type { Attachment } from '../transcript';
import { enclose } from './enclose';
import type { Turn } from './turn';

const KINDS = [
  ['image', /^image\/(jpeg|png|webp|gif)$/],
  ['pdf', /^application\/pdf$/],
  ['text', /^text\/|[/+-](json|xml|yaml|toml|javascript|typescript|sql|sh)$/],
] as const;

/** Undefined for a type that no model is sent. */
export function attachmentKind(mediaType: string): 'image' | 'pdf' | 'text' | undefined {
  const essence = mediaType.replace(/\s*;.*/, '').toLowerCase();
  return KINDS.find(([, pattern]) => pattern.test(essence))?.[0];
}

/** A model is taken to accept photos and PDFs unless its provider says that it does not. */
export function takesAttachment(
  { takesImages = true, takesPdfs = true }: Pick<ModelInfo, 'takesImages' | 'takesPdfs'>,
  { mediaType }: Pick<Attachment, 'mediaType'>,
): boolean {
  const kind = attachmentKind(mediaType);
  return kind !== undefined && { image: takesImages, pdf: takesPdfs, text: true }[kind];
}

/** A file that cannot be sent becomes a line that says so, or it would block every later turn. */
export async function attachmentPart(attachment: Attachment, turn: Turn): Promise<UserPart> {
  const { name, mediaType, fileId } = attachment;
  const absent = (why: string): UserPart => ({
    type: 'text',
    text: `[The user attached ${JSON.stringify(name)} (${mediaType}), but ${why}.]`,
  });
  if (!takesAttachment(turn.options.model, attachment))
    return absent('this model cannot read that kind of file');
  const bytes = fileId && (await turn.readAttachment?.(attachment).catch(() => undefined));
  if (!bytes) return absent('its content is not available');
  if (attachmentKind(mediaType) !== 'text')
    return { type: 'file', name, mediaType, base64: fromByteArray(bytes) };
  const body = new TextDecoder().decode(bytes);
  return { type: 'text', text: enclose('file', [{ title: name, body }]) };
}
