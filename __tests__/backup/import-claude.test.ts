import { beforeEach, describe, expect, it } from 'vitest';

import { getChat } from '@/features/chats';
import { readMessages, readTranscript } from '@/services/storage';

import type { MemoryPhone } from '../../dev/memory';
import { startOfflineApp } from '../support/app-state';
import { getContents } from '../support/stored-messages';
import { importConversations } from '../support/transfers';
import { createClaudeConversation as createConversation } from '../support/vendor-exports';

const CHAT_ID = 'claude-a';
const ROOT_PARENT_ID = '00000000-0000-4000-8000-000000000000';

let phone: MemoryPhone;

beforeEach(async () => {
  phone = await startOfflineApp();
});

async function importAndRead(messages: (string | object)[]) {
  await importConversations(phone, [createConversation('a', messages)]);
  return readMessages(CHAT_ID);
}

const importReply = async (reply: object) => (await importAndRead(['Question', reply]))[1]!;

describe('structure', () => {
  it('maps the sender "human" to the user role, in array order', async () => {
    expect(await importAndRead(['Question', 'Answer'])).toMatchObject([
      { role: 'user', content: 'Question' },
      { role: 'assistant', content: 'Answer' },
    ]);
  });

  it('imports the name and ISO times, and leaves the model unset', async () => {
    await importAndRead(['Question']);
    expect(getChat(CHAT_ID)).toMatchObject({
      title: 'Chat a',
      model: null,
      createdAt: Date.UTC(2025, 2, 1, 10),
      updatedAt: Date.UTC(2025, 2, 1, 11),
    });
  });

  it('shows the branch with the newest leaf and keeps the other as a version', async () => {
    const messages = await importAndRead([
      { text: 'First question', parent_message_uuid: ROOT_PARENT_ID },
      { text: 'First answer', parent_message_uuid: 'm0' },
      { text: 'Edited question', parent_message_uuid: ROOT_PARENT_ID },
      { text: 'Second answer', parent_message_uuid: 'm2' },
      { text: 'Follow-up', parent_message_uuid: 'm1' },
    ]);
    expect(getContents(messages)).toEqual(['First question', 'First answer', 'Follow-up']);
    expect((await readTranscript(CHAT_ID))[0]?.later?.[0]).toHaveLength(2);
  });

  it('skips a blank message and reattaches its children', async () => {
    const messages = await importAndRead([
      'Question',
      ' ',
      { sender: 'assistant', text: 'Answer' },
    ]);
    expect(getContents(messages)).toEqual(['Question', 'Answer']);
  });

  it('counts conversations with no messages, or only blank ones, as empty', async () => {
    const { counts } = await importConversations(phone, [
      createConversation('a', []),
      createConversation('b', ['', '']),
    ]);
    expect(counts).toMatchObject({ imported: 0, empty: 2 });
  });
});

describe('content', () => {
  const textBlock = { type: 'text', text: 'Answer' };

  it.each([
    ['only text', { text: 'Answer' }],
    ['only blocks', { content: [textBlock] }],
    ['the same words in both', { text: 'Answer', content: [textBlock] }],
    ['different words in both', { text: 'Not supported on this device', content: [textBlock] }],
  ])('reads the answer once from %s', async (_name, reply) => {
    expect((await importReply(reply)).content).toBe('Answer');
  });

  it('stores a thinking block as a reasoning step', async () => {
    const reply = await importReply({
      content: [{ type: 'thinking', thinking: 'Hmm' }, textBlock],
    });
    expect(reply).toMatchObject({
      content: 'Answer',
      steps: [{ type: 'reasoning', output: [{ text: 'Hmm' }] }],
    });
  });

  it.each([
    { name: 'by id', ids: ['x', 'y', 'y', 'x'], expectedOutputs: ['Second', 'First'] },
    {
      name: 'by order when ids are null',
      ids: [null, null, null, null],
      expectedOutputs: ['First', 'Second'],
    },
  ])('pairs tool results with calls $name', async ({ ids, expectedOutputs }) => {
    const { steps } = await importReply({
      content: [
        { type: 'tool_use', id: ids[0], name: 'search' },
        { type: 'tool_use', id: ids[1], name: 'search' },
        { type: 'tool_result', tool_use_id: ids[2], content: [{ type: 'text', text: 'First' }] },
        { type: 'tool_result', tool_use_id: ids[3], content: 'Second' },
      ],
    });
    expect(steps).toMatchObject(expectedOutputs.map((text) => ({ output: [{ text }] })));
  });

  it('keeps tool inputs, which hold generated files', async () => {
    const input = { path: 'plan.md', file_text: '# Plan' };
    const { steps } = await importReply({
      content: [{ type: 'tool_use', name: 'create_file', input }],
    });
    expect(steps[0]?.input).toEqual(input);
  });

  it('marks a call whose result is an error as failed', async () => {
    const { steps } = await importReply({
      content: [
        { type: 'tool_use', name: 'search' },
        { type: 'tool_result', is_error: true, content: 'Denied' },
      ],
    });
    expect(steps).toMatchObject([{ status: 'failed' }]);
  });

  it('skips and counts blocks of unknown types', async () => {
    const content = [
      { type: 'token_budget' },
      { type: 'injected_prompt_block', text: 'Hidden' },
      textBlock,
    ];
    const { counts } = await importConversations(phone, [
      createConversation('a', ['Question', { content }]),
    ]);
    expect(counts.unknownParts).toBe(2);
    expect(getContents(await readMessages(CHAT_ID))).toEqual(['Question', 'Answer']);
  });
});

describe('files', () => {
  it('stores extracted content as a text attachment', async () => {
    const attachments = [{ file_name: 'lease.pdf', extracted_content: 'Rent is due' }];
    const [message] = await importAndRead([
      { text: 'Read this', attachments, files: [{ file_name: 'lease.pdf' }] },
    ]);
    expect(message?.attachments).toMatchObject([
      { name: 'lease.pdf.txt', mediaType: 'text/plain' },
    ]);
    expect([...phone.files.values()]).toEqual([new TextEncoder().encode('Rent is due')]);
  });

  it('marks a file without content as unavailable', async () => {
    const [message] = await importAndRead([{ text: 'Look', files: [{ file_name: 'shed.jpg' }] }]);
    expect(message?.attachments).toMatchObject([{ name: 'shed.jpg', fileId: null }]);
  });
});
