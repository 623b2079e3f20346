import { formatAmountInWords } from '../model/formatAmountInWords';

describe('formatAmountInWords', () => {
  it.each([
    ['en', 1_25_000_29, 'One Lakh Twenty Five Thousand Rupees And Twenty Nine Paise'],
    ['en', 10_00_00_000_00, 'Ten Crore Rupees'],
    ['en', 5, 'Zero Rupees And Five Paise'],
    ['mr', 708_00, 'सातशे आठ रुपये'],
    ['mr', 1250_50, 'एक हजार दोनशे पन्नास रुपये आणि पन्नास पैसे'],
    ['hi', 708_00, 'सात सौ आठ रुपये'],
    ['hi', 1100_00, 'एक हज़ार एक सौ रुपये'],
    ['hi', 150_00, 'एक सौ पचास रुपये'],
  ] as const)('spells in %s the amount of %i paise', (language, paise, expected) => {
    expect(formatAmountInWords(paise, language).normalize()).toBe(expected.normalize());
  });
});
