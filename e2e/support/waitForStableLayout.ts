import type { Page } from '@playwright/test';

const SAMPLE_INTERVAL_MILLISECONDS = 150;
const MAX_SAMPLE_COUNT = 12;

/** Waits for fonts and transitions. Resolves without an error after `MAX_SAMPLE_COUNT` samples. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(
    async ({ intervalMs, maxSampleCount }) => {
      await document.fonts.ready;
      let previousMarkup = '';
      for (let index = 0; index < maxSampleCount; index++) {
        if (document.body.innerHTML === previousMarkup) return;
        previousMarkup = document.body.innerHTML;
        await new Promise((resolve) =>
          setTimeout(() => requestAnimationFrame(resolve), intervalMs)
        );
      }
    },
    { intervalMs: SAMPLE_INTERVAL_MILLISECONDS, maxSampleCount: MAX_SAMPLE_COUNT }
  );
}
