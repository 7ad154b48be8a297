import { beforeEach, describe, expect, it } from 'vitest';

import { getChat } from '@/features/chats';
import { itemsOf, readMessages, readTranscript } from '@/services/storage';

import type { MemoryPhone } from '../../dev/memory';
import { startOfflineApp } from '../support/app-state';
import { getContents } from '../support/stored-messages';
import { importConversations, importFiles } from '../support/transfers';
import {
  createChatGptConversation as createConversation,
  createChatGptMessage as createMessage,
  createZip,
  PNG_BYTES,
} from '../support/vendor-exports';

const CHAT_ID = 'chatgpt-a';

let phone: MemoryPhone;

beforeEach(async () => {
  phone = await startOfflineApp();
});

async function importAndRead(conversation: object) {
  await importConversations(phone, [conversation]);
  return readMessages(CHAT_ID);
}

/** Imports a prompt followed by `replyMessages`, and returns the stored reply. */
async function importReply(...replyMessages: object[]) {
  const [, reply] = await importAndRead(createConversation('a', ['Question', ...replyMessages]));
  return reply!;
}

const createOutput = (text: string) => [{ type: 'text', text }];

describe('structure', () => {
  it('imports the title, and fractional Unix seconds as milliseconds', async () => {
    await importAndRead(createConversation('a', ['Question', 'Answer']));
    expect(getChat(CHAT_ID)).toMatchObject({
      title: 'Chat a',
      snippet: 'Answer',
      createdAt: 1_700_000_000_250,
      updatedAt: 1_700_000_600_500,
    });
  });

  it('derives a missing title from the first prompt', async () => {
    await importAndRead(createConversation('a', ['Question'], { title: null }));
    expect(getChat(CHAT_ID)?.title).toBe('Question');
  });

  it('shows the path to current_node and keeps a retry as a version', async () => {
    const conversation = createConversation('a', ['Question', 'Chosen answer']);
    conversation.mapping.retry = {
      parent: 'n0',
      message: createMessage('assistant', 'Retry', { create_time: 1_800_000_000 }),
    };

    expect(getContents(await importAndRead(conversation))).toEqual(['Question', 'Chosen answer']);
    expect((await readTranscript(CHAT_ID))[1]?.later).toMatchObject([
      [{ item: { content: 'Retry' } }],
    ]);
  });

  it('builds the chain from parent links when children and the root are missing', async () => {
    const conversation = createConversation('a', ['One', 'Two', 'Three']);
    const nodes = Object.values(conversation.mapping).slice(1).reverse();
    conversation.mapping = Object.fromEntries(
      nodes.map(({ children, ...node }) => [node.id, node]),
    );

    expect(getContents(await importAndRead(conversation))).toEqual(['One', 'Two', 'Three']);
  });

  it('counts conversations without a mapping or without messages as empty', async () => {
    const conversations = [
      { id: 'b', title: 'No mapping' },
      createConversation('c', []),
      createConversation('a', ['Hi']),
    ];
    expect((await importConversations(phone, conversations)).counts).toMatchObject({
      imported: 1,
      empty: 2,
      failed: 0,
    });
  });

  it('orders by links when a child is older than its parent', async () => {
    const conversation = createConversation('a', [
      createMessage('user', 'One', { create_time: 30 }),
      createMessage('assistant', 'Two', { create_time: null }),
      createMessage('user', 'Three', { create_time: 10 }),
    ]);
    expect(getContents(await importAndRead(conversation))).toEqual(['One', 'Two', 'Three']);
  });

  it('imports each node of a cycle once', async () => {
    const conversation = createConversation('a', ['One', 'Two', 'Three']);
    conversation.mapping.n0.parent = 'n2';
    expect(getContents(await importAndRead(conversation))).toEqual(['One', 'Two', 'Three']);
  });

  it('imports a chain of 20,000 nodes without overflowing the stack', async () => {
    const texts = Array.from({ length: 20_000 }, (_, index) => `m${index}`);
    expect(getContents(await importAndRead(createConversation('a', texts)))).toEqual(texts);
  });

  it('accepts messages without metadata, recipient or time', async () => {
    const reply = await importReply({
      author: { role: 'assistant' },
      content: { parts: ['Answer'] },
    });
    expect(reply).toMatchObject({ content: 'Answer', status: 'done' });
  });

  it('keeps the model slug as a label and never as the model', async () => {
    await importAndRead(createConversation('a', ['Question']));
    expect(getChat(CHAT_ID)).toMatchObject({
      model: null,
      importedFrom: { source: 'chatgpt', modelLabel: 'auto' },
    });
  });

  it.each([
    [
      'the user profile',
      createMessage('user', { content_type: 'user_editable_context', text: 'Private' }),
    ],
    [
      'a visually hidden message',
      createMessage('user', 'Private', {
        metadata: { is_visually_hidden_from_conversation: true },
      }),
    ],
    ['a system message', createMessage('system', 'Private')],
  ])('drops %s and reattaches its children', async (_name, hiddenMessage) => {
    const messages = await importAndRead(
      createConversation('a', ['Question', hiddenMessage, createMessage('assistant', 'Answer')]),
    );
    expect(getContents(messages)).toEqual(['Question', 'Answer']);
    expect([...phone.records.values()].join()).not.toContain('Private');
  });
});

