import { test as baseTest, expect } from '@playwright/test';

import type { Language } from '~/shared/i18n/core';

import { DevApi } from '../../dev/api/DevApi';
import { AppDriver } from './AppDriver';
import type { DeviceDriver } from './DeviceDriver';
import { API_URL } from './servers';
import { ShopFactory } from './ShopFactory';

interface TestFixtures {
  /** The language of `app`. Set it with `test.use`. */
  language: Language;
  app: AppDriver;
  device: DeviceDriver;
  /** Returns the app of another phone, with storage of its own. */
  createApp: () => Promise<AppDriver>;
}

interface WorkerFixtures {
  api: DevApi;
  shops: ShopFactory;
}

const api = new DevApi(API_URL);

function assertCleanConsole(app: AppDriver): void {
  expect(app.listConsoleProblems(), 'console errors and warnings').toEqual([]);
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  language: ['en', { option: true }],
  api: [api, { scope: 'worker' }],
  shops: [new ShopFactory(api), { scope: 'worker' }],

  async app({ page, language }, provide) {
    const app = await AppDriver.create(page, language);
    await provide(app);
    assertCleanConsole(app);
  },

  device: ({ app }, provide) => provide(app.device),

  async createApp({ browser, language }, provide) {
    const apps: AppDriver[] = [];
    await provide(async () => {
      const app = await AppDriver.create(await browser.newPage(), language);
      apps.push(app);
      return app;
    });
    for (const app of apps) await app.page.close();
    apps.forEach(assertCleanConsole);
  },
});
