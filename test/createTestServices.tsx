import { AxiosError } from 'axios';
import { Text, TextInput } from 'react-native';

import type { DatePickerProps, HtmlPreviewProps, Services } from '~/shared/services';

import { createFakeServices } from '../dev/fakes/createFakeServices';
import { createMemoryKeyValueStore } from '../dev/fakes/createMemoryKeyValueStore';
import type { FakeDevice } from '../dev/fakes/fakeDevice';

export type TestServiceOverrides = Partial<Pick<Services, 'keyValueStore'>> & {
  server?: Required<Services['server']>;
};

const UNREACHABLE_SERVER: Required<Services['server']> = {
  baseUrl: 'https://api.example.com',
  adapter: () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
  openSocket(url) {
    throw new Error(`No WebSocket server exists at ${url}`);
  },
};

/** While open, it is a text input with the test id `date-picker` that confirms on a change. */
function TestDatePicker({ isVisible, date, onConfirm }: DatePickerProps) {
  return isVisible ? (
    <TextInput testID="date-picker" value={date} onChangeText={onConfirm} />
  ) : null;
}

function TestHtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps) {
  return <Text accessibilityLabel={accessibilityLabel}>{html}</Text>;
}

export function createTestServices(device: FakeDevice, overrides: TestServiceOverrides): Services {
  return createFakeServices(device, {
    deviceName: 'Test phone',
    keyValueStore: overrides.keyValueStore ?? createMemoryKeyValueStore(),
    secureStore: createMemoryKeyValueStore(),
    appState: { subscribeToForeground: () => () => undefined },
    server: overrides.server ?? UNREACHABLE_SERVER,
    fileSources: {
      fileStore: createMemoryKeyValueStore(),
      getAssetBytes: async () => new Uint8Array(),
      chooseFile: async () => null,
    },
    components: {
      DatePicker: TestDatePicker,
      HtmlPreview: TestHtmlPreview,
    },
  });
}
