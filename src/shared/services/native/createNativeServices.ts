import AsyncStorage from '@react-native-async-storage/async-storage';
import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

import type { Services } from '../core';
import { appState } from './appState';
import { contacts } from './contacts';
import { createConnectivity } from './createConnectivity';
import { files, removeTemporaryDirectories } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeHtmlPreview } from './NativeHtmlPreview';
import { printer } from './printer';
import { sms } from './sms';

/** Returns the services that Expo Go also has. Each entry point supplies the other three. */
export function createNativeServices(
  serverUrl: string
): Omit<Services, 'crashReporter' | 'notifier' | 'share'> {
  removeTemporaryDirectories();
  return {
    keyValueStore: AsyncStorage,
    secureStore: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
    clock: { now: Date.now },
    connectivity: createConnectivity(),
    appState,
    server: { baseUrl: serverUrl, openSocket: (url) => new WebSocket(url) },
    deviceName: modelName ?? Platform.OS,
    deviceLanguageCode: getLocales()[0].languageCode,
    links,
    printer,
    sms,
    contacts,
    files,
    haptics,
    components: {
      DatePicker: NativeDatePicker,
      HtmlPreview: NativeHtmlPreview,
    },
  };
}
