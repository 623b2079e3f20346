import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    index: 'Home',
    bills: 'Bills',
    customers: 'Customers',
    products: 'Products',
    reports: 'Reports',
  },
  mr: {
    index: 'मुख्य',
    bills: 'बिले',
    customers: 'ग्राहक',
    products: 'माल',
    reports: 'अहवाल',
  },
  hi: {
    index: 'होम',
    bills: 'बिल',
    customers: 'ग्राहक',
    products: 'माल',
    reports: 'रिपोर्ट',
  },
});
