import { createFileName } from '../core';

describe('createFileName', () => {
  it('keeps a bill number unchanged', () => {
    expect(createFileName('KK-O-001', 'pdf')).toBe('KK-O-001.pdf');
  });

  it('keeps Devanagari vowel signs', () => {
    expect(createFileName('रमेश पाटील', 'pdf')).toBe('रमेश_पाटील.pdf');
  });

  it('replaces path separators and reserved characters', () => {
    expect(createFileName('../A/B: "C"?', 'pdf')).toBe('A_B_C.pdf');
  });

  it('stays within 255 bytes', () => {
    expect(Buffer.byteLength(createFileName('क'.repeat(120), 'pdf'))).toBeLessThanOrEqual(255);
  });
});
