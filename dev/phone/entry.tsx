import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Alert } from 'react-native';

import { Root } from '~/Root';
import type { Services } from '~/shared/services';
import { createNativeServices } from '~/shared/services/native/createNativeServices';
import { shareSheet } from '~/shared/services/native/shareSheet';

import { API_PORT } from '../apiPort';
import { createCodeReportingAdapter } from '../fakes/createCodeReportingAdapter';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createFakeNotifier } from '../fakes/fakePermissions';

const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const serverUrl = `http://${developmentHost}:${API_PORT}`;
const nativeServices = createNativeServices(serverUrl);
const device = createFakeDevice();

device.callLog.subscribe(({ calls }) => {
  const call = calls.at(-1);
  if (call?.kind === 'signInCode') Alert.alert('SMS received (simulated)', call.text);
  if (call?.kind === 'mailCode') Alert.alert('Mail received (simulated)', call.text);
  if (call?.kind === 'notification') Alert.alert(call.title, call.text);
});

// Expo Go lacks react-native-share, and on Android expo-notifications does not load in it.
const services: Services = {
  ...nativeServices,
  server: { ...nativeServices.server, adapter: createCodeReportingAdapter(serverUrl, device) },
  share: shareSheet,
  notifier: createFakeNotifier(device),
  crashReporter: { captureException: (error) => console.warn(error) },
};

registerRootComponent(() => <Root services={services} />);
