import { getOutstanding } from '~/entity/ledger/core';
import { getBatchStock } from '~/entity/product/core';
import { createApiClient } from '~/shared/api';
import { createId } from '~/shared/lib';

import { SeededRandom } from '../dev/demo';
import { downloadShop } from '../dev/server/downloadShop';
import { HttpBackend } from '../dev/server/HttpBackend';
import { prepareShop, runUserAction } from '../dev/simulation/runUserAction';
import { SimulatedPhone } from '../dev/simulation/SimulatedPhone';
import { expect, test } from './support';

const ACTION_COUNT = 1000;

test('the server accepts every record that the app builds, and computes the same sums', async ({
  api,
}) => {
  const random = new SeededRandom(1);
  const backend = await HttpBackend.create(api);
  const phones = ['owner', 'owner', 'staff'].map((name) => new SimulatedPhone(name, backend));
  for (const phone of phones) {
    await phone.signIn();
    await phone.sync(backend.adapter);
    if (phone.store.isOwner) await prepareShop(phone.store, random);
    await phone.sync(backend.adapter);
  }

  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
    const phone = random.pickItem(phones);
    await runUserAction(phone.store, random);
    if (random.nextBoolean(0.05)) await phone.sync(backend.adapter);
  }
  for (const phone of [...phones, ...phones]) await phone.sync(backend.adapter);

  const { accessToken } = await backend.signIn('owner', createId());
  const server = await downloadShop(createApiClient(backend, () => accessToken));
  for (const { store } of phones) {
    expect(store.outbox.listUnsentRecords()).toEqual([]);
    for (const [id, paise] of server.outstandingPaiseByCustomerId) {
      expect(getOutstanding(store, id)).toBe(paise);
    }
    for (const [id, quantityMilli] of server.quantityMilliByBatchId) {
      expect(getBatchStock(store, id)).toBe(quantityMilli);
    }
  }
});
