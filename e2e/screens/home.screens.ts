import { getCalendarDate } from '~/shared/lib';
import { messages } from '~/view/home/locales';

import { buildBill, buildCustomer, buildInitialPayment } from '../../dev/factories';
import { expect, type ScreenState } from '../support';

const LONG_NAME = 'श्री संत तुकाराम महाराज कृषी सेवा केंद्र आणि बी-बियाणे भांडार';

export const screens: ScreenState[] = [
  {
    name: 'first-use',
    async openState({ app, page, shops }) {
      await app.openSignedIn(await shops.createShop());
      await expect(page.getByText(app.getTranslator(messages)('noBills'))).toBeVisible();
    },
  },
  {
    name: 'filled',
    async openState({ app, page, shops }) {
      const { owner, shop, product, batch, customer } = await shops.createStockedShop();
      const sale = { shop, date: getCalendarDate(Date.now()) };
      const lines = [{ product, batch, quantityMilli: 2000, ratePaise: 125_000 }];
      const walkInBill = buildBill({ ...sale, lines, sequence: 2 });
      const partlyPaidBill = buildBill({ ...sale, lines, customer, sequence: 3 });
      await owner.saveRecords([
        buildBill({ ...sale, lines, customer }),
        walkInBill,
        buildInitialPayment(walkInBill),
        partlyPaidBill,
        buildInitialPayment(partlyPaidBill, { amountPaise: 100_000 }),
      ]);
      await app.openSignedIn(owner);
      await expect(page.getByText(partlyPaidBill.number)).toBeVisible();
    },
  },
  {
    name: 'offline-long-values-negative-stock',
    async openState({ app, page, device, shops }) {
      const { owner, shop, product, batch } = await shops.createStockedShop({ name: LONG_NAME });
      const customer = buildCustomer({ name: LONG_NAME });
      const lines = [{ product, batch, quantityMilli: 11_000, ratePaise: 90_909_090 }];
      const date = getCalendarDate(Date.now());
      await owner.saveRecords([
        customer,
        buildBill({ shop, customer, lines, date, billType: 'NON_GST' }),
      ]);
      await device.setState({ isOnline: false });
      await app.openSignedIn(owner);
      await expect(page.getByText(app.getTranslator(messages)('correctStock'))).toBeVisible();
    },
  },
];
