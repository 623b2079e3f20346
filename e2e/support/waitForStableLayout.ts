import type { Page } from '@playwright/test';

const SAMPLE_INTERVAL_MS = 150;
const MAX_SAMPLE_COUNT = 12;

/** Waits for fonts and transitions. Gives up without an error on a state that animates forever. */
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
    { intervalMs: SAMPLE_INTERVAL_MS, maxSampleCount: MAX_SAMPLE_COUNT }
  );
}
