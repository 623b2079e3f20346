import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '~/Root';

import { API_PORT } from '../apiPort';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createBrowserServices } from './createBrowserServices';
import { DevicePanel } from './DevicePanel';

const { testOptions } = window;
const device = createFakeDevice(testOptions?.deviceState);
const serverUrl = testOptions?.serverUrl ?? `http://${location.hostname}:${API_PORT}`;
const services = createBrowserServices(device, serverUrl);

window.testBridge = { device, services };
for (const eventName of ['online', 'offline']) {
  window.addEventListener(eventName, () => device.state.setState({ isOnline: navigator.onLine }));
}

registerRootComponent(() => (
  <>
    <Root services={services} />
    {!testOptions && <DevicePanel device={device} files={services.files} />}
  </>
));
