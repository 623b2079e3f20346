import { screen } from '@testing-library/react-native';

import { createTestShop } from '../dev/factories';
import { renderApp } from './renderApp';

test('a first launch asks for the language', async () => {
  await renderApp({ language: null });

  expect(await screen.findByText('तुमची भाषा निवडा')).toBeOnTheScreen();
});

test('a stored session opens Home without a connection', async () => {
  await renderApp(await createTestShop());

  expect(await screen.findByText("Today's sales")).toBeOnTheScreen();
});
