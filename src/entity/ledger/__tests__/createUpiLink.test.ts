import { createUpiLink } from '../core';

const REQUEST = { upiId: 'kisan@okbank', payeeName: 'Kisan Krushi', amountPaise: 266_50 };

test('encodes the payee, the amount and the note', () => {
  expect(createUpiLink({ ...REQUEST, note: 'KK-O-001' })).toBe(
    'upi://pay?pa=kisan@okbank&pn=Kisan%20Krushi&am=266.50&cu=INR&tn=KK-O-001'
  );
});

test('omits an amount of 0', () => {
  expect(createUpiLink({ ...REQUEST, amountPaise: 0 })).not.toContain('am=');
});

test('a payee name cannot add a parameter', () => {
  const { searchParams } = new URL(createUpiLink({ ...REQUEST, payeeName: 'Patil & Sons&am=1' }));

  expect(searchParams.getAll('am')).toEqual(['266.50']);
});

test('truncates the note to 50 whole characters', () => {
  const { searchParams } = new URL(createUpiLink({ ...REQUEST, note: `a${'🌾'.repeat(60)}` }));

  expect(searchParams.get('tn')).toBe(`a${'🌾'.repeat(49)}`);
});
