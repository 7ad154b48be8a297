import type { Locator, Page } from '@playwright/test';

import { hold } from '../dev/stand-ins/provider';
import {
  enableParticipants,
  getMessageInput,
  getThread,
  openNewChat,
  sendMessage,
  waitForTurnEnd,
} from './support/chat';
import { getButton } from './support/controls';
import { addKey } from './support/providers';
import { createReply, createRequest } from './support/sample-transcripts';
import { createChatRecord, openSeededChat, seedRecords } from './support/seed';
import { addServer } from './support/servers';
import { expect, test } from './support/test';

const VIEWPORT_WITH_KEYBOARD = { width: 390, height: 540 };

const generateParagraphs = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => `Paragraph ${first + index}\n\n`).join('');

const getParagraph = (page: Page, number: number) =>
  getThread(page).getByText(`Paragraph ${number}`, { exact: true });

/** Returns the top edge of `locator` once it has not moved for 10 frames. */
const getStableTop = (locator: Locator) =>
  locator.evaluate(async (element) => {
    let top = NaN;
    for (let stableFrameCount = 0; stableFrameCount < 10;) {
      await new Promise(requestAnimationFrame);
      const nextTop = Math.round(element.getBoundingClientRect().top);
      stableFrameCount = nextTop === top ? stableFrameCount + 1 : 0;
      top = nextTop;
    }
    return top;
  });

