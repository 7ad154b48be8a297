import type { Page } from '@playwright/test';

import {
  createChatGptConversation,
  createClaudeConversation,
  createZip,
} from '../__tests__/support/vendor-exports';
import { TEST_KEY } from '../dev/test-logins';
import { downloadBackup, pickBackup, pickExport, submitDeleteAllData } from './support/backup';
import {
  chooseChatMenuItem,
  chooseModel,
  enableParticipants,
  getThread,
  openNewChat,
  sendAndWait,
  sendMessage,
} from './support/chat';
import {
  createTextChat,
  getChatRow,
  getGroupHeadings,
  openSeededChatList,
} from './support/chat-list';
import { getButton, getDialog } from './support/controls';
import { readStoreText, writeStoreEntry } from './support/device-storage';
import { captureSharedFile } from './support/files';
import { createForecastJob } from './support/jobs';
import { addNote, chooseRowAction } from './support/notes';
import { addKey } from './support/providers';
import { createNoteRecord, serializeBackup } from './support/seed';
import { addServer } from './support/servers';
import { failStorage } from './support/storage-faults';
import { expect, test } from './support/test';

const seedGardenChat = (page: Page) =>
  openSeededChatList(page, [createTextChat('Garden', ['Question', 'Answer'])]);

const readDevice = async (page: Page) => ({
  records: await readStoreText(page, 'consort-records'),
  keychain: await readStoreText(page, 'consort-keychain'),
  files: await readStoreText(page, 'consort-files'),
});

