import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    balance: 'Balance {{amount}}',
    advance: 'Advance {{amount}}',
    emptyTitle: 'No entries in these dates',
    emptyMessage: 'Choose other dates to see bills and payments.',
  },
  mr: {
    balance: 'बाकी {{amount}}',
    advance: 'आगाऊ {{amount}}',
    emptyTitle: 'या तारखांमध्ये नोंद नाही',
    emptyMessage: 'बिले आणि जमा पाहण्यासाठी दुसऱ्या तारखा निवडा.',
  },
  hi: {
    balance: 'बकाया {{amount}}',
    advance: 'एडवांस {{amount}}',
    emptyTitle: 'इन तारीखों में कोई एंट्री नहीं',
    emptyMessage: 'बिल और जमा देखने के लिए दूसरी तारीखें चुनें।',
  },
});
