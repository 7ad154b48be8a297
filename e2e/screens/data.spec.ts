import {
  createChatGptConversation,
  createClaudeConversation,
} from '../../__tests__/support/vendor-exports';
import { hold } from '../../dev/stand-ins/provider';
import { pickBackup, pickExport, submitDeleteAllData } from '../support/backup';
import { getStopButton, sendMessage } from '../support/chat';
import {
  createTextChat,
  dragChatRow,
  getChatRow,
  openSeededChatList,
  searchChats,
} from '../support/chat-list';
import { getButton } from '../support/controls';
import { chooseRowAction } from '../support/notes';
import { addKey } from '../support/providers';
import { createNoteRecord, serializeBackup } from '../support/seed';
import { addServer } from '../support/servers';
import { pauseFileReads } from '../support/storage-faults';
import { expect, test } from '../support/test';

const LONG_TITLE =
  'Comparing heat pumps for a stone farmhouse with a garden, a workshop and very old radiators';

const RECORDS = [
  createTextChat(
    'Weekly meal plan',
    ['Plan five dinners', 'Monday: lentil soup with garden herbs.'],
    { pinned: true, daysAgo: 4 },
  ),
  createTextChat('Shade garden', [
    'What grows in a north-facing garden?',
    'Ferns, hostas and foxgloves all do well.',
  ]),
  createTextChat(
    LONG_TITLE,
    ['Which one?', 'An air-to-water pump is the simpler fit, if the radiators are large enough.'],
    { daysAgo: 1 },
  ),
  createTextChat('Garden budget', ['Total?', 'About 340 euros.'], {
    daysAgo: 3,
    forkedFrom: { chatId: 'x', title: 'Budget', messageId: 'm1' },
  }),
  createTextChat('周末去杭州', ['两天够吗？', '够了，第一天游西湖，第二天去茶园。'], {
    daysAgo: 5,
    model: null,
    importedFrom: { source: 'chatgpt' },
  }),
  createTextChat('Garden fence quotes', ['Compare these', 'The second is the best value.'], {
    daysAgo: 90,
    archived: true,
  }),
  createNoteRecord('Seed order', 'Broad beans and chard for the **garden**, before March.'),
];

test('the chats list without active chats', async ({ page, look }) => {
  await page.goto('/chats');
  await expect(page.getByText('No chats yet')).toBeVisible();
  await look('chats-empty');

  await openSeededChatList(page, [createTextChat('Fence', ['Compare these'], { archived: true })]);
  await expect(page.getByText('All your chats are archived')).toBeVisible();
  await look('chats-all-archived');
  await getButton(page, 'Open the archive').click();
  await expect(getChatRow(page, 'Fence')).toBeVisible();
  await look('chats-archive');
  await chooseRowAction(page, 'Fence', 'Unarchive');
  await expect(page.getByText('No archived chats')).toBeVisible();
  await look('chats-archive-empty');
});

test('the chats list', async ({ page, provider, look }) => {
  await addKey(page);
  await openSeededChatList(page, RECORDS);
  provider.script({ text: ['Checking', hold()] });
  await getButton(page, 'New chat').click();
  await sendMessage(page, 'Trains from Lisbon to Porto on Friday');
  await expect(getStopButton(page)).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(getButton(page, 'Replying…')).toBeVisible();
  await look('chats-list');

  await getButton(page, `More for ${LONG_TITLE}`).click();
  await look('chats-menu');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await look('chats-undo');
  await dragChatRow(page, 'Shade garden', 110);
  await look('chats-swipe');
});

test('search results', async ({ page, look }) => {
  await openSeededChatList(page, RECORDS);
  await searchChats(page, 'garden');
  await expect(page.getByRole('heading', { name: 'Messages' })).toBeVisible();
  await look('chats-search');
  await searchChats(page, 'Garden');
  await getButton(page, 'Show all 4').click();
  await expect(getChatRow(page, 'Garden fence quotes')).toBeVisible();
  await searchChats(page, 'zeppelin');
  await expect(page.getByText('No matches')).toBeVisible();
  await look('chats-search-empty');
});

test('restoring a backup', async ({ page, look }) => {
  const key = {
    id: 'openai',
    label: 'OpenAI',
    baseUrl: null,
    keyRef: 'provider.openai',
    last4: '7Q2M',
    createdAt: 1,
    lastTestedOk: true,
  };
  const backup = serializeBackup([...RECORDS, { name: 'providerKeys', value: key }]);
  await page.goto('/settings/data');
  await expect(getButton(page, 'Back up everything')).toBeVisible();
  await look('data');
  await pickBackup(page, backup.slice(0, -100));
  await expect(page.getByText('cut short')).toBeVisible();
  await look('data-restore-refused');
  await pickBackup(page, backup);
  await expect(page.getByRole('listitem')).toHaveText(['6Chats', '1Notes', '0Jobs']);
  await look('data-restored');
});

test('importing an export', async ({ page, look }) => {
  const conversations = [
    createChatGptConversation('a', ['Hi']),
    createChatGptConversation('b', ['Hi']),
    createChatGptConversation('c', []),
    null,
  ];
  await page.goto('/settings/data');
  await pickExport(page, { 'manifest.json': '{"data_files":[]}' });
  await expect(page.getByText('only lists download links')).toBeVisible();
  await look('data-import-refused');
  await pickExport(page, {
    'conversations-000.json': JSON.stringify(conversations),
    'conversations-002.json': '[{"mapping":',
  });
  await expect(page.getByRole('listitem')).toHaveText(['2Imported', '1Skipped', '1Failed']);
  await look('data-imported');
});

test('cancelling an import', async ({ page, look }) => {
  const conversations = Array.from({ length: 30 }, (_, index) =>
    createClaudeConversation(`c${index}`, ['word '.repeat(2_000)]),
  );
  await page.goto('/settings/data');
  const resumeFileReads = await pauseFileReads(page, 2);
  await pickExport(page, { 'conversations.json': JSON.stringify(conversations) });
  await expect(page.getByText('43%')).toBeVisible();
  await look('data-importing');
  await getButton(page, 'Cancel').click();
  await resumeFileReads();
  await expect(page.getByText('Import cancelled')).toBeVisible();
  await look('data-import-cancelled');
});

test('the Delete all data dialog', async ({ page, companion, look }) => {
  await addServer(page, companion);
  await submitDeleteAllData(page, 'yes');
  await expect(page.getByRole('dialog').or(page.getByRole('alertdialog')).first()).toContainText(
    /past runs remain on:.*Home/,
  );
  await look('data-delete-all');
});
