import { attachmentSchema, noteSnapshotSchema } from '@consort/engine/transcript';
import { z } from 'zod/v4';

import { chatSchema } from '@/features/chats';

const chatSettingsSchema = chatSchema.pick({
  model: true,
  participants: true,
  instructions: true,
  effort: true,
});

const draftContentSchema = z.object({
  text: z.string(),
  quote: z.string(),
  /** Notes whose text is copied at send time. */
  noteIds: z.array(z.string()),
  /** The copies that an edited message was first sent with. */
  noteSnapshots: z.array(noteSnapshotSchema),
  attachments: z.array(attachmentSchema),
});

export const draftSchema = z.object({
  /** The id of its chat, or `NEW_CHAT_ID`. */
  id: z.string(),
  content: draftContentSchema,
  /** Set while `content` is an edit of a sent message. `stashedContent` returns when that ends. */
  edit: z.object({ messageId: z.string(), stashedContent: draftContentSchema }).optional(),
  /** What the user chose for a chat that has no record yet. */
  settings: chatSettingsSchema.partial().optional(),
  updatedAt: z.number(),
});

export type ChatSettings = z.infer<typeof chatSettingsSchema>;
export type DraftContent = z.infer<typeof draftContentSchema>;
export type DraftItems = Pick<DraftContent, 'noteIds' | 'noteSnapshots' | 'attachments'>;
export type Draft = z.infer<typeof draftSchema>;

/** The route id of a chat until its first message creates its record. */
export const NEW_CHAT_ID = 'new';

export const EMPTY_CONTENT: DraftContent = {
  text: '',
  quote: '',
  noteIds: [],
  noteSnapshots: [],
  attachments: [],
};

export function isContentEmpty(content: DraftContent): boolean {
  const { text, quote, noteIds, noteSnapshots, attachments } = content;
  const itemCount = noteIds.length + noteSnapshots.length + attachments.length;
  return !/\S/.test(text) && !quote && itemCount === 0;
}

/** The markdown that is sent: `quote` as a block quote, then `text`. */
export function formatMessageText({ text, quote }: DraftContent): string {
  const blockQuote = quote && quote.replace(/^/gm, '> ');
  // Indentation of the first line is significant in markdown and in pasted code.
  const body = text.replace(/^\s*\n/, '').trimEnd();
  return [blockQuote, body].filter(Boolean).join('\n\n');
}

export function getDraftFileIds({ content, edit }: Draft): string[] {
  const attachments = [...content.attachments, ...(edit?.stashedContent.attachments ?? [])];
  return attachments.flatMap(({ fileId }) => fileId ?? []);
}
