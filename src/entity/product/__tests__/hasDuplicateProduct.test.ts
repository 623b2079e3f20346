import { createTestShop } from '../../../../dev/factories';
import { hasDuplicateProduct } from '../core';

test.each([
  ['imidacloprid 500ML', null, true],
  ['Imidacloprid 500 ml', 'Godavari Crop Care', false],
  ['Imidacloprid 250 ml', null, false],
])('name %j with manufacturer %j returns %s', async (name, manufacturer, expected) => {
  const { store } = await createTestShop();

  expect(hasDuplicateProduct(store, { name, manufacturer })).toBe(expected);
});

test('a product is not its own duplicate', async () => {
  const { store, product } = await createTestShop();

  expect(hasDuplicateProduct(store, product, product.id)).toBe(false);
});
