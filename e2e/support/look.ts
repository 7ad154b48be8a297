import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { ROOT } from '../../scripts/expo';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const TABLET = { width: 1024, height: 768 };
const CONTROLS =
  'input, textarea, button, [role=button], [role=switch], [role=radio], [role=checkbox], [role=tab]';

/** Waits until no control has moved for a moment, so that no sheet is caught sliding. */
async function settle(page: Page) {
  await page.evaluate(async (selector) => {
    const places = () =>
      [...document.querySelectorAll(selector)]
        .map((control) => Math.round(control.getBoundingClientRect().top))
        .join();
    for (let tries = 0, before; tries < 20 && before !== places(); tries++) {
      before = places();
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 150));
    }
  }, CONTROLS);
}

function smallTargets(page: Page) {
  return page.locator(CONTROLS).evaluateAll((controls) =>
    controls.flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      const shown = width > 0 && !control.closest('[aria-hidden=true]');
      return shown && Math.min(width, height) < 43.5
        ? [`${control.ariaLabel ?? control.textContent}: ${width} by ${height}`]
        : [];
    }),
  );
}

async function seriousFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '')}`),
    );
}

/** Doubles the size of all text, as a phone's accessibility setting does. Returns an undo function. */
async function doubleTextSize(page: Page) {
  const restoreStyles = await page.evaluateHandle(() => {
    const texts = [
      ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] *, input, textarea'),
    ].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, cssText: element.style.cssText };
    });
    for (const { element, fontSize, lineHeight } of texts) {
      element.style.fontSize = `calc(${fontSize} * 2)`;
      element.style.lineHeight = `calc(${lineHeight} * 2)`;
    }
    return () => {
      for (const { element, cssText } of texts) element.style.cssText = cssText;
    };
  });
  return () => restoreStyles.evaluate((restore) => restore());
}

async function saveScreenshot(page: Page, fileName: string) {
  await settle(page);
  await page.screenshot({ path: join(ROOT, `.build/screenshots/${fileName}.png`) });
}

async function saveBothColorSchemes(page: Page, name: string, viewport: typeof PHONE) {
  await page.setViewportSize(viewport);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${viewport.width}-${colorScheme}`);
  }
}

/** Checks the present screen's accessibility and, when SCREENSHOTS is set, draws it. */
export async function lookAt(page: Page, name: string) {
  await settle(page);
  expect.soft(await seriousFaults(page), `${name}: axe`).toEqual([]);
  expect.soft(await smallTargets(page), `${name}: targets under 44 points`).toEqual([]);
  if (!process.env.SCREENSHOTS) return;
  await saveBothColorSchemes(page, name, PHONE);
  if (process.env.SCREENSHOTS !== 'all') return;

  const restoreTextSize = await doubleTextSize(page);
  await saveScreenshot(page, `${name}-${PHONE.width}-large-text`);
  await restoreTextSize();
  await saveBothColorSchemes(page, name, SMALL_PHONE);
  // The tablet layout remounts a tab's list, which resets its search query and banners.
  await saveBothColorSchemes(page, name, TABLET);
  await page.setViewportSize(PHONE);
  await settle(page);
}
