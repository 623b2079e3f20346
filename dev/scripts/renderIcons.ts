import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { CHROMIUM_PATH } from '../chromiumPath';

const SILHOUETTE_FILTER = 'brightness(0) invert(1)';

// An adaptive icon shows only the central 61% of its image on every launcher.
const IMAGES = [
  { name: 'icon', size: 1024, markScale: 0.76, background: '#34540B' },
  { name: 'adaptive-icon', size: 1024, markScale: 0.54 },
  { name: 'splash-icon', size: 1024, markScale: 0.9 },
  { name: 'notification-icon', size: 96, markScale: 1, filter: SILHOUETTE_FILTER },
];

async function renderIcons(): Promise<void> {
  const markSvg = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: CHROMIUM_PATH });
  for (const { name, size, markScale, background = 'none', filter = 'none' } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
        <div style="display:flex;width:${size * markScale}px;filter:${filter}">${markSvg}</div>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
