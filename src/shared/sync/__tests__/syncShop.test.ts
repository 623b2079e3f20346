import { AxiosError } from 'axios';

import { getOutstanding } from '~/entity/ledger/core';
import { addCalendarDays, createId } from '~/shared/lib';

import { buildCustomer, buildPayment } from '../../../../dev/factories';
import { createHttpResponse } from '../../../../dev/server/createHttpResponse';
import { MemoryBackend } from '../../../../dev/server/MemoryBackend';
import { SimulatedPhone } from '../../../../dev/simulation/SimulatedPhone';

async function createPhone(backend, memberName = 'owner') {
  const phone = new SimulatedPhone(memberName, backend);
  await phone.signIn();
  await phone.sync(backend.adapter);
  return phone;
}

function listOutboxKeys(phone) {
  return [...phone.disk.entries.keys()].filter((key) => key.includes('/outbox/'));
}

test('replicates a record to another phone', async () => {
  const backend = new MemoryBackend();
  const [first, second] = [await createPhone(backend), await createPhone(backend)];
  const [customer] = await first.store.save(() => [buildCustomer()]);

  await first.sync(backend.adapter);
  await second.sync(backend.adapter);

  expect(second.store.catalogue.customer.list()).toEqual([customer]);
});

test('removes the outbox key of a sent record', async () => {
  const backend = new MemoryBackend();
  const phone = await createPhone(backend);
  await phone.store.save(() => [buildCustomer()]);

  await phone.sync(backend.adapter);

  expect(listOutboxKeys(phone)).toEqual([]);
});

test('writes nothing when nothing changed', async () => {
  const backend = new MemoryBackend();
  const phone = await createPhone(backend);
  phone.disk.scheduleFault('crash', 0);

  await phone.sync(backend.adapter);

  expect(phone.disk.isCrashed).toBe(false);
});

test('marks a refused record as failed and sends the rest', async () => {
  const backend = new MemoryBackend();
  const phone = await createPhone(backend);
  const records = await phone.store.save(() => [
    buildPayment({ customerId: createId(), amountPaise: 100 }),
    buildCustomer(),
  ]);

  await phone.sync(backend.adapter);

  expect(records.map((record) => phone.store.outbox.getSyncState(record))).toEqual([
    'failed',
    'synced',
  ]);
});

test('gives the loser of a conflict the winning version', async () => {
  const backend = new MemoryBackend();
  const [loser, winner] = [await createPhone(backend), await createPhone(backend)];
  const customer = buildCustomer();
  loser.clockOffsetMilliseconds = -60_000;
  await loser.store.save(() => [{ ...customer, village: 'Pabal' }]);
  await winner.store.save(() => [{ ...customer, village: 'Nimone' }]);

  await winner.sync(backend.adapter);
  await loser.sync(backend.adapter);

  expect(loser.store.catalogue.customer.get(customer.id).village).toBe('Nimone');
});

test('resumes an interrupted first download after the last page that arrived', async () => {
  const backend = new MemoryBackend(2);
  const phone = new SimulatedPhone('owner', backend);
  await phone.signIn();
  const failAfterFirstPage = async (config) =>
    config.params.since === 0 ? backend.adapter(config) : createHttpResponse(config, 503, {});

  await expect(phone.sync(failAfterFirstPage)).rejects.toThrow('status=503');
  await phone.restart();

  expect(phone.store.state).toMatchObject({ cursor: 2, hasCompletedDownload: false });
});

test('uploads the records that a restored server lacks', async () => {
  const backend = new MemoryBackend();
  const phone = await createPhone(backend);
  const restoreBackup = await backend.createBackup();
  const [customer] = await phone.store.save(() => [buildCustomer()]);
  await phone.sync(backend.adapter);
  await restoreBackup();

  await phone.sync(backend.adapter);

  expect((await createPhone(backend)).store.catalogue.customer.list()).toEqual([customer]);
});

test('empties a long outbox over a 12 kbit/s uplink', async () => {
  const backend = new MemoryBackend();
  const phone = await createPhone(backend);
  await phone.store.save(() => Array.from({ length: 500 }, () => buildCustomer()));
  const sendSlowly = async (config) => {
    const uploadMilliseconds = (Buffer.byteLength(config.data ?? '') * 8) / 12;
    if (uploadMilliseconds > config.timeout) throw new AxiosError('Timeout', 'ETIMEDOUT', config);
    return backend.adapter(config);
  };

  await phone.sync(sendSlowly);

  expect(phone.store.outbox.unsentCount).toBe(0);
});

test('resumes an interrupted upload to a restored server', async () => {
  const backend = new MemoryBackend();
  const phone = await createPhone(backend);
  const restoreBackup = await backend.createBackup();
  const [customer] = await phone.store.save(() => [buildCustomer()]);
  for (let dayIndex = 0; dayIndex < 4; dayIndex += 1) {
    const date = addCalendarDays('2026-05-01', dayIndex);
    const fields = { customerId: customer.id, amountPaise: 100, date };
    await phone.store.save(() => Array.from({ length: 500 }, () => buildPayment(fields)));
  }
  await phone.sync(backend.adapter);
  await restoreBackup();

  // Each connection fails after half of the 2,000 payments.
  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex += 1) {
    let recordCount = 0;
    await phone.runWithFaults(() =>
      phone.sync(async (config) => {
        recordCount += config.data ? JSON.parse(config.data).records.length : 0;
        if (recordCount > 1000) throw new AxiosError('Connection lost', 'ERR_NETWORK', config);
        return backend.adapter(config);
      })
    );
    await phone.restart();
  }

  const { store } = await createPhone(backend);
  expect(getOutstanding(store, customer.id)).toBe(-2000 * 100);
});

test('marks no staff record as failed when a restored server has their customer in a later version', async () => {
  const backend = new MemoryBackend();
  const [owner, staff] = [await createPhone(backend), await createPhone(backend, 'staff')];
  const restoreBackup = await backend.createBackup();
  const [customer] = await staff.store.save(() => [buildCustomer()]);
  await staff.sync(backend.adapter);
  await owner.store.save(() => [{ ...customer, village: 'Pabal' }]);
  await restoreBackup();
  await owner.sync(backend.adapter);

  await staff.sync(backend.adapter);

  expect(staff.store.outbox.unsentCount).toBe(0);
});
