import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { palettes } from '../src/ui/theme/palette';
import { CHROMIUM_ARGS, findChromium } from './chromium';
import { ROOT } from './expo';

const { light, dark } = palettes;

/** `share` is how much of the picture the mark fills. Android masks all but the middle. */
const PICTURES = {
  icon: { ink: light.page, paper: light.text, share: 0.6 },
  'icon-dark': { ink: dark.text, paper: 'transparent', share: 0.6 },
  'icon-adaptive': { ink: light.page, paper: 'transparent', share: 0.42 },
  splash: { ink: light.text, paper: 'transparent', share: 0.6 },
};

async function drawIcons(): Promise<void> {
  const mark = readFileSync(join(ROOT, 'assets/mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGS });
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const [name, { ink, paper, share }] of Object.entries(PICTURES)) {
    await page.setContent(
      `<body style="margin:${50 * (1 - share)}vw;display:grid;color:${ink};background:${paper}">${mark}`,
    );
    await page.screenshot({
      path: join(ROOT, `assets/${name}.png`),
      omitBackground: paper === 'transparent',
    });
  }
  await browser.close();
}

void drawIcons();
