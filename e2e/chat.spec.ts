import { hold } from '../dev/stand-ins/provider';
import { TEST_KEY } from '../dev/test-logins';
import {
  chooseChatMenuItem,
  chooseModel,
  getMessageInput,
  getSendButton,
  getStopButton,
  getThread,
  sendAndWait,
  sendMessage,
  startChat,
} from './support/chat';
import { getButton, getDialog } from './support/controls';
import { readStoreText } from './support/device-storage';
import { addEndpoint, keyField, saveButton } from './support/providers';
import { expect, test } from './support/test';

test.describe('with a key', () => {
  test.beforeEach(({ page }) => startChat(page));

  test('acceptance 4: a reply streams in and the chat appears in the list', async ({
    page,
    provider,
  }) => {
    const pause = hold();
    provider.script({ text: ['Hello', pause, ' there.'] });
    await chooseModel(page, 'Claude Haiku 4.5');

    await sendMessage(page, 'hi');
    await expect(getThread(page).getByText('Hello', { exact: true })).toBeVisible();
    pause.release();
    await expect(getThread(page).getByText('Hello there.')).toBeVisible();
    await getButton(page, 'Back').click();

    await expect(getButton(page, /^hi/)).toHaveText(/Hello there\..*Claude Haiku 4\.5/);
    expect(provider.requests).toMatchObject([
      { model: 'claude-haiku-4-5', messages: [{ text: 'hi' }] },
    ]);
  });

  test('acceptance 11: an offline send shows Retry and leaves nothing streaming', async ({
    page,
    context,
    provider,
  }) => {
    provider.script('Back online.');
    await context.setOffline(true);

    await sendMessage(page, 'hi');

    await expect(page.getByRole('alert')).toContainText('No connection – message not sent');
    await expect(getMessageInput(page)).toHaveValue('hi');
    expect(await readStoreText(page, 'consort-records')).not.toContain('streaming');
    await context.setOffline(false);
    await getButton(page, 'Retry').click();
    await expect(getThread(page).getByText('Back online.')).toBeVisible();
    expect(provider.requests).toHaveLength(1);
  });

  test("a refused request shows the provider's message and restores the draft", async ({
    page,
    provider,
  }) => {
    provider.script({ httpError: { status: 429, message: 'Slow down.' } }, 'Second try.');

    await sendMessage(page, 'hi');

    await expect(page.getByRole('alert')).toHaveText(/Anthropic: Too many requests.*Slow down\./);
    await expect(getMessageInput(page)).toHaveValue('hi');
    await getButton(page, 'Retry').click();
    await expect(getThread(page).getByText('Second try.')).toBeVisible();
    expect(provider.requests[1]?.messages).toHaveLength(1);
  });

  test('a send that fails after the user has left the chat shows a toast', async ({
    page,
    provider,
  }) => {
    const pause = hold();
    provider.script({ wait: pause, httpError: { status: 503 } });
    await sendMessage(page, 'hi');
    await getButton(page, 'Back').click();

    pause.release();

    await expect(page.getByText('Your message was not sent')).toBeVisible();
    await getButton(page, 'Open').click();
    await expect(getMessageInput(page)).toHaveValue('hi');
  });

  test('a rejected key leads to the form that replaces it', async ({ page, provider }) => {
    provider.script({ httpError: { status: 401, message: `Invalid API key ${TEST_KEY}` } });
    await sendMessage(page, 'hi');
    await expect(page.getByRole('alert')).toContainText('The provider rejected this key');
    await expect(page.getByRole('alert')).not.toContainText(TEST_KEY);

    await getButton(page, 'Replace key').click();

    await expect(keyField(page)).toBeVisible();
  });

  test("a model's refusal offers another model", async ({ page, provider }) => {
    provider.script({ refusal: 'I cannot help with that.' }, 'Here is how.');
    await sendAndWait(page, 'hi');
    await expect(getThread(page)).toContainText('The model declined to answer');

    await getButton(page, 'Try another model').click();
    await page.getByRole('radio', { name: 'Claude Haiku 4.5' }).click();

    await expect(getThread(page).getByText('Here is how.')).toBeVisible();
  });

  test('deleting the key disables a chat until a key is added', async ({ page, provider }) => {
    provider.script('Still readable.');
    await sendAndWait(page, 'hi');
    const chatUrl = page.url();
    await page.goto('/settings/keys');
    await getButton(page, /^Anthropic/).click();
    await getButton(page, 'Delete').click();
    await getButton(getDialog(page, 'Delete the Anthropic key?'), 'Delete').click();
    await expect(page.getByText('No keys yet')).toBeVisible();

    await page.goto(chatUrl);

    await expect(getThread(page).getByText('Still readable.')).toBeVisible();
    await expect(page.getByRole('alert')).toContainText('No key for Anthropic');
    await expect(getMessageInput(page)).not.toBeEditable();
    await expect(page.getByPlaceholder('Needs a model with a key')).toBeVisible();
    await expect(getButton(page, 'Regenerate')).toBeHidden();
    await getButton(page, 'Add a key').click();
    await keyField(page).fill(TEST_KEY);
    await saveButton(page).click();
    await expect(getMessageInput(page)).toBeEditable();
  });

  test('Stop works while the next message is being typed', async ({ page, provider }) => {
    provider.script({ text: 'Partial', end: 'hang' });
    await sendMessage(page, 'hi');
    await expect(getThread(page).getByText('Partial')).toBeVisible();
    await getMessageInput(page).fill('next question');

    await getStopButton(page).click();

    await expect(getThread(page)).toHaveText(/Partial.*Stopped/);
    await expect(getMessageInput(page)).toHaveValue('next question');
    await expect.poll(() => provider.openConnections).toBe(0);
  });

  test('two chats stream at once, and the list marks each until it ends', async ({
    page,
    provider,
  }) => {
    const [firstPause, secondPause] = [hold(), hold()];
    provider.script({ text: [firstPause, 'First done.'] }, { text: [secondPause, 'Second done.'] });
    await sendMessage(page, 'first');
    await expect.poll(() => provider.requests.length).toBe(1);
    await getButton(page, 'Back').click();
    await getButton(page, 'New chat').click();
    await sendMessage(page, 'second');
    await getButton(page, 'Back').click();
    await expect(page.getByText('Replying…')).toHaveCount(2);

    firstPause.release();

    await expect(getButton(page, /^first/)).toContainText('First done.');
    await expect(page.getByText('Replying…')).toHaveCount(1);
    secondPause.release();
    await expect(getButton(page, /^second/)).toContainText('Second done.');
  });

  test("a chat's instructions and effort reach the provider", async ({ page, provider }) => {
    await chooseChatMenuItem(page, 'Instructions and effort');
    await page.getByLabel('Instructions for this chat').fill('Answer in French.');
    await getButton(page, 'Reasoning effort').click();
    await page.getByRole('radio', { name: 'High' }).click();
    await getButton(page, 'Save').click();

    await sendAndWait(page, 'hi');

    expect(provider.requests[0]?.system).toContain('Answer in French.');
    expect(JSON.stringify(provider.requests[0]?.body)).toContain('"effort":"high"');
  });

  test('the menu renames a chat', async ({ page }) => {
    await sendAndWait(page, 'hi');

    await chooseChatMenuItem(page, 'Rename');
    await page.getByLabel('Title').fill('Greetings');
    await getButton(getDialog(page, 'Rename chat'), 'Save').click();

    await expect(getButton(page, /^Model:/)).toContainText('Greetings');
  });

  test('deleting a chat from the menu stops its reply', async ({ page, provider }) => {
    provider.script({ text: 'Partial', end: 'hang' });
    await sendMessage(page, 'hi');
    await expect(getThread(page).getByText('Partial')).toBeVisible();

    await chooseChatMenuItem(page, 'Delete');

    await expect(page.getByText('No chats yet')).toBeVisible();
    await expect.poll(() => provider.openConnections).toBe(0);
  });

  test('a search hit opens the chat at its message', async ({ page, provider }) => {
    const longReply = Array.from({ length: 60 }, (_, index) => `Paragraph ${index}.`).join('\n\n');
    provider.script(longReply, 'The password is marmalade.', longReply);
    for (const text of ['one', 'two', 'three']) await sendAndWait(page, text);
    await getButton(page, 'Back').click();

    await page.getByRole('searchbox').fill('marmalade');
    await getButton(page, 'marmalade').click();

    await expect(getThread(page).getByText('The password is marmalade.')).toBeInViewport();
  });
});

