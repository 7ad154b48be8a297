import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { ROOT } from '../../scripts/expo';

const SIZES = { 320: 640, 390: 844, 1024: 768 };
const WIDTHS = { all: [320, 1024, 390], 1: [390] }[process.env.SCREENSHOTS ?? ''] ?? [];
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

/** Checks the present screen's accessibility and, when SCREENSHOTS is set, draws it. */
export async function lookAt(page: Page, name: string) {
  await settle(page);
  expect.soft(await seriousFaults(page), `${name}: axe`).toEqual([]);
  expect.soft(await smallTargets(page), `${name}: targets under 44 points`).toEqual([]);
  for (const width of WIDTHS) {
    await page.setViewportSize({ width, height: SIZES[width] });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await settle(page);
      await page.screenshot({
        path: join(ROOT, `.build/screenshots/${name}-${width}-${colorScheme}.png`),
      });
    }
  }
}
