import { expect, type Page, type Response } from '@playwright/test';

const RETRY_TIMEOUT_MILLISECONDS = 60_000;

async function navigateOnce(page: Page, path: string): Promise<void> {
  const failedBundleUrls: string[] = [];
  function handleResponse(response: Response): void {
    if (response.url().includes('.bundle?') && response.status() >= 400) {
      failedBundleUrls.push(response.url());
    }
  }
  page.on('response', handleResponse);
  await page.goto(path).finally(() => page.off('response', handleResponse));

  if (failedBundleUrls[0]) {
    const response = await page.request.get(failedBundleUrls[0]);
    const cause = response.ok() ? 'a transient error' : (await response.text()).slice(0, 1500);
    throw new Error(`Metro cannot bundle the app: ${cause}`);
  }
}

/** Navigates to `path`. Retries while Metro cannot bundle, as happens during a file change. */
export async function loadApp(page: Page, path: string): Promise<void> {
  await expect(() => navigateOnce(page, path)).toPass({
    timeout: RETRY_TIMEOUT_MILLISECONDS,
    intervals: [500, 3000],
  });
}
