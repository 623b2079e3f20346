import { readdirSync } from 'node:fs';
import path from 'node:path';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getCalendarDate } from '~/shared/lib';

import { generateShop } from '../dev/demo/generateShop';
import { createTestShop } from '../dev/factories';
import { renderApp } from './renderApp';

const ROUTE_DIRECTORY = path.join(__dirname, '../src/app/(shop)');
const SHOP_SIZE = {
  billCount: 40,
  paymentCount: 24,
  customerCount: 6,
  productCount: 6,
  dayCount: 20,
};

/** Returns the URL pattern of each route, such as `/bills/[billId]`. */
function listRoutePatterns(): string[] {
  return readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
    .map((fileName) => `/${fileName.replace('(tabs)/', '').replace(/\/?(index)?\.tsx$/, '')}`);
}

async function createGeneratedShop() {
  const testShop = await createTestShop({ isEmpty: true });
  const { store, shop, session } = testShop;
  const endDate = getCalendarDate(Date.now());
  const records = generateShop({ ...SHOP_SIZE, seed: 1, endDate, shop, authors: [session] });
  await store.applyPull(records, {});

  const findId = (type: string) => records.findLast((record) => record.type === type)?.id;
  const parameters: Record<string, string | undefined> = {
    billId: findId('bill'),
    batchId: findId('batch'),
    customerId: findId('customer'),
    productId: findId('product'),
    kind: 'day',
    date: endDate,
  };
  return { testShop, parameters };
}

// React Native throws on a string outside Text, which the browser preview renders.
test('every route of a shop renders without an error or a warning', async () => {
  const consoleError = jest.spyOn(console, 'error');
  const consoleWarn = jest.spyOn(console, 'warn');
  const { testShop, parameters } = await createGeneratedShop();
  const { device } = await renderApp(testShop);
  await screen.findByText("Today's sales");

  for (const pattern of listRoutePatterns()) {
    const url = pattern.replace(/\[(\w+)\]/g, (_, name: string) => String(parameters[name]));
    const query = pattern.includes('[billId]') ? `?date=${parameters.date}` : '';
    await act(() => router.navigate(url + query));
    await act(() => jest.advanceTimersByTimeAsync(500));

    expect({
      pattern,
      hasHeading: screen.queryAllByRole('heading').length > 0,
      isLoading: screen.queryAllByRole('progressbar', { name: /^Loading/ }).length > 0,
      crashReports: device.callLog.getState().calls.filter(({ kind }) => kind === 'crashReport'),
      consoleMessages: [...consoleError.mock.calls, ...consoleWarn.mock.calls].flat().map(String),
    }).toEqual({
      pattern,
      hasHeading: true,
      isLoading: false,
      crashReports: [],
      consoleMessages: [],
    });
    await act(() => router.dismissTo('/'));
  }
}, 300_000);
