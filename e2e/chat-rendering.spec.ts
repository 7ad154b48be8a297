import type { Page } from '@playwright/test';

import { hold } from '../dev/stand-ins/provider';
import { getMessageInput, getThread, sendAndWait, sendMessage, startChat } from './support/chat';
import { expect, test } from './support/test';

/**
 * Returns a function that lists the labels of the controls rendered again since this call. React
 * DOM keeps an element's latest props on the element, and replaces that object on each render.
 */
async function trackRenderedControls(page: Page) {
  const tracker = await page.evaluateHandle(() => {
    const getProps = (element: Element) =>
      Object.entries(element).find(([key]) => key.startsWith('__reactProps'))?.[1];
    const controls = [...document.querySelectorAll('button, textarea')];
    const initialProps = controls.map(getProps);
    return () =>
      controls
        .filter((control, index) => getProps(control) !== initialProps[index])
        .map((control) => control.ariaLabel);
  });
  return () => tracker.evaluate((listLabels) => listLabels());
}

test.beforeEach(async ({ page, provider }) => {
  provider.script('Earlier reply.');
  await startChat(page);
  await sendAndWait(page, 'Earlier request');
});

test('a key press renders no control but the input', async ({ page }) => {
  await getMessageInput(page).pressSequentially('a');
  const listRenderedLabels = await trackRenderedControls(page);

  await page.keyboard.type('bc');

  expect(await listRenderedLabels()).toEqual(['Message']);
});

test('a streamed token renders no control', async ({ page, provider }) => {
  const pause = hold();
  provider.script({ text: ['Live', pause, ' token'], end: 'hang' });
  await sendMessage(page, 'Go on');
  await page.mouse.move(0, 0);
  await expect(getThread(page).getByText('Live', { exact: true })).toBeVisible();
  const listRenderedLabels = await trackRenderedControls(page);

  pause.release();
  await expect(getThread(page).getByText('Live token')).toBeVisible();

  expect(await listRenderedLabels()).toEqual([]);
});
