import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createTestShop } from '../../../../dev/factories';
import { renderApp } from '../../../../test/renderApp';

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function addLine(quantityText: string) {
  await pressButton(/Imidacloprid/);
  await fireEvent.changeText(
    screen.getByLabelText('Quantity of Imidacloprid 500 ml'),
    quantityText
  );
}

test('a GST bill made offline opens as KK-O-001 for ₹708, pending', async () => {
  await renderApp(await createTestShop());
  await pressButton('New bill');
  await addLine('6');
  await pressButton('Save bill');

  expect(await screen.findByRole('heading', { name: 'KK-O-001' })).toBeOnTheScreen();
  expect(screen.getByTestId('bill-summary')).toHaveTextContent(/₹708.*Paid.*Sync pending/);
});

test('a quantity above the stock is not saved', async () => {
  await renderApp({ ...(await createTestShop()), path: '/bills/new' });
  await addLine('11');
  await pressButton('Save bill');

  expect(await screen.findByText(/^Imidacloprid 500 ml: Not enough stock/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'New bill' })).toBeOnTheScreen();
});
