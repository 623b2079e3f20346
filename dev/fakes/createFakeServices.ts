import { AxiosError, type AxiosAdapter } from 'axios';

import type { ServerConnection, Services } from '~/shared/services/core';

import { addStorageFaults } from './addStorageFaults';
import { createFakeFiles, type FileSources } from './createFakeFiles';
import { createFakeMessaging } from './createFakeMessaging';
import { createFakePrinter } from './createFakePrinter';
import type { FakeDevice } from './fakeDevice';
import { createFakeContacts, createFakeNotifier } from './fakePermissions';

/** The parts that differ between the browser and Jest. */
interface HostServices extends Pick<
  Services,
  'keyValueStore' | 'secureStore' | 'appState' | 'components' | 'deviceName'
> {
  server: Required<ServerConnection>;
  fileSources: FileSources;
}

function addOfflineFault(adapter: AxiosAdapter, device: FakeDevice): AxiosAdapter {
  return async (config) => {
    if (device.state.getState().isOnline) return adapter(config);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
}

export function createFakeServices(
  device: FakeDevice,
  { keyValueStore, server, fileSources, ...hostServices }: HostServices
): Services {
  const files = createFakeFiles(fileSources);
  return {
    ...hostServices,
    ...createFakeMessaging(device),
    keyValueStore: addStorageFaults(keyValueStore, device),
    server: { ...server, adapter: addOfflineFault(server.adapter, device) },
    clock: { now: () => Date.now() + device.state.getState().clockOffsetMs },
    connectivity: {
      isOnline: () => device.state.getState().isOnline,
      subscribe: (listener) =>
        device.state.subscribe(({ isOnline }, previousState) => {
          if (isOnline !== previousState.isOnline) listener(isOnline);
        }),
    },
    crashReporter: {
      captureException: (error) => device.recordCall({ kind: 'crashReport', text: String(error) }),
    },
    deviceLanguageCode: device.state.getState().languageCode,
    notifier: createFakeNotifier(device),
    contacts: createFakeContacts(device),
    files,
    printer: createFakePrinter(device, files),
    haptics: { playFeedback() {} },
  };
}
