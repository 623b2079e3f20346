import { messages as customerMessages } from '~/entity/customer/locales';
import { messages as ledgerMessages } from '~/entity/ledger/locales';
import { messages as archiveMessages } from '~/view/archived-customers/locales';
import { messages as contactMessages } from '~/view/contacts-import/locales';
import { messages as detailMessages } from '~/view/customer-detail/locales';
import { messages as listMessages } from '~/view/customers/locales';
import { messages as reminderMessages } from '~/view/reminders/locales';
import { messages as correctionMessages } from '~/widget/corrections/locales';
import { messages as payMessages } from '~/widget/quick-pay/locales';

import {
  buildBillCancellation,
  buildBillWithTotal,
  buildCustomer,
  buildOpeningBalance,
  buildPayment,
  buildShop,
} from '../../dev/factories';
import { expect, type ScreenContext, type ScreenState } from '../support';

/** Opens `getPath(customerId)` in a shop whose first customer owes ₹6,250. */
async function openShop(
  { app, device, shops }: ScreenContext,
  getPath: (customerId: string) => string
) {
  const stockedShop = await shops.createStockedShop();
  const { owner, shop, customer } = stockedShop;
  const customerId = customer.id;
  const cancelledBill = buildBillWithTotal(stockedShop, 900_00, { sequence: 213 });
  const otherCustomers = [
    [{ name: 'विठ्ठलराव ज्ञानोबा गायकवाड-देशमुख', village: 'तळेगाव ढमढेरे' }, 1_25_430_50],
    [{ name: 'सुनीता जाधव', village: 'कोरेगाव', phone: null }, 4300_00],
    [{ name: 'गणेश शिंदे', phone: '+919000000101' }, -500_00],
    [{ name: 'Anil More', phone: '+919000000013' }, 0],
    [{ name: 'बबन पवार', isArchived: true }, 800_00],
  ] as const;
  await owner.saveRecords([
    buildShop({ id: shop.id, upiId: 'kisankrushi@okbank' }),
    buildBillWithTotal(stockedShop, 3600_00, { date: '2026-10-29', sequence: 102 }),
    buildBillWithTotal(stockedShop, 2700_00, { date: '2026-12-02', sequence: 171 }),
    buildPayment({ customerId, amountPaise: 2000_00, date: '2026-12-20', mode: 'upi' }),
    cancelledBill,
    buildBillCancellation(cancelledBill),
    buildBillWithTotal(stockedShop, 2950_00, { sequence: 214 }),
    buildPayment({ customerId, amountPaise: 1000_00 }),
    ...otherCustomers.flatMap(([details, openingPaise]) => {
      const record = buildCustomer(details);
      return [record, buildOpeningBalance(record, openingPaise, '2026-06-01')];
    }),
  ]);
  await device.setTime('2027-01-11T12:00+05:30');
  await app.openSignedIn(owner, getPath(customerId));
}

function openCustomer(context: ScreenContext) {
  return openShop(context, (customerId) => `/customers/${customerId}`);
}

async function enterPayment(context: ScreenContext, amount: string) {
  const t = context.app.getTranslator(payMessages);
  await openCustomer(context);
  await context.page.getByRole('button', { name: t('title') }).click();
  await context.page.getByRole('textbox', { name: t('amount') }).fill(amount);
}

async function openPayment(context: ScreenContext) {
  await openCustomer(context);
  await context.page.getByTestId('timeline-row').first().click();
}

function expectText({ page }: ScreenContext, text: string) {
  return expect(page.getByText(text).last()).toBeVisible();
}

function clickButton({ page }: ScreenContext, name: string) {
  return page.getByRole('button', { name }).click();
}

export const screens: ScreenState[] = [
  {
    name: 'empty',
    async openState(context) {
      await context.app.openSignedIn(await context.shops.createShop(), '/customers');
      await expectText(context, context.app.getTranslator(listMessages)('emptyTitle'));
    },
  },
  {
    name: 'list',
    async openState(context) {
      await openShop(context, () => '/customers');
      await expectText(context, 'Ramesh Patil');
    },
  },
  {
    name: 'detail',
    async openState(context) {
      await openCustomer(context);
      await expectText(context, '+₹2,950');
    },
  },
  {
    name: 'quick-pay',
    async openState(context) {
      await enterPayment(context, '3000');
      await expectText(context, '₹3,250');
    },
  },
  {
    name: 'quick-pay-upi',
    async openState(context) {
      await enterPayment(context, '3000');
      await context.page.getByRole('radio', { name: 'UPI' }).click();
      await expectText(context, 'kisankrushi@okbank');
    },
  },
  {
    name: 'quick-pay-cash-limit',
    async openState(context) {
      const t = context.app.getTranslator(ledgerMessages);
      await enterPayment(context, '199000');
      await expectText(context, t('cashLimitTitle', { limit: '₹2,00,000' }));
    },
  },
  {
    name: 'quick-pay-saved',
    async openState(context) {
      const t = context.app.getTranslator(payMessages);
      await enterPayment(context, '3000');
      await clickButton(context, t('saveAmount', { amount: '₹3,000' }));
      await expectText(context, t('sendReceipt'));
    },
  },
  {
    name: 'picker',
    async openState(context) {
      await openShop(context, () => '/');
      await clickButton(context, context.app.getTranslator(payMessages)('title'));
      await expectText(context, 'सुनीता जाधव');
    },
  },
  {
    name: 'payment',
    async openState(context) {
      await openPayment(context);
      await expectText(context, context.app.getTranslator(detailMessages)('paidTowards'));
    },
  },
  {
    name: 'void-payment',
    async openState(context) {
      const t = context.app.getTranslator(correctionMessages);
      await openPayment(context);
      await clickButton(context, t('voidPayment'));
      await expectText(context, t('voidEffect'));
    },
  },
  {
    name: 'refund',
    async openState(context) {
      await openShop(context, () => '/customers');
      await clickButton(context, 'गणेश शिंदे');
      await clickButton(context, context.app.getTranslator(detailMessages)('refund'));
      await expectText(context, context.app.getTranslator(correctionMessages)('saveRefund'));
    },
  },
  {
    name: 'form',
    async openState(context) {
      await openShop(context, (customerId) => `/customers/${customerId}/edit`);
      await expectText(context, context.app.getTranslator(customerMessages)('saveCustomer'));
    },
  },
  {
    name: 'remind-all',
    async openState(context) {
      const t = context.app.getTranslator(reminderMessages);
      await openShop(context, () => '/customers/reminders');
      await clickButton(context, t('skip'));
      await expectText(context, t('next', { name: 'Ramesh Patil' }));
    },
  },
  {
    name: 'archived',
    async openState(context) {
      await openShop(context, () => '/customers/archived');
      await expectText(context, context.app.getTranslator(archiveMessages)('explanation'));
    },
  },
  {
    name: 'contacts',
    async openState(context) {
      await openShop(context, () => '/customers/contacts');
      await context.page.getByRole('checkbox', { name: 'विठ्ठल मोरे' }).click();
      await expectText(context, context.app.getTranslator(contactMessages)('add', { count: 1 }));
    },
  },
  {
    name: 'contacts-denied',
    async openState(context) {
      await context.device.setState({ contactsPermission: 'denied' });
      await context.app.openSignedIn(await context.shops.createShop(), '/customers/contacts');
      await expectText(context, context.app.getTranslator(contactMessages)('deniedTitle'));
    },
  },
];