test.describe('on the chat completions wire format', () => {
  test.beforeEach(({ page }) => startChat(page, 'openrouter'));

  test('field case 1: a reply is the same wherever its network chunks end', async ({
    page,
    provider,
  }) => {
    const text = ['Grüße ', '世界 🌱', ' fin'];
    provider.script({ text, chunkBytes: Infinity }, { text, chunkBytes: 1 }, { text, crlf: true });

    for (const request of ['one write', 'byte by byte', 'CRLF']) await sendAndWait(page, request);

    await expect(getThread(page).getByText('Grüße 世界 🌱 fin', { exact: true })).toHaveCount(3);
    const storedLines = (await readStoreText(page, 'consort-records')).split('\n');
    const storedReplies = storedLines.filter((line) => line.includes('"role":"assistant"'));
    expect(storedReplies.map((line) => JSON.parse(line))).toMatchObject(
      Array(3).fill({ content: 'Grüße 世界 🌱 fin', status: 'done' }),
    );
  });

  const brokenStreams = [
    {
      name: 'an error event',
      reply: { error: 'capacity reached', end: 'hang' },
      expectedText: 'capacity reached',
    },
    {
      name: 'a missing finish event',
      reply: { end: 'close' },
      expectedText: 'The reply is incomplete.',
    },
  ] as const;
  for (const { name, reply, expectedText } of brokenStreams) {
    test(`field case 2: ${name} ends the reply and keeps its text`, async ({ page, provider }) => {
      provider.script({ text: 'First point:', ...reply });

      await sendAndWait(page, 'hi');

      await expect(getThread(page)).toContainText('First point:');
      await expect(getThread(page)).toContainText(expectedText);
      await expect(getButton(getThread(page), 'Retry')).toBeVisible();
      await expect(page.getByText('message not sent')).toBeHidden();
      expect(await readStoreText(page, 'consort-records')).toContain('"status":"error"');
      await getMessageInput(page).fill('again');
      await expect(getSendButton(page)).toBeEnabled();
    });
  }
});

test('moving a chat from a custom endpoint to a cloud provider asks first', async ({
  page,
  provider,
}) => {
  await addEndpoint(page, provider.baseUrlOf('custom'));
  await startChat(page);
  await sendAndWait(page, 'private question');
  const question = getDialog(page, 'Move this chat to Anthropic?');

  await chooseModel(page, 'Claude Haiku 4.5');
  await getButton(question, 'Cancel').click();
  await sendAndWait(page, 'still private');
  await chooseModel(page, 'Claude Haiku 4.5');
  await getButton(question, 'Move chat').click();
  await sendAndWait(page, 'now in the cloud');

  expect(provider.requests.map((request) => request.provider)).toEqual([
    'custom',
    'custom',
    'anthropic',
  ]);
});
