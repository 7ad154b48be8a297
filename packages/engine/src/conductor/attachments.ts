import { fromByteArray } from 'base64-js';

import { isTextMediaType, type UserPart } from '../providers';
import type { Attachment } from '../transcript';
import { encloseTexts } from './enclose';
import type { Turn } from './turn';

/** A file that is gone becomes a line that says so, or it would block every later turn. */
export async function readAttachmentPart(attachment: Attachment, turn: Turn): Promise<UserPart> {
  const { name, mediaType, fileId } = attachment;
  const bytes = fileId && (await turn.readAttachment?.(attachment).catch(() => undefined));
  if (!bytes) {
    const text = `[The user attached ${JSON.stringify(name)}, but its content is not available.]`;
    return { type: 'text', text };
  }
  if (!isTextMediaType(mediaType))
    return { type: 'file', name, mediaType, base64: fromByteArray(bytes) };
  const body = new TextDecoder().decode(bytes);
  return { type: 'text', text: encloseTexts('file', [{ title: name, body }]) };
}
