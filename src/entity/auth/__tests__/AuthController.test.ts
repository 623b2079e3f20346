import { AxiosError } from 'axios';

import { createId } from '~/shared/lib';

import { buildCustomer } from '../../../../dev/factories';
import { createMemoryKeyValueStore } from '../../../../dev/fakes/createMemoryKeyValueStore';
import { createHttpResponse } from '../../../../dev/server/createHttpResponse';
import { MemoryBackend } from '../../../../dev/server/MemoryBackend';
import { AuthController } from '../api/AuthController';
import { loadCredentials, saveCredentials } from '../api/credentials';

const failRequest = (config) => Promise.reject(new AxiosError('No route', 'ERR_NETWORK', config));
const settleTasks = () => jest.advanceTimersByTimeAsync(0);

/** Starts a staff session that has finished its first download. */
async function startSession() {
  const backend = new MemoryBackend();
  const entries = new Map();
  const device = { sendRequest: backend.adapter, sockets: [] };
  const subscribeAs = (name) => (listener) => {
    device[name] = listener;
    return () => undefined;
  };
  const services = {
    keyValueStore: createMemoryKeyValueStore(entries),
    secureStore: createMemoryKeyValueStore(),
    clock: Date,
    server: {
      baseUrl: backend.baseUrl,
      adapter: (config) => device.sendRequest(config),
      openSocket: () => device.sockets[device.sockets.push({ close: jest.fn() }) - 1],
    },
    connectivity: { isOnline: () => true, subscribe: subscribeAs('setOnline') },
    appState: { subscribeToForeground: subscribeAs('enterForeground') },
    crashReporter: { captureException: jest.fn() },
  };
  await saveCredentials(services, await backend.signIn('staff', createId()));
  const controller = new AuthController(services);
  await controller.restoreSession();
  await settleTasks();
  const { store, scheduler } = controller.state.getState().shop;
  const saveCustomer = async () => {
    await store.save(() => [buildCustomer()]);
    await settleTasks();
  };
  const countKeys = (part) => [...entries.keys()].filter((key) => key.includes(part)).length;
  return { backend, device, services, controller, store, scheduler, saveCustomer, countKeys };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('sync', () => {
  test('starts after a write', async () => {
    const { store, saveCustomer } = await startSession();

    await saveCustomer();

    expect(store.outbox.unsentCount).toBe(0);
  });

  test('waits while offline and starts on reconnect', async () => {
    const { device, store, saveCustomer } = await startSession();
    device.setOnline(false);
    await saveCustomer();
    expect(store.outbox.unsentCount).toBe(1);

    device.setOnline(true);
    await settleTasks();

    expect(store.outbox.unsentCount).toBe(0);
  });

  test.each([
    ['on foreground', (device) => device.enterForeground()],
    ['on a live message', (device) => device.sockets[0].onmessage()],
  ])('pulls %s', async (_name, trigger) => {
    const { device } = await startSession();
    device.sendRequest = jest.fn(device.sendRequest);

    trigger(device);
    await settleTasks();

    expect(device.sendRequest.mock.calls.map(([config]) => config.url)).toEqual(['/sync/pull']);
  });

  test('retries automatically after a failure', async () => {
    const { backend, device, store, saveCustomer } = await startSession();
    device.sendRequest = failRequest;
    await saveCustomer();

    device.sendRequest = backend.adapter;
    await jest.advanceTimersByTimeAsync(2000);

    expect(store.outbox.unsentCount).toBe(0);
  });

  test('backs off while the server stays unreachable', async () => {
    const { device, saveCustomer } = await startSession();
    device.sendRequest = jest.fn(failRequest);

    await saveCustomer();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.sendRequest.mock.calls.length).toBeLessThanOrEqual(6);
  });

  test('reports a series of failures once', async () => {
    const { device, services, saveCustomer } = await startSession();
    device.sendRequest = failRequest;

    await saveCustomer();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(services.crashReporter.captureException).toHaveBeenCalledTimes(1);
  });

  test('reports a clock that restarts before the last sync, without the server', async () => {
    const { device, services, scheduler } = await startSession();
    scheduler.stop();
    device.sendRequest = failRequest;
    const controller = new AuthController({ ...services, clock: { now: () => 0 } });

    await controller.restoreSession();

    const { status } = controller.state.getState().shop.scheduler;
    expect(status.getState().clockOffsetMilliseconds).toBe(-Date.now());
  });

  test('stores a renewed token', async () => {
    const { backend, device, services, scheduler } = await startSession();
    device.sendRequest = async (config) => {
      const page = JSON.parse((await backend.adapter(config)).data);
      return createHttpResponse(config, 200, { ...page, accessToken: 'renewed' });
    };

    await scheduler.syncNow();

    expect((await loadCredentials(services)).accessToken).toBe('renewed');
  });
});

describe('a removed member', () => {
  async function removeMemberWithUnsentRecord() {
    const session = await startSession();
    await session.backend.removeStaff();
    await session.saveCustomer();
    return session;
  }

  test('is signed out with the reason', async () => {
    const { controller } = await removeMemberWithUnsentRecord();

    expect(controller.state.getState()).toEqual({
      status: 'signedOut',
      reason: 'accessRevoked',
      unsentCount: 1,
    });
  });

  test('keeps the outbox and none of the downloaded data', async () => {
    const { countKeys } = await removeMemberWithUnsentRecord();

    expect({ outbox: countKeys('/outbox/'), data: countKeys('/data/') }).toEqual({
      outbox: 1,
      data: 0,
    });
  });

  test('cannot open the shop again when a full disk prevents its removal', async () => {
    const { backend, services, scheduler } = await startSession();
    await backend.removeStaff();
    services.keyValueStore.setItem = () => Promise.reject(new Error('Disk is full'));

    await scheduler.syncNow();
    await settleTasks();

    expect(await loadCredentials(services)).toBeNull();
  });
});

test('an unknown token signs out and keeps the downloaded data', async () => {
  const { device, controller, scheduler, countKeys } = await startSession();
  const dataKeyCount = countKeys('/data/');
  device.sendRequest = async (config) => createHttpResponse(config, 401, {});

  await scheduler.syncNow();
  await settleTasks();

  expect(controller.state.getState().reason).toBe('sessionExpired');
  expect(countKeys('/data/')).toBe(dataKeyCount);
});

test('unreadable storage gives an error state instead of a sign-out', async () => {
  const { services, controller } = await startSession();
  services.keyValueStore.getAllKeys = () => Promise.reject(new Error('Read failed'));

  await controller.restoreSession();

  expect(controller.state.getState().status).toBe('storageError');
});
