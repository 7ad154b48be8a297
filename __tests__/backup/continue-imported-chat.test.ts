import { expect, it } from 'vitest';

import { updateChat } from '@/features/chats';
import { readMessages } from '@/services/storage';

import { TEST_MODELS } from '../../dev/stand-ins/provider';
import { sendText, startConnectedApp } from '../support/connected-app';
import { importFiles } from '../support/transfers';
import {
  createChatGptConversation,
  createChatGptMessage,
  createZip,
  PNG_BYTES,
} from '../support/vendor-exports';

const createImageContent = (assetId: string) => ({
  content_type: 'multimodal_text',
  parts: [{ content_type: 'image_asset_pointer', asset_pointer: `sediment://${assetId}` }],
});

/** Has shapes that a chat made in the app never has. */
const conversation = createChatGptConversation('a', [
  createChatGptMessage('assistant', 'Opening greeting'),
  createChatGptMessage('user', createImageContent('file_present')),
  createChatGptMessage('assistant', '{"query":"sheds"}', { recipient: 'web' }),
  createChatGptMessage('user', createImageContent('file_absent')),
  createChatGptMessage('user', 'Read my spreadsheet', {
    metadata: { attachments: [{ id: 'file_sheet', name: 'costs.xlsx' }] },
  }),
  createChatGptMessage('tool', createImageContent('file_present')),
  createChatGptMessage('assistant', 'Imported answer'),
]);

it.each(['openai', 'anthropic', 'google', 'mistral'] as const)(
  '%s accepts the history of an imported chat, without its tool calls',
  async (providerId) => {
    const { phone, provider } = await startConnectedApp(providerId);
    const zip = createZip({
      'conversations.json': [conversation],
      'file_present.dat': PNG_BYTES,
      'file_sheet.dat': createZip({ 'sheet.xml': '' }),
    });
    await importFiles(phone, { 'export.zip': zip });
    updateChat('chatgpt-a', { model: { provider: providerId, modelId: TEST_MODELS[providerId] } });
    provider.script('Continued');

    await sendText('chatgpt-a', 'Go on');
    expect(provider.refusals).toEqual([]);
    const sentMessages = provider.requests[0]!.messages;
    expect(sentMessages.map(({ text }) => text)).toContain('Imported answer');
    expect(sentMessages.flatMap(({ calls }) => calls)).toEqual([]);
    expect((await readMessages('chatgpt-a')).at(-1)).toMatchObject({
      content: 'Continued',
      status: 'done',
    });
  },
);
