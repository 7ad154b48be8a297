import type { Locator, Page } from '@playwright/test';

import { hold } from '../dev/stand-ins/provider';
import { getThread, openNewChat, sendAndWait, sendMessage, waitForTurnEnd } from './support/chat';
import { getButton, getDialog } from './support/controls';
import { addKey } from './support/providers';
import {
  createReply,
  createRequest,
  PNG_BASE64,
  SAMPLE_TRANSCRIPTS,
} from './support/sample-transcripts';
import { openSeededChat } from './support/seed';
import { expect, test } from './support/test';

const openReply = (page: Page, content: string) => openSeededChat(page, [createReply(content)]);

const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

const getLeftEdge = async (locator: Locator) => (await locator.boundingBox())?.x ?? NaN;

test('field case 11: bold works next to CJK punctuation, and Copy gives the source', async ({
  page,
  provider,
}) => {
  const source =
    '请在**周五（含）**之前提交。\n\n**締切：**金曜日です。\n\n**배송비(별도)**는 제외';
  provider.script(source);
  await addKey(page);
  await openNewChat(page);
  await sendAndWait(page, 'When is it due?');

  for (const boldText of ['周五（含）', '締切：', '배송비(별도)']) {
    await expect(page.getByText(boldText, { exact: true })).toHaveCSS('font-weight', '600');
  }
  await expect(getThread(page)).toContainText(source.replace(/[*\n]/g, ''));
  await getButton(page, 'Copy reply').click();
  await expect.poll(() => readClipboard(page)).toBe(source);
});

test('field case 12: prices stay text during and after streaming', async ({ page, provider }) => {
  const afterPrices = hold();
  provider.script({
    text: [
      'Tea is $4, cake is **$6.50**, lunch $12-$18 or R$ 70,00.',
      afterPrices,
      ' Area: $a^2$, or \\(2x\\).',
    ],
  });
  await addKey(page);
  await openNewChat(page);
  await sendMessage(page, 'What does it cost?');
  const expectedPrices = 'Tea is $4, cake is $6.50, lunch $12-$18 or R$ 70,00.';
  await expect(getThread(page)).toContainText(expectedPrices);

  afterPrices.release();
  await waitForTurnEnd(page);
  await expect(page.getByRole('math')).toHaveCount(2);
  await expect(getThread(page)).toContainText(expectedPrices);
});

test('all four math delimiters are typeset', async ({ page }) => {
  await openReply(page, 'Inline $a^1$ and \\(a^2\\).\n\n$$a^3$$\n\n\\[a^4\\]');
  for (const tex of ['a^1', 'a^2', 'a^3', 'a^4']) {
    await expect(page.getByRole('math', { name: tex }).locator('path')).toHaveCount(2);
  }
});

test('the math library loads with the first formula', async ({ page, provider }) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  provider.script('It costs $4 or $5.', 'The area is $a^2$.');
  await addKey(page);
  await openNewChat(page);
  await sendAndWait(page, 'Price?');
  expect(requestedUrls.join()).not.toContain('/typeset-');

  await sendMessage(page, 'Area?');
  await expect(page.getByRole('math')).toBeVisible();
  expect(requestedUrls.join()).toContain('/typeset-');
});

test('invalid TeX is shown as its source', async ({ page }) => {
  await openReply(page, 'Valid $x$ and invalid $\\frac{a$.');
  await expect(page.getByRole('math')).toHaveCount(1);
  await expect(getThread(page)).toContainText('\\frac{a');
});

test('a numbered list nests inside a bullet', async ({ page }) => {
  await openReply(page, '- Pack\n  1. Tent\n  2. Stove');
  await expect(page.getByRole('listitem').getByRole('listitem')).toHaveText(['1.Tent', '2.Stove']);
});

test('a task list states which tasks are done', async ({ page }) => {
  await openReply(page, '- [x] Book\n- [ ] Pay');
  const checkboxes = page.getByRole('listitem').getByRole('img');
  await expect(checkboxes.first()).toHaveAccessibleName('Done');
  await expect(checkboxes.last()).toHaveAccessibleName('Not done');
});

test('a table with one long column wraps to fit the screen', async ({ page }) => {
  await openSeededChat(page, SAMPLE_TRANSCRIPTS.tables);
  await expect(page.getByRole('columnheader', { name: 'Fare' })).toBeInViewport({ ratio: 0.9 });
});

test('a wide table scrolls horizontally without moving the thread', async ({ page }) => {
  await openSeededChat(page, SAMPLE_TRANSCRIPTS.tables);
  const lastHeader = page.getByRole('columnheader', { name: 'Best time' });
  await page.getByRole('cell', { name: 'Pena' }).hover();
  await expect(lastHeader).not.toBeInViewport();

  await page.mouse.wheel(1000, 0);
  await expect(lastHeader).toBeInViewport();
  await expect(page.getByText('And the palaces:')).toBeInViewport({ ratio: 1 });
});

