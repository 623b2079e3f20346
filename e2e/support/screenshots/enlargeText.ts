import type { Page } from '@playwright/test';

const FONT_SCALE = 1.3;

/** Scales font sizes and line heights but no other length, as a phone's text size setting does. */
export async function enlargeText(page: Page): Promise<void> {
  await page.evaluate((fontScale) => {
    const measurements = [...document.querySelectorAll<HTMLElement>('[dir], span, input, textarea')]
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      })
      .filter(({ fontFamily }) => !/ionicons/i.test(fontFamily));

    for (const { element, fontSize, lineHeight } of measurements) {
      element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
      if (lineHeight !== 'normal')
        element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
    }
  }, FONT_SCALE);
}
