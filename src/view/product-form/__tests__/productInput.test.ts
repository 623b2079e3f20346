import { createBlankInput, replaceSuggestions } from '../model/productInput';

test('choosing a category fills in its suggestions', () => {
  expect(replaceSuggestions(createBlankInput(false), null, 'seed')).toEqual({
    hsn: '1209',
    gstRate: 0,
    unit: 'packet',
  });
});

test('changing the category keeps an edited value', () => {
  const input = { hsn: '3102', gstRate: 5, unit: 'bag' } as const;

  expect(replaceSuggestions(input, 'fertilizer', 'pesticide')).toEqual({
    hsn: '3102',
    gstRate: 18,
    unit: 'bottle',
  });
});
