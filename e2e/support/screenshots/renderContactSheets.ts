import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { splitIntoBatches } from '~/shared/lib';
import { CHROMIUM_PATH } from '../../../dev/chromiumPath';

const COLUMN_COUNT = 4;
const IMAGES_PER_SHEET = 8;

function renderFigure(imagePath: string, scale: number): string {
  const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  return `<figure style="margin:0">
    <figcaption style="width:360px;height:36px">${path.basename(imagePath, '.png')}</figcaption>
    <img src="${source}" style="zoom:${1 / scale}">
  </figure>`;
}

/** Lays the images out in labelled grids, and returns the paths of the grids. */
export async function renderContactSheets(imagePaths: string[], sheetName: string, scale: number) {
  const browser = await chromium.launch({ executablePath: CHROMIUM_PATH });
  const page = await browser.newPage();
  const sheetPaths: string[] = [];
  for (const batch of splitIntoBatches(imagePaths, IMAGES_PER_SHEET)) {
    const figures = batch.map((imagePath) => renderFigure(imagePath, scale));
    const columnCount = Math.min(COLUMN_COUNT, figures.length);
    await page.setContent(`
      <main style="display:inline-grid;grid-template-columns:repeat(${columnCount},max-content);
        gap:12px;padding:12px;background:#8A8D91;font:600 14px sans-serif">${figures.join('')}</main>`);
    const sheetPath = `screenshots/sheets/${sheetName}-${sheetPaths.length + 1}.png`;
    await page.locator('main').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await browser.close();
  return sheetPaths;
}
