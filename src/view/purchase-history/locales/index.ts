import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    title: 'Purchase history',
    groupBy: 'Group by',
    byBill: 'By bill',
    byProduct: 'By product',
    allDates: 'All dates',
    emptyTitle: 'No purchases',
    emptyMessage: 'What this customer buys will appear here.',
    emptyRangeMessage: 'Choose other dates above.',
  },
  mr: {
    title: 'खरेदीचा इतिहास',
    groupBy: 'कशानुसार',
    byBill: 'बिलानुसार',
    byProduct: 'मालानुसार',
    allDates: 'सर्व तारखा',
    emptyTitle: 'खरेदी नाही',
    emptyMessage: 'या ग्राहकाने घेतलेला माल इथे दिसेल.',
    emptyRangeMessage: 'वर दुसऱ्या तारखा निवडा.',
  },
  hi: {
    title: 'खरीद का इतिहास',
    groupBy: 'किसके अनुसार',
    byBill: 'बिल अनुसार',
    byProduct: 'माल अनुसार',
    allDates: 'सभी तारीखें',
    emptyTitle: 'कोई खरीद नहीं',
    emptyMessage: 'इस ग्राहक का लिया हुआ माल यहाँ दिखेगा।',
    emptyRangeMessage: 'ऊपर दूसरी तारीखें चुनें।',
  },
});
