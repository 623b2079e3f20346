import { renderRouter } from 'expo-router/testing-library';

import { saveCredentials } from '~/entity/auth/core';
import type { Session } from '~/shared/api';
import type { Language } from '~/shared/i18n/core';
import { ServicesProvider } from '~/shared/services';

import type { DeviceState } from '../dev/fakes/deviceState';
import { createFakeDevice } from '../dev/fakes/fakeDevice';
import { createTestServices, type TestServiceOverrides } from './createTestServices';

interface RenderOptions extends TestServiceOverrides {
  path?: string;
  /** Null is a first launch. */
  language?: Language | null;
  /** Starts signed in. The result of `createTestShop` has this and `keyValueStore`. */
  session?: Session;
  deviceState?: Partial<DeviceState>;
}

/** Renders the real routes with fake services. Without a `server` the device is offline. */
export async function renderApp(options: RenderOptions = {}) {
  const { path = '/', language = 'en', session, deviceState } = options;
  const device = createFakeDevice({ isOnline: options.server !== undefined, ...deviceState });
  const services = createTestServices(device, options);
  if (language) await services.keyValueStore.setItem('language', language);
  if (session) await saveCredentials(services, { session, accessToken: 'test-token' });

  await renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  return { device, services };
}
