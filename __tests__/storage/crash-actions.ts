import fc from 'fast-check';

import { createChat, forkChat } from '@/features/chats';
import { chats } from '@/features/chats/store';
import { createRun, runs } from '@/features/jobs/model/runs/run';
import { createNote, notes } from '@/features/notes/store';
import { deleteAllData } from '@/services/lifecycle';
import { removeSecret, saveSecret } from '@/services/secrets';
import {
  addVersion,
  appendMessages,
  readMessages,
  readTranscript,
  removeMessages,
  saveMessage,
  showVersion,
} from '@/services/storage';
import { setPreferences } from '@/stores/preferences';

import type { MemoryPhone } from '../../dev/memory';
import { saveTextAttachment } from '../support/chats';
import { createPrompt, createReply } from '../support/stored-messages';
import { createBackup, importConversations, restoreFile } from '../support/transfers';
import { createClaudeConversation } from '../support/vendor-exports';

export const SECRET_NAMES = ['provider.openai', 'server.home'];
export const SECRET_ADDRESS = 'https://api.example';

/** Long enough for the value to be split across several keys. */
const LARGE_TEXT_LENGTH = 400_000;

interface ActionContext {
  phone: MemoryPhone;
  /** Unique within one sequence of actions. */
  id: string;
  /** Selects the record or message that the action applies to. */
  selector: number;
}

const selectItem = <Item>(items: Item[], selector: number): Item | undefined =>
  items[selector % items.length];

const createText = ({ id, selector }: ActionContext) =>
  selector % 7 === 0 ? id.padEnd(LARGE_TEXT_LENGTH, id) : id;

const createStreamingReply = (ownerId: string, id: string) =>
  createReply(ownerId, '', { id: `reply-${id}`, status: 'streaming' });

/** Wraps an action that needs an existing chat with at least one message. */
const withChat =
  (action: (chatId: string, messageId: string, context: ActionContext) => unknown) =>
  async (context: ActionContext) => {
    const chat = selectItem(chats.all(), context.selector);
    const message = chat && selectItem(await readMessages(chat.id), context.selector);
    if (message) await action(chat.id, message.id, context);
  };

async function sendPrompt(chatId: string, { id, selector }: ActionContext) {
  const attachments = selector % 2 === 0 ? [await saveTextAttachment(id)] : [];
  await appendMessages(chatId, [
    createPrompt(chatId, id, { attachments }),
    createStreamingReply(chatId, id),
  ]);
}

/** Saves the newest streaming reply of every chat concurrently. */
async function saveStreamingReplies(status: 'streaming' | 'done', context: ActionContext) {
  const transcripts = await Promise.all(chats.all().map(({ id }) => readMessages(id)));
  const replies = transcripts.flatMap(
    (messages) => messages.findLast((message) => message.status === 'streaming') ?? [],
  );
  await Promise.all(
    replies.map((reply) => saveMessage({ ...reply, content: createText(context), status })),
  );
}

export const ACTIONS = {
  startChat: (context) => sendPrompt(createChat({ id: context.id }).id, context),
  sendPrompt: withChat((chatId, _messageId, context) => sendPrompt(chatId, context)),
  streamReplies: (context) => saveStreamingReplies('streaming', context),
  finishReplies: (context) => saveStreamingReplies('done', context),
  editMessage: withChat((chatId, messageId, { id }) =>
    addVersion(chatId, messageId, [createPrompt(chatId, id), createStreamingReply(chatId, id)]),
  ),
  switchVersion: withChat(async (chatId) => {
    const node = (await readTranscript(chatId)).find(({ earlier }) => earlier);
    if (node) await showVersion(chatId, node.item.id, 0);
  }),
  removeMessage: withChat((chatId, messageId) => removeMessages(chatId, [messageId])),
  forkChat: withChat(forkChat),
  updateChat: withChat((chatId, _messageId, { id }) =>
    chats.update(chatId, { instructions: id, pinned: true }),
  ),
  deleteChat: withChat((chatId) => chats.remove(chatId)),
  saveNote: (context) =>
    notes.put(createNote({ id: `note-${context.selector % 12}`, body: createText(context) })),
  deleteNote: ({ selector }) => notes.remove(selectItem(notes.all(), selector)?.id ?? ''),
  setPreference: ({ id }) => setPreferences({ defaultInstructions: id }),
  saveSecret: ({ id, selector }) =>
    saveSecret(selectItem(SECRET_NAMES, selector)!, SECRET_ADDRESS, id),
  removeSecret: ({ selector }) => removeSecret(selectItem(SECRET_NAMES, selector)!),
  async startRun({ id }) {
    const snapshot = { name: id, prompt: id, steps: [], provider: 'openai', modelId: 'model' };
    runs.put(createRun({ id, jobId: 'job', snapshot, startedAt: 1, status: 'running' }));
    await appendMessages(id, [createPrompt(id, id), createStreamingReply(id, id)]);
  },
  importChat({ phone, id }) {
    const texts = Array.from({ length: 39 }, (_, index) => `Message ${index}`);
    return importConversations(phone, [createClaudeConversation(id, texts)]);
  },
  /** Restores the latest backup, or creates the first. */
  restoreBackup: ({ phone }) =>
    phone.shared[0] ? restoreFile(phone, phone.shared.pop()!.bytes) : createBackup(phone),
  async backUpAndWipe({ phone }) {
    await createBackup(phone);
    await deleteAllData();
  },
} satisfies Record<string, (context: ActionContext) => unknown>;

export type ActionName = keyof typeof ACTIONS;

/** Chat actions are repeated, so that there is usually a chat for the other actions to apply to. */
const ACTION_NAMES = [
  ...Object.keys(ACTIONS),
  'startChat',
  'startChat',
  'sendPrompt',
  'editMessage',
] as ActionName[];

export const actionArbitrary = fc.noBias(
  fc.record({ name: fc.constantFrom(...ACTION_NAMES), selector: fc.nat(1_000) }),
);
