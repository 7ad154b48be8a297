import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { chatTitle, getChat, updateChat } from '@/features/chats';
import { chats } from '@/features/chats/store';
import { createNote, notes } from '@/features/notes/store';
import { saveSecret } from '@/services/secrets';
import { appendMessages, readMessages, saved, useStorageHealth } from '@/services/storage';
import { MIGRATIONS } from '@/services/storage/format';
import { getPreferences, setPreferences } from '@/stores/preferences';

import type { MemoryPhone } from '../../dev/memory';
import { copyDisk, fillDisk, readAppState, startOfflineApp } from '../support/app-state';
import { appendAttachment, seedChat } from '../support/chats';
import { createReply, getContents } from '../support/stored-messages';

let phone: MemoryPhone;
let seededState: Awaited<ReturnType<typeof readAppState>>;

beforeEach(async () => {
  phone = await startOfflineApp();
  for (let index = 0; index < 40; index++)
    await seedChat(`chat-${index}`, [`Question ${index}`, 'Answer']);
  for (let index = 0; index < 5; index++)
    notes.put(createNote({ id: `note-${index}`, body: 'Seeded' }));
  await saveSecret('provider.openai', 'https://api.example', 'secret-key');
  await saved();
  seededState = await readAppState();
});

afterEach(() => vi.useRealTimers());

function failWritesAfter(successCount: number) {
  let writeCount = 0;
  phone.faults.beforeWrite = () => {
    if (++writeCount > successCount) throw new Error('Simulated crash');
  };
}

function corruptValue(key: string, searchText: string) {
  phone.records.set(key, phone.records.get(key)!.replace(searchText, '%%'));
}

it('field case 7: a save that aborts halfway leaves all committed records', async () => {
  notes.update('note-0', { body: 'o'.repeat(600_000) });
  await saved();
  const committedState = await readAppState();
  // The value has four parts, of which two are written.
  failWritesAfter(2);
  notes.update('note-0', { body: 'x'.repeat(600_000) });
  await expect(saved()).rejects.toThrow();

  phone.faults = {};
  await phone.restart();
  expect(await readAppState()).toEqual(committedState);
});

it('never splits a large value inside a surrogate pair', async () => {
  // One of the two prefixes puts a pair across the boundary between parts.
  for (const prefix of ['', 'x']) {
    notes.update('note-0', { body: prefix + '🌱'.repeat(100_000) });
    await saved();
    expect([...phone.records.values()].filter((value) => /\p{Surrogate}/u.test(value))).toEqual([]);
  }
});

describe('a failed read at launch', () => {
  const keys = [
    'format',
    '1/records/chats/0',
    '1/records/notes/0',
    '1/documents/preferences',
    '1/unsettled',
  ];

  it.each(keys)(
    'field case 7: a failed read of %s writes nothing, and a retry recovers',
    async (failingKey) => {
      const expectedDisk = copyDisk(phone);
      phone.faults.beforeRead = (key) => {
        if (key === failingKey) throw new Error('Simulated I/O error');
      };
      await expect(phone.restart()).rejects.toMatchObject({ reason: 'unreadable' });
      expect(copyDisk(phone)).toEqual(expectedDisk);

      phone.faults = {};
      await phone.restart();
      expect(await readAppState()).toEqual(seededState);
    },
  );
});

describe('a migration', () => {
  beforeEach(() => {
    MIGRATIONS.push((key, value) => ({ [key]: value.replaceAll('Seeded', 'Seeded, migrated') }));
    return () => void MIGRATIONS.pop();
  });

  it('transforms every value and deletes the previous format', async () => {
    await phone.restart();
    expect(notes.get('note-0')?.body).toBe('Seeded, migrated');
    expect([...phone.records.keys()].filter((key) => !key.startsWith('2/'))).toEqual(['format']);
  });

  // The migration copies 84 keys, writes the version, and then deletes the 84 old keys.
  it.each([1, 42, 84, 85, 120])(
    'field case 7: aborted after %i writes, it loses nothing and applies once',
    async (writeCount) => {
      failWritesAfter(writeCount);
      await expect(phone.restart()).rejects.toThrow();

      phone.faults = {};
      await phone.restart();
      expect((await readAppState()).transcripts).toEqual(seededState.transcripts);
      expect(notes.all().map(({ body }) => body)).toEqual(Array(5).fill('Seeded, migrated'));
    },
  );
});

