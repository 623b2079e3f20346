import type { Page } from '@playwright/test';

import type { PushRequest } from '~/shared/api';

/** Answers 422 to each push that holds a customer, as a server with a stricter rule would. */
export async function rejectCustomerPushes(page: Page): Promise<void> {
  await page.route('**/sync/push', async (route) => {
    const { records } = route.request().postDataJSON() as PushRequest;
    const rejections = records.flatMap(({ type, id }, index) =>
      type === 'customer' ? [{ index, id, code: 'invalid_record' }] : []
    );
    if (rejections.length === 0) return route.fallback();
    return route.fulfill({
      status: 422,
      json: { code: 'records_rejected', message: '', rejections },
    });
  });
}
