import { createCustomerFormInput, customerSchema } from '../model/customerSchema';

const INPUT = createCustomerFormInput({ name: ' Ramesh ' }, 0, '27');

test('only the name is required', () => {
  expect(customerSchema.parse(INPUT)).toMatchObject({
    details: { name: 'Ramesh', phone: null, village: null, gstin: null, address: null },
    openingBalancePaise: 0,
  });
});

test.each([1250_50, -300_00])('an opening balance of %d survives the form', (paise) => {
  const input = createCustomerFormInput({ name: 'Ramesh' }, paise, '27');

  expect(customerSchema.parse(input).openingBalancePaise).toBe(paise);
});

test.each([
  [{ name: ' ' }, 'name', 'required'],
  [{ phone: '12345' }, 'phone', 'invalidPhone'],
  [{ openingAmount: '-5' }, 'openingAmount', 'invalidAmount'],
  [{ gstin: '27AAPFU0939F1ZV', stateCode: '29' }, 'gstin', 'gstinStateMismatch'],
])('refuses %j', (overrides, fieldName, message) => {
  const { error } = customerSchema.safeParse({ ...INPUT, ...overrides });

  expect(error?.issues).toMatchObject([{ path: [fieldName], message }]);
});
