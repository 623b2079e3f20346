import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { ServicesProvider } from '~/shared/services';
import { Screen, Text, UiProvider } from '~/shared/ui';

import { createFakeDevice } from '../dev/fakes/fakeDevice';
import { createTestServices } from './createTestServices';

function Layout() {
  return (
    <UiProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </UiProvider>
  );
}

/** Renders `element` in English as a stack screen above one that shows "Previous screen". */
export async function renderScreen(element: ReactElement) {
  const device = createFakeDevice();
  const services = createTestServices(device, {});
  await services.keyValueStore.setItem('language', 'en');
  await renderRouter(
    {
      _layout: { default: Layout, unstable_settings: { anchor: 'index' } },
      index: () => <Text>Previous screen</Text>,
      subject: () => <Screen title="Subject">{element}</Screen>,
    },
    {
      initialUrl: '/subject',
      wrapper: ({ children }) => (
        <ServicesProvider services={services}>{children}</ServicesProvider>
      ),
    }
  );
  return { device };
}