/** Scrolls the thread with the wheel until `target` is near its top, and returns its top edge. */
async function scrollBackTo(page: Page, target: Locator) {
  await page.mouse.move(8, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(target).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await page.mouse.wheel(0, (await getStableTop(target)) - 120);
  await expect(target).toBeInViewport();
  return getStableTop(target);
}

test.beforeEach(({ page }) => addKey(page));

test.describe('with a reply of 200 paragraphs that pauses after 100', () => {
  let midpoint: ReturnType<typeof hold>;

  test.beforeEach(async ({ page, provider }) => {
    midpoint = hold();
    provider.script({ text: [generateParagraphs(1, 100), midpoint, generateParagraphs(101, 200)] });
    await openNewChat(page);
    await sendMessage(page, 'Count to 200');
    await expect(getParagraph(page, 100)).toBeInViewport();
  });

  test('field case 17: the paragraph being read stays in place until after the reply ends', async ({
    page,
  }) => {
    const expectedTop = await scrollBackTo(page, getParagraph(page, 12));
    midpoint.release();
    await waitForTurnEnd(page);
    expect(await getStableTop(getParagraph(page, 12))).toBe(expectedTop);
  });

  test('field case 17: the paragraph being read stays in place when the viewport shrinks', async ({
    page,
  }) => {
    const expectedTop = await scrollBackTo(page, getParagraph(page, 12));
    await page.setViewportSize(VIEWPORT_WITH_KEYBOARD);
    expect(await getStableTop(getParagraph(page, 12))).toBe(expectedTop);
  });

  test('field case 17: tapping Latest resumes following', async ({ page }) => {
    await scrollBackTo(page, getParagraph(page, 12));
    await getButton(page, 'Latest').click();
    midpoint.release();
    await expect(getParagraph(page, 200)).toBeInViewport();
    await expect(getButton(page, 'Latest')).toBeHidden();
  });

  test('field case 17: scrolling to the end resumes following', async ({ page }) => {
    await scrollBackTo(page, getParagraph(page, 12));
    await expect(getButton(page, 'Latest')).toBeVisible();
    await page.mouse.wheel(0, 100_000);
    await expect(getButton(page, 'Latest')).toBeHidden();
    await getStableTop(getParagraph(page, 100));
    midpoint.release();
    await expect(getParagraph(page, 200)).toBeInViewport();
  });
});

test('field case 17: a paragraph in a sub-thread stays in place while the card above it grows', async ({
  page,
  provider,
  companion,
}) => {
  const scrolledBack = hold();
  const addAgent = (name: string, firstText: string, laterText: string) =>
    companion.addAgent({
      id: name.toLowerCase(),
      name,
      async handler({ say }) {
        say(firstText);
        await scrolledBack.released;
        say(laterText);
        return {};
      },
    });
  addAgent('Upper', 'A short start.\n\n', 'More from the upper agent.\n\n'.repeat(30));
  addAgent('Lower', generateParagraphs(1, 100), generateParagraphs(101, 200));
  provider.script(
    { calls: ['upper', 'lower'].map((tool) => ({ tool, args: { message: 'Go' } })) },
    'Both are done.',
  );
  await addServer(page, companion);
  await openNewChat(page);
  await enableParticipants(page, 'Upper', 'Lower');
  await sendMessage(page, 'Ask both');
  await expect(getParagraph(page, 100)).toBeInViewport();

  const expectedTop = await scrollBackTo(page, getParagraph(page, 12));
  await page.clock.install();
  scrolledBack.release();
  await waitForTurnEnd(page);
  // Passes the delay after which finished steps would fold.
  await page.clock.runFor(2000);
  expect(await getStableTop(getParagraph(page, 12))).toBe(expectedTop);
});

test.describe('with a chat of 5,000 messages', () => {
  const TABLE_AND_CODE = '\n\n| a | b |\n|---|---|\n| 1 | 2 |\n\n```js\nconst a = 1;\n```';
  const LONG_BODY = `\n\n${'word '.repeat(99)}end`.repeat(400);

  const getMessage = (page: Page, number: number) =>
    getThread(page).getByText(`Message ${number}`, { exact: true });

  function createNumberedMessage(number: number) {
    const create = number % 2 === 0 ? createReply : createRequest;
    const body = number === 4900 ? LONG_BODY : number % 10 === 0 ? TABLE_AND_CODE : '';
    return create(`Message ${number}${body}`, { id: `m${number}` });
  }

  /** Returns the storage keys of the message pages that the app reads after its next launch. */
  async function recordPageReads(page: Page) {
    const keys: string[] = [];
    await page.exposeFunction(
      'recordRead',
      (key: string) => /\/messages\/.+\/\d+$/.test(key) && keys.push(key),
    );
    await page.addInitScript(`{
      const { get } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.get = function (key) {
        recordRead(key);
        return get.call(this, key);
      };
    }`);
    return keys;
  }

  test.beforeEach(async ({ page }) => {
    const messages = Array.from({ length: 5000 }, (_, index) => createNumberedMessage(index + 1));
    await seedRecords(page, [createChatRecord('long', messages)]);
  });

  test('field case 18: launch reads no messages, and each page is read on demand', async ({
    page,
  }) => {
    const pageReads = await recordPageReads(page);
    await page.goto('/chats');
    await expect(getButton(page, /^long/)).toBeVisible();
    expect(pageReads).toHaveLength(0);

    await getButton(page, /^long/).click();
    await expect(getMessage(page, 5000)).toBeInViewport();
    await getMessageInput(page).pressSequentially('Hello');
    expect(pageReads).toHaveLength(1);

    await scrollBackTo(page, getMessage(page, 4955));
    expect(pageReads.length).toBeLessThanOrEqual(4);
  });

  test('field case 18: a message of 200,000 characters renders only near the viewport', async ({
    page,
  }) => {
    await page.goto('/chats/long?message=m4900');
    await expect(getMessage(page, 4900)).toBeInViewport();
    expect((await getThread(page).textContent())?.length).toBeLessThan(40_000);
  });

  test('field case 18: the thread scrolls to its first message', async ({ page }) => {
    await page.goto('/chats/long?message=m45');
    await expect(getMessage(page, 45)).toBeInViewport();
    await scrollBackTo(page, getMessage(page, 1));
    await expect(getButton(page, 'Earlier messages')).toHaveCount(0);
  });
});

test('field case 18: a new token changes only the live paragraph', async ({ page, provider }) => {
  const [firstToken, secondToken] = [hold(), hold()];
  provider.script({ text: ['Finished paragraph.\n\nLive', firstToken, ' token', secondToken] });
  await openSeededChat(page, [createRequest('Earlier request'), createReply('Earlier **reply**')]);
  await sendMessage(page, 'Go on');
  await expect(getThread(page).getByText('Live', { exact: true })).toBeVisible();

  const changedTexts = await getThread(page).evaluateHandle((thread) => {
    const texts: (string | null)[] = [];
    new MutationObserver((mutations) =>
      texts.push(...mutations.map(({ target }) => target.textContent)),
    ).observe(thread, { subtree: true, childList: true, characterData: true });
    return texts;
  });
  firstToken.release();
  await expect.poll(() => changedTexts.jsonValue()).toEqual(['Live token']);
});

for (const [reducedMotion, expectedCount] of [
  ['no-preference', 3],
  ['reduce', 0],
] as const) {
  test(`the waiting indicator runs ${expectedCount} animations with reduced motion set to ${reducedMotion}`, async ({
    page,
    provider,
  }) => {
    provider.script({ text: 'Never sent', wait: hold() });
    await page.emulateMedia({ reducedMotion });
    await openNewChat(page);
    await sendMessage(page, 'Hello');
    const indicator = page.getByRole('progressbar', { name: 'Waiting for the reply' });
    await getStableTop(indicator);
    expect(
      await indicator.evaluate((element) => element.getAnimations({ subtree: true }).length),
    ).toBe(expectedCount);
  });
}
