import type { Member, SyncRecord } from '~/shared/api';
import { getCalendarDate } from '~/shared/lib';

import type { ShopClient } from '../api/ShopClient';
import { DEMO_SHOP_DETAILS } from './demoNames';
import { generateShop } from './generateShop';

const DEMO_SHOP_SIZE = {
  billCount: 600,
  paymentCount: 560,
  customerCount: 60,
  productCount: 20,
  dayCount: 230,
};
const DEMO_SEED = 6;

/** Fills an empty shop with a season of demo data that ends today. */
export async function pushDemoRecords(owner: ShopClient): Promise<void> {
  const storedShop = await owner.pullShop();
  const shop = { ...storedShop, ...DEMO_SHOP_DETAILS };
  const { data: members } = await owner.http.get<Member[]>('/members');
  const staff = members.find((member) => member.role === 'staff');
  const now = Date.now();
  const records = generateShop({
    ...DEMO_SHOP_SIZE,
    seed: DEMO_SEED,
    endDate: getCalendarDate(now),
    shop,
    categories: await owner.pullRecords('category'),
    authors: staff ? [owner.session, { memberId: staff.id, deviceLetter: 'A' }] : [owner.session],
  });
  await owner.pushRecords(records.map((record) => clampUpdatedAt(record, now)));
  await owner.saveRecords([shop]);
}

/** Today's business hours may not have passed yet. */
function clampUpdatedAt(record: SyncRecord, now: number): SyncRecord {
  return { ...record, updatedAt: Math.min(record.updatedAt, now) };
}
