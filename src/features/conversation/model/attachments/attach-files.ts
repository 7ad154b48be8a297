import { create } from 'zustand';

import { keepFile } from '@/services/files';

import { getDraft, saveDraft, updateDraftContent } from '../draft-store';
import {
  MAX_ATTACHMENT_COUNT,
  MAX_MESSAGE_BYTES,
  type AttachmentSource,
  type Rejection,
} from './attachment-rules';

/** Both are keyed by chat id. */
const useAttachingFlags = create<Record<string, boolean>>(() => ({}));
export const useRejectionLists = create<Record<string, Rejection[] | undefined>>(() => ({}));

export const isAttaching = (chatId: string): boolean => !!useAttachingFlags.getState()[chatId];

export const useIsAttaching = (chatId: string): boolean =>
  useAttachingFlags((flags) => !!flags[chatId]);

/** The files that the last `attachFiles` of `chatId` refused. Undefined when there are none. */
export const useRejections = (chatId: string): Rejection[] | undefined =>
  useRejectionLists((lists) => lists[chatId]);

export function clearRejections(chatId: string): void {
  useRejectionLists.setState({ [chatId]: undefined });
}

async function attachFile(
  chatId: string,
  source: AttachmentSource,
): Promise<Rejection | undefined> {
  const { name } = source;
  const getAttachments = () => getDraft(chatId).content.attachments;
  if (getAttachments().length >= MAX_ATTACHMENT_COUNT) return { name, reason: 'tooMany' };

  const file = await source.prepare().catch((): Rejection => ({ name, reason: 'unreadable' }));
  if ('reason' in file) return file;
  const size = file.bytes.length;
  const totalBytes = getAttachments().reduce((sum, attachment) => sum + attachment.size, size);
  if (totalBytes > MAX_MESSAGE_BYTES)
    return { name, reason: 'messageTooLarge', limitBytes: MAX_MESSAGE_BYTES };

  const fileId = await keepFile(file.bytes);
  const attachment = { fileId, name: file.name, mediaType: file.mediaType, size };
  updateDraftContent(chatId, { attachments: [...getAttachments(), attachment] });
  saveDraft(chatId);
  return undefined;
}

/** Adds `sources` to the draft one at a time, since a decoded photo can take 200 MB of memory. */
export async function attachFiles(chatId: string, sources: AttachmentSource[]): Promise<void> {
  const rejections: Rejection[] = [];
  clearRejections(chatId);
  useAttachingFlags.setState({ [chatId]: true });
  try {
    for (const source of sources) {
      const rejection = await attachFile(chatId, source);
      if (rejection) rejections.push(rejection);
    }
  } finally {
    useAttachingFlags.setState({ [chatId]: false });
    if (rejections.length > 0) useRejectionLists.setState({ [chatId]: rejections });
  }
}
