import {
  createTextSchema,
  createOptionalSchema,
  phoneSchema,
  positiveQuantitySchema,
} from '../core';

describe('field schemas', () => {
  it.each([
    [' ', 'required'],
    ['two', 'invalidQuantity'],
    ['0', 'notPositive'],
  ])('positiveQuantitySchema refuses "%s" with %s', (text, message) => {
    expect(positiveQuantitySchema.safeParse(text).error?.issues).toMatchObject([{ message }]);
  });

  it('createOptionalSchema converts blank text to null', () => {
    expect(createOptionalSchema(phoneSchema).parse('  ')).toBeNull();
  });

  it('createOptionalSchema validates other text', () => {
    const result = createOptionalSchema(phoneSchema).safeParse('12345');
    expect(result.error?.issues).toMatchObject([{ message: 'invalidPhone' }]);
  });

  it('createTextSchema trims before it checks the length', () => {
    expect(createTextSchema(3).parse('  abc ')).toBe('abc');
  });
});
