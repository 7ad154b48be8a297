import { Fault } from '@consort/engine/core';
import { jobFromChat } from '@consort/engine/jobs';

import { getChat } from '@/features/chats';
import { snapshotNotes } from '@/features/notes';
import { newId } from '@/services/ids';
import { readMessages } from '@/services/storage';
import { getPreferences } from '@/stores/preferences';

import type { Job } from '../job';
import { truncateName } from '../job-changes';

/** An unsaved job. Its `provider` and `modelId` are empty when there is no default model. */
export function createBlankJob(fields: Partial<Job> = {}): Job {
  const now = Date.now();
  return {
    id: newId(),
    name: '',
    folderId: null,
    provider: '',
    modelId: '',
    ...getPreferences().defaultModel,
    prompt: '',
    steps: [],
    inputs: [],
    noteIds: [],
    target: 'device',
    serverId: null,
    schedule: null,
    lastSuccessAt: null,
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
}

/** What a chat held besides the job that was built from it. */
export interface ChatExtras {
  /** The chat's later user messages and its instructions, which the user may add to the prompt. */
  promptSuggestions: string[];
  /** The names of its attached files and deleted notes, which a job cannot carry. */
  omittedNames: string[];
}

export async function draftJobFromChat(chatId: string): Promise<{ job: Job; extras: ChatExtras }> {
  const chat = getChat(chatId);
  if (!chat) throw new Fault('not_found');
  const messages = await readMessages(chatId);
  const { prompt, laterPrompts, steps, noteIds: sentNoteIds } = jobFromChat(messages);
  const noteIds = snapshotNotes(sentNoteIds).map(({ id }) => id);
  const omittedNames = messages
    .filter(({ role }) => role === 'user')
    .flatMap(({ attachments, notes }) => [
      ...attachments.map(({ name }) => name),
      ...notes.filter(({ id }) => !noteIds.includes(id)).map(({ title }) => title),
    ]);
  return {
    job: createBlankJob({ name: truncateName(chat.title), ...chat.model, prompt, steps, noteIds }),
    extras: {
      promptSuggestions: [...new Set([...laterPrompts, chat.instructions.trim()])].filter(Boolean),
      omittedNames: [...new Set(omittedNames)],
    },
  };
}