test('code is highlighted', async ({ page }) => {
  await openReply(page, '```js\nreturn 1;\n```');
  await expect(page.getByText('return', { exact: true })).toHaveCSS('color', 'rgb(40, 103, 178)');
});

test('Copy code copies every line of a block exactly', async ({ page }) => {
  const code = Array.from({ length: 60 }, (_, index) => `\tprint(${index})  `).join('\n');
  await openReply(page, `\`\`\`python\n${code}\n\`\`\``);
  await getButton(page, 'Copy code').click();
  await expect.poll(() => readClipboard(page)).toBe(code);
});

test('reply text is selectable', async ({ page }) => {
  await openReply(page, 'Select **these** words');
  await getThread(page).getByText('these', { exact: true }).dblclick();
  expect(await page.evaluate(() => getSelection()?.toString())).toBe('these');
});

test('each paragraph takes the direction of its own script', async ({ page }) => {
  await openReply(page, 'مرحبا بالعالم\n\nHello world');
  await expect(page.getByText('مرحبا بالعالم', { exact: true })).toHaveCSS('direction', 'rtl');
  await expect(page.getByText('Hello world', { exact: true })).toHaveCSS('direction', 'ltr');
});

test('a right-to-left list has its numbers on the right', async ({ page }) => {
  await openReply(page, '1. שלום');
  const item = page.getByRole('listitem');
  expect(await getLeftEdge(item.getByText('1.'))).toBeGreaterThan(
    await getLeftEdge(item.getByText('שלום')),
  );
});

test('only http, https and mailto URLs become links', async ({ page }) => {
  await openReply(
    page,
    '[a](http://example.com) [b](https://example.com) [c](mailto:team@example.com) [d](javascript:alert(1)) [e](consort://pair) [f](tel:5550100)',
  );
  await expect(getThread(page).getByRole('link')).toHaveText(['a', 'b', 'c']);
});

test('a link whose label is its URL opens on one tap', async ({ page, appUrl }) => {
  const url = `${appUrl}/guide`;
  await openReply(page, `See ${url}`);
  await getThread(page).getByRole('link').click();
  await expect(page).toHaveURL(url);
});

test('a link whose label hides its URL shows the URL before it opens', async ({ page, appUrl }) => {
  const url = `${appUrl}/guide?note=private`;
  await openReply(page, `[https://example.com](${url})`);
  await getThread(page).getByRole('link').click();
  await expect(getDialog(page, '127.0.0.1')).toContainText(url);

  await getButton(page, 'Open link').click();
  await expect(page).toHaveURL(url);
});

test.describe('a remote image', () => {
  /** Opens a reply with an image on the test's own server, which answers with `statuses` in turn. */
  async function openImageReply(page: Page, appUrl: string, statuses: number[]) {
    const imageUrl = `${appUrl}/chart.png`;
    const imageServer = { requestCount: 0 };
    await page.route(imageUrl, (route) => {
      const status = statuses[imageServer.requestCount++] ?? 200;
      return route.fulfill({
        status,
        body: status === 200 ? Buffer.from(PNG_BASE64, 'base64') : '',
      });
    });
    await openReply(page, `![Sales chart](${imageUrl})`);
    return imageServer;
  }

  test('loads only after a tap on the placeholder that names its host', async ({
    page,
    appUrl,
  }) => {
    const imageServer = await openImageReply(page, appUrl, [200]);
    await expect(page.getByText('Tap to load from 127.0.0.1')).toBeVisible();
    expect(imageServer.requestCount).toBe(0);

    await getButton(page, 'Load image').click();
    await expect(page.getByRole('img', { name: 'Sales chart' })).toHaveJSProperty(
      'naturalWidth',
      1024,
    );
  });

  test('can be retried after a failure', async ({ page, appUrl }) => {
    await openImageReply(page, appUrl, [503, 200]);
    await getButton(page, 'Load image').click();
    await page.getByText('Could not load from 127.0.0.1').click();
    await expect(page.getByRole('img', { name: 'Sales chart' })).toHaveJSProperty(
      'naturalWidth',
      1024,
    );
  });
});

test('a rendering error stays inside its message', async ({ page }) => {
  const outOfRangeTime = 1e20;
  await openSeededChat(page, [
    createRequest('Before the error'),
    createReply('Own text', { createdAt: outOfRangeTime }),
    createRequest('After the error'),
  ]);
  for (const text of [
    'This part could not be formatted',
    'Before the error',
    'Own text',
    'After the error',
  ]) {
    await expect(getThread(page).getByText(text)).toBeVisible();
  }
});

test('a long request is collapsed until Show more is tapped', async ({ page }) => {
  await openSeededChat(page, [createRequest(`${'A pasted log line.\n'.repeat(100)}Last line.`)]);
  await expect(getThread(page)).toContainText('A pasted log line.');
  await expect(getThread(page)).not.toContainText('Last line.');
  await getButton(page, 'Show more').click();
  await expect(getThread(page)).toContainText('Last line.');
});