describe('content without parts', () => {
  it('stores code and its output as one step of the reply', async () => {
    const reply = await importReply(
      createMessage('assistant', { content_type: 'code', text: '6 * 7' }, { recipient: 'python' }),
      createMessage('tool', { content_type: 'execution_output', text: '42' }),
      createMessage('assistant', 'It is 42.'),
    );
    expect(reply).toMatchObject({
      content: 'It is 42.',
      steps: [
        {
          type: 'tool_call',
          name: 'python',
          input: { input: '6 * 7' },
          output: createOutput('42'),
        },
      ],
    });
  });

  it('treats text with a recipient other than "all" as a tool call', async () => {
    const reply = await importReply(
      createMessage('assistant', '{"query":"tides"}', { recipient: 'web' }),
    );
    expect(reply).toMatchObject({
      content: '',
      steps: [{ name: 'web', input: { query: 'tides' } }],
    });
  });

  it('gives imported calls no target and no call id, so that they never run', async () => {
    const { steps } = await importReply(createMessage('assistant', 'rm', { recipient: 'shell' }));
    expect(steps).toMatchObject([{ targetId: null, status: 'ok' }]);
    expect(steps[0]).not.toHaveProperty('callId');
  });

  it.each([
    [{ content_type: 'tether_quote', text: 'Text' }, 'tool_result'],
    [{ content_type: 'tether_browsing_display', result: 'Text' }, 'tool_result'],
    [{ content_type: 'thoughts', thoughts: [{ content: 'Text' }] }, 'reasoning'],
    [{ content_type: 'reasoning_recap', content: 'Text' }, 'reasoning'],
  ])('stores %j as a %s step', async (content, type) => {
    const { steps } = await importReply(createMessage('assistant', content));
    expect(steps).toMatchObject([{ type, output: createOutput('Text') }]);
  });

  it('counts content of an unknown type', async () => {
    const conversation = createConversation('a', [
      'Question',
      createMessage('assistant', { content_type: 'hologram' }),
    ]);
    expect((await importConversations(phone, [conversation])).counts).toMatchObject({
      imported: 1,
      unknownParts: 1,
    });
  });
});

describe('multimodal content', () => {
  const imagePart = { content_type: 'image_asset_pointer', asset_pointer: 'sediment://file_00ab' };
  const createMultimodalConversation = (parts: unknown[]) =>
    createConversation('a', [createMessage('user', { content_type: 'multimodal_text', parts })]);

  async function importImage(otherFiles: object) {
    const zip = createZip({
      'conversations.json': [createMultimodalConversation([imagePart])],
      ...otherFiles,
    });
    await importFiles(phone, { 'export.zip': zip });
    return itemsOf(await readTranscript(CHAT_ID))[0]!.attachments[0]!;
  }

  it('keeps typed and spoken text in order', async () => {
    const spokenPart = { content_type: 'audio_transcription', text: 'Spoken' };
    const [message] = await importAndRead(
      createMultimodalConversation(['First', imagePart, spokenPart, 'Last']),
    );
    expect(message?.content).toBe('First\n\nSpoken\n\nLast');
  });

  it('detects the type of a .dat file from its bytes', async () => {
    const attachment = await importImage({ 'file_00ab.dat': PNG_BYTES });
    expect(attachment).toMatchObject({ name: 'file_00ab.png', mediaType: 'image/png' });
  });

  it('keeps the bytes of an asset across a restart', async () => {
    const { fileId } = await importImage({ 'file_00ab.dat': PNG_BYTES });
    await phone.restart();
    expect(phone.files.get(fileId!)).toEqual(PNG_BYTES);
  });

  it('takes the file name from the optional name map', async () => {
    const attachment = await importImage({
      'file_00ab.dat': PNG_BYTES,
      'conversation_asset_file_names.json': { 'file_00ab.dat': 'shed.png' },
    });
    expect(attachment.name).toBe('shed.png');
  });

  it('keeps a placeholder for an asset that is not in the export', async () => {
    expect(await importImage({})).toMatchObject({ fileId: null, name: 'file_00ab' });
  });
});

describe('citations', () => {
  const page = { title: 'Tides', url: 'https://sea.example/tides' };

  it.each([
    {
      name: 'links offset markers, counting an emoji as one character',
      text: '🌊 High【1†source】 and low【2†source】.',
      metadata: {
        citations: [
          { start_ix: 6, metadata: page },
          { start_ix: 24, metadata: { url: 'https://b.example' } },
        ],
      },
      expected:
        '🌊 High ([Tides](https://sea.example/tides)) and low ([b.example](https://b.example)).',
    },
    {
      name: 'links private-use markers through content_references',
      text: 'High. \ue200cite\ue202turn0search1\ue201',
      metadata: {
        content_references: [{ matched_text: '\ue200cite\ue202turn0search1\ue201', items: [page] }],
      },
      expected: 'High. ([Tides](https://sea.example/tides))',
    },
    {
      name: 'keeps the text of an entity marker',
      text: 'Visit \ue200entity\ue202["city","Porto","Portugal"]\ue201.',
      expected: 'Visit Porto.',
    },
    {
      name: 'strips markers without a source',
      text: '\ue203High\ue204【4:0†notes】.\ue200cite\ue202turn0\ue201\ue206',
      expected: 'High.',
    },
    {
      name: 'strips a marker whose URL is not HTTP',
      text: 'High【1†source】',
      metadata: { citations: [{ start_ix: 4, metadata: { url: 'javascript:alert(1)' } }] },
      expected: 'High',
    },
    { name: 'keeps ordinary CJK brackets', text: '【重要】明日', expected: '【重要】明日' },
  ])('$name', async ({ text, metadata, expected }) => {
    expect((await importReply(createMessage('assistant', text, { metadata }))).content).toBe(
      expected,
    );
  });
});