test('acceptance 12: Delete all data removes chats, notes, jobs and keys', async ({
  page,
  companion,
}) => {
  const attachments = [{ file_name: 'lease.txt', extracted_content: 'Rent is due' }];
  await page.goto('/settings/data');
  await pickExport(page, {
    'conversations.json': JSON.stringify([createClaudeConversation('a', [{ attachments }])]),
  });
  await expect(page.getByText('1 chat imported')).toBeVisible();
  await addKey(page);
  await addServer(page, companion);
  await addNote(page, 'Seed order', 'Beans');
  await createForecastJob(page, 'Morning forecast');
  await openNewChat(page);
  await sendAndWait(page, 'A private question');
  const before = await readDevice(page);
  for (const text of ['A private question', 'Seed order', 'Morning forecast'])
    expect(before.records).toContain(text);
  for (const secret of [TEST_KEY, companion.token]) expect(before.keychain).toContain(secret);
  expect(before.files).not.toBe('');

  await submitDeleteAllData(page);
  await expect(page.getByText('No chats yet')).toBeVisible();
  await expect(getButton(page, 'Add a key')).toBeVisible();
  await page.getByRole('tab', { name: 'Notes' }).click();
  await expect(page.getByText('No notes yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await expect(page.getByText('No jobs yet')).toBeVisible();
  expect(await readDevice(page)).toEqual({ records: '', keychain: '', files: '' });
});

test('Delete all data does nothing until DELETE is typed', async ({ page }) => {
  await seedGardenChat(page);
  await submitDeleteAllData(page, 'delete it');
  await expect(page.getByText('Type DELETE, in capitals.')).toBeVisible();
  expect(await readStoreText(page, 'consort-records')).toContain('Garden');
});

test('the confirmation field stays in view in the space that a keyboard leaves', async ({
  page,
}) => {
  await submitDeleteAllData(page, 'delete it');
  await page.setViewportSize({ width: 320, height: 380 });
  await expect(page.getByLabel('Type DELETE to confirm')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Type DELETE, in capitals.')).toBeInViewport();
});

test('the key and the token appear in no record, log, export or backup', async ({
  page,
  provider,
  companion,
}) => {
  const logLines: string[] = [];
  page.on('console', (message) => logLines.push(message.text()));
  await addKey(page);
  await addServer(page, companion);
  await openNewChat(page);
  await enableParticipants(page, 'Weather', 'Trip Planner');
  provider.script(
    {
      calls: [
        { tool: 'get_forecast', args: { city: 'Lisbon' } },
        { tool: 'trip_planner', args: { message: 'Plan a day in Lisbon' } },
      ],
    },
    { text: 'Partial answer', error: `Quota exceeded for key ${TEST_KEY}` },
  );
  await sendAndWait(page, 'Plan my day');
  const markdown = await captureSharedFile(page, () =>
    chooseChatMenuItem(page, 'Export as Markdown'),
  );
  const backup = await downloadBackup(page);
  const { records, keychain } = await readDevice(page);

  for (const text of [records, backup.text]) expect(text).toContain('Quota exceeded for key');
  expect(markdown.text).toContain('Partial answer');
  for (const secret of [TEST_KEY, companion.token]) {
    expect(keychain).toContain(secret);
    for (const text of [records, logLines.join('\n'), markdown.text, backup.text])
      expect(text).not.toContain(secret);
  }
});

test('a backup brings back a chat after Delete all data, and names the key to enter again', async ({
  page,
  provider,
}) => {
  await addKey(page);
  await openNewChat(page);
  provider.script('Ferns do well.');
  await sendAndWait(page, 'What grows in shade?');
  const backup = await downloadBackup(page);
  expect(backup.name).toMatch(/^consort-backup-\d{4}-\d\d-\d\d\.jsonl$/);
  await submitDeleteAllData(page);

  await getButton(page, 'Import or restore chats').click();
  await pickBackup(page, backup.text);
  await expect(page.getByRole('alert')).toContainText(
    /Enter these keys and tokens again.*Anthropic/,
  );
  await page.goto('/chats');
  await getChatRow(page, 'What grows in shade?').click();
  await expect(getThread(page).getByText('Ferns do well.')).toBeVisible();
});

test('field case 8: each refused restore is explained and leaves data and keys untouched', async ({
  page,
}) => {
  await addKey(page);
  await addNote(page, 'Seed order', 'Beans');
  await page.goto('/settings/data');
  const backup = serializeBackup([
    createNoteRecord('Other', 'Text'),
    createNoteRecord('Last', 'Text'),
  ]);
  const invalidBackupsByMessage = {
    'cut short': backup.slice(0, backup.length / 2),
    'format 999': backup.replace('"version":1', '"version":999'),
    'line 3 (title) is invalid': backup.replace('"Last"', '7'),
  };

  for (const [expectedMessage, content] of Object.entries(invalidBackupsByMessage)) {
    await pickBackup(page, content);
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  }
  expect(await readStoreText(page, 'consort-keychain')).toContain(TEST_KEY);
  await page.goto('/notes');
  await expect(getButton(page, /^More for/)).toHaveAccessibleName('More for Seed order');
});

test('a chat imported from a zip can be continued with a chosen model', async ({
  page,
  provider,
}) => {
  await addKey(page);
  await page.goto('/settings/data');
  const conversation = createChatGptConversation('a', ['What grows in shade?', 'Ferns do well.'], {
    title: 'Garden',
  });
  await pickExport(page, { 'export.zip': createZip({ 'conversations.json': [conversation] }) });
  await expect(page.getByText('1 chat imported')).toBeVisible();
  await getButton(page, 'Show chats').click();
  await getChatRow(page, 'Garden').click();

  await chooseModel(page, /Haiku/);
  provider.script('Hostas too.');
  await sendMessage(page, 'Anything else?');
  await expect(getThread(page).getByText('Hostas too.')).toBeVisible();
  expect(provider.requests[0]?.messages.map(({ text }) => text)).toEqual([
    'What grows in shade?',
    'Ferns do well.',
    'Anything else?',
  ]);
});

test('field case 7: a failed read at launch shows a recovery screen, and Retry loads everything', async ({
  page,
  look,
}) => {
  await seedGardenChat(page);
  const expectedDevice = await readDevice(page);
  const repairStorage = await failStorage(page, 'get', 'UnknownError');
  await page.reload();
  await expect(page.getByText('Your data could not be read')).toBeVisible();
  await look('data-unreadable');

  await repairStorage();
  await getButton(page, 'Retry').click();
  await expect(getChatRow(page, 'Garden')).toBeVisible();
  expect(await readDevice(page)).toEqual(expectedDevice);
});

test('a full disk is shown until the change has been saved', async ({ page, look }) => {
  await seedGardenChat(page);
  const repairStorage = await failStorage(page, 'put', 'QuotaExceededError');
  await page.reload();
  await chooseRowAction(page, 'Garden', 'Pin');
  await expect(page.getByRole('alert')).toContainText('This device is out of space');
  await look('data-disk-full');

  await repairStorage();
  await expect(page.getByRole('alert')).toBeHidden();
  await page.reload();
  await expect(getGroupHeadings(page)).toHaveText(['Pinned']);
});

test('data in a newer format shows a request to update and is left untouched', async ({
  page,
  look,
}) => {
  await seedGardenChat(page);
  await writeStoreEntry(page, 'consort-records', 'format', '2');
  const expectedDevice = await readDevice(page);
  await page.reload();
  await expect(page.getByText('Update Consort to open your data')).toBeVisible();
  await look('data-newer-format');
  expect(await readDevice(page)).toEqual(expectedDevice);
});

test('a corrupt record is shown as a placeholder until a restore replaces it', async ({
  page,
  look,
}) => {
  const chat = createTextChat('Garden', ['Question', 'Answer']);
  await openSeededChatList(page, [chat]);
  await writeStoreEntry(
    page,
    'consort-records',
    '1/records/chats/0',
    `{"id":"${chat.value.id}",%%`,
  );
  await page.reload();
  await expect(getChatRow(page, 'Chat with a damaged title')).toContainText('Answer');
  await page.goto('/settings/data');
  await expect(page.getByRole('alert')).toContainText('1 saved item is damaged');
  await look('data-corrupt-record');

  await pickBackup(page, serializeBackup([chat]));
  await expect(page.getByText('Backup restored')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

for (const { collectionName, id, path, title } of [
  { collectionName: 'jobs', id: 'job', path: '/jobs', title: 'Unreadable job' },
  { collectionName: 'runs', id: 'run', path: '/jobs', title: 'Unreadable run of a job' },
  { collectionName: 'servers', id: 'home', path: '/settings/servers', title: 'Unreadable server' },
  {
    collectionName: 'providerKeys',
    id: 'openai',
    path: '/settings/keys',
    title: 'Unreadable OpenAI key',
  },
]) {
  test(`a corrupt record in ${collectionName} has a placeholder that can be deleted`, async ({
    page,
    look,
  }) => {
    await addKey(page);
    await writeStoreEntry(
      page,
      'consort-records',
      `1/records/${collectionName}/1`,
      `{"id":"${id}",%%`,
    );
    await page.goto(path);
    const deleteButton = getButton(page, `Delete “${title}”`);
    await expect(deleteButton).toBeVisible();
    await look(`data-corrupt-${collectionName}`);

    await deleteButton.click();
    await getButton(getDialog(page, `Delete “${title}”?`), 'Delete').click();
    await expect(page.getByText(title)).toHaveCount(0);
    await expect.poll(() => readStoreText(page, 'consort-records')).not.toContain('%%');
  });
}
