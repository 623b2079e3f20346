import { Asset } from 'expo-asset';

import type { Services } from '~/shared/services';
import { appState } from '~/shared/services/native/appState';

import { createCodeReportingAdapter } from '../fakes/createCodeReportingAdapter';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeDevice } from '../fakes/fakeDevice';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserHtmlPreview } from './BrowserHtmlPreview';
import { chooseFile } from './chooseFile';
import { createIndexedDbStore } from './createIndexedDbStore';

async function getAssetBytes(assetModule: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return new Uint8Array(await response.arrayBuffer());
}

export function createBrowserServices(device: FakeDevice, baseUrl: string): Services {
  return createFakeServices(device, {
    deviceName: 'Browser',
    keyValueStore: createIndexedDbStore('sugi-key-value'),
    secureStore: createIndexedDbStore('sugi-secure'),
    appState,
    server: {
      baseUrl,
      adapter: createCodeReportingAdapter(baseUrl, device),
      openSocket: (url) => new WebSocket(url),
    },
    fileSources: { fileStore: createIndexedDbStore('sugi-files'), getAssetBytes, chooseFile },
    components: {
      DatePicker: BrowserDatePicker,
      HtmlPreview: BrowserHtmlPreview,
    },
  });
}
