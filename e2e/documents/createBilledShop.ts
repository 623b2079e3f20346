import {
  buildBill,
  buildBillCancellation,
  buildCustomer,
  buildInitialPayment,
  type BillOptions,
} from '../../dev/factories';
import type { DeviceDriver } from '../support/DeviceDriver';
import type { ShopFactory } from '../support/ShopFactory';

/**
 * Sets the device's date to 11 January 2027 and creates a shop with these bills:
 * 001 on the 9th (₹708, ₹200 paid), 002 on the 10th (walk-in, non-GST), and on the 11th 003
 * (cancelled) and 004 (unpaid, another customer).
 */
export async function createBilledShop(shops: ShopFactory, device: DeviceDriver) {
  const stockedShop = await shops.createStockedShop();
  const { owner, shop, product, batch, customer } = stockedShop;
  const otherCustomer = buildCustomer({ name: 'सुनीता जाधव', phone: null });
  const createBill = (options: Partial<BillOptions>) =>
    buildBill({ shop, lines: [{ product, batch }], ...options });
  const bill = createBill({
    customer,
    date: '2027-01-09',
    lines: [{ product, batch, quantityMilli: 6000 }],
  });
  const walkInBill = createBill({ sequence: 2, date: '2027-01-10', billType: 'NON_GST' });
  const cancelledBill = createBill({ customer, sequence: 3 });
  await owner.saveRecords([
    otherCustomer,
    bill,
    buildInitialPayment(bill, { amountPaise: 20_000 }),
    walkInBill,
    buildInitialPayment(walkInBill),
    cancelledBill,
    buildBillCancellation(cancelledBill),
    createBill({ customer: otherCustomer, sequence: 4 }),
  ]);
  await device.setTime('2027-01-11T18:00+05:30');
  return { ...stockedShop, bill, walkInBill };
}