it('data in a newer format is reported and left untouched', async () => {
  phone.records.set('format', '2').set('2/records/future/0', 'unknown');
  const expectedDisk = copyDisk(phone);
  await expect(phone.restart()).rejects.toMatchObject({ reason: 'newer_format' });
  expect(copyDisk(phone)).toEqual(expectedDisk);
});

describe('a full disk', () => {
  async function editNoteOnFullDisk() {
    fillDisk(phone);
    notes.update('note-0', { body: 'Edited' });
    await expect(saved()).rejects.toMatchObject({ code: 'storage' });
  }

  it('is reported as full', async () => {
    await editNoteOnFullDisk();
    expect(useStorageHealth.getState().writeFailure).toBe('full');
  });

  it('loses nothing that was saved before', async () => {
    await editNoteOnFullDisk();
    await phone.restart();
    expect(await readAppState()).toEqual(seededState);
  });

  it('saves pending changes automatically once there is space', async () => {
    vi.useFakeTimers();
    await editNoteOnFullDisk();
    phone.faults = {};
    await vi.advanceTimersByTimeAsync(5_000);
    expect(useStorageHealth.getState().writeFailure).toBeNull();
    expect(phone.records.get('1/records/notes/0')).toContain('Edited');
  });

  it('does not block a launch that has an interrupted reply to repair', async () => {
    await appendMessages('chat-0', [createReply('chat-0', 'Partial', { status: 'streaming' })]);
    fillDisk(phone);
    await phone.restart();
    expect((await readMessages('chat-0')).at(-1)?.endReason).toBe('interrupted');
  });
});

describe('an unreadable chat record', () => {
  let fileId: string;

  beforeEach(async () => {
    fileId = await appendAttachment('chat-7', 'Attached');
    corruptValue('1/records/chats/0', '"Question 7"');
    await phone.restart();
  });

  it('becomes a placeholder that still has its messages', async () => {
    expect(chatTitle(getChat('chat-7')!)).toBe('Chat with a damaged title');
    expect(getContents(await readMessages('chat-7'))).toEqual(['Question 7', 'Answer', 'Attached']);
  });

  it('leaves the other records under the same key intact', () => {
    const otherChats = chats.all().filter(({ id }) => id !== 'chat-7');
    expect(otherChats).toHaveLength(39);
    for (const chat of otherChats) expect(chat).toEqual(seededState.values[`chats/${chat.id}`]);
  });

  it('keeps its bytes when a neighbour is rewritten', async () => {
    updateChat('chat-8', { pinned: true });
    await saved();
    expect(phone.records.get('1/records/chats/0')).toContain('"title":%%');
  });

  it('keeps its attachments after the user renames it', async () => {
    updateChat('chat-7', { title: 'Recovered' });
    await saved();
    await phone.restart();
    expect(phone.files.has(fileId)).toBe(true);
  });
});

it('a chat record with an unreadable id keeps its messages after its placeholder is deleted', async () => {
  corruptValue('1/records/chats/0', '{"id":"chat-7"');
  await phone.restart();
  const placeholder = chats.all().find((chat) => chats.isUnreadable(chat))!;
  chats.remove(placeholder.id);
  await saved();
  await phone.restart();
  expect(getContents(await readMessages('chat-7'))).toEqual(['Question 7', 'Answer']);
});

it('chats whose key is lost are rebuilt from their messages', async () => {
  phone.records.delete('1/records/chats/0');
  await phone.restart();
  expect((await readAppState()).transcripts).toMatchObject(seededState.transcripts);
  expect(getChat('chat-7')?.title).toBe('Question 7');
});

it('an unreadable note does not stop the files of a deleted chat from being deleted', async () => {
  await appendAttachment('chat-0', 'Attached');
  corruptValue('1/records/notes/0', '"Seeded"');
  await phone.restart();
  chats.remove('chat-0');
  await expect.poll(() => phone.files.size).toBe(0);
});

it('unreadable preferences fall back to the defaults, and their bytes outlive the next change', async () => {
  phone.records.set('1/documents/preferences', '{"theme":%%');
  await phone.restart();
  expect(getPreferences().theme).toBe('system');

  setPreferences({ theme: 'dark' });
  await saved();
  expect(phone.records.get('1/unreadable/preferences')).toBe('{"theme":%%');
});
