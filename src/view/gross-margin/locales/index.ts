import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    salesWithoutTax: 'Sales without GST',
    cost: 'Cost of goods',
    percent: 'Margin %',
    percentOfSales: '{{percent}}% of sales',
    uncostedProducts: {
      one: '1 product has a batch without a cost, so it is left out. Enter the cost on the batch.',
      other:
        '{{count}} products have a batch without a cost, so they are left out. Enter the cost on the batch.',
    },
  },
  mr: {
    salesWithoutTax: 'GST वगळून विक्री',
    cost: 'मालाची खरेदी किंमत',
    percent: 'नफा %',
    percentOfSales: 'विक्रीच्या {{percent}}%',
    uncostedProducts: {
      one: '1 मालाच्या बॅचचा खरेदी दर नाही, म्हणून तो धरलेला नाही. बॅचमध्ये खरेदी दर भरा.',
      other: '{{count}} मालांच्या बॅचचा खरेदी दर नाही, म्हणून ते धरलेले नाहीत. बॅचमध्ये खरेदी दर भरा.',
    },
  },
  hi: {
    salesWithoutTax: 'GST हटाकर बिक्री',
    cost: 'माल की लागत',
    percent: 'मुनाफ़ा %',
    percentOfSales: 'बिक्री का {{percent}}%',
    uncostedProducts: {
      one: '1 माल के बैच की लागत दर्ज नहीं, इसलिए वह शामिल नहीं। बैच में लागत भरें।',
      other: '{{count}} माल के बैच की लागत दर्ज नहीं, इसलिए वे शामिल नहीं। बैच में लागत भरें।',
    },
  },
});
