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
      one: '1 वस्तूच्या बॅचचा खरेदी दर नाही, म्हणून ती धरलेली नाही. बॅचमध्ये खरेदी दर भरा.',
      other: '{{count}} वस्तूंच्या बॅचचा खरेदी दर नाही, म्हणून त्या धरलेल्या नाहीत. बॅचमध्ये खरेदी दर भरा.',
    },
  },
  hi: {
    salesWithoutTax: 'GST हटाकर बिक्री',
    cost: 'माल की लागत',
    percent: 'मुनाफ़ा %',
    percentOfSales: 'बिक्री का {{percent}}%',
    uncostedProducts: {
      one: '1 माल के बैच की खरीद दर नहीं भरी, इसलिए वह शामिल नहीं। बैच में खरीद दर भरें।',
      other: '{{count}} माल के बैच की खरीद दर नहीं भरी, इसलिए वे शामिल नहीं। बैच में खरीद दर भरें।',
    },
  },
});
