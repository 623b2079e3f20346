import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    billType: 'Bill type',
    allTypes: 'All types',
  },
  mr: {
    billType: 'बिलाचा प्रकार',
    allTypes: 'सर्व प्रकार',
  },
  hi: {
    billType: 'बिल का प्रकार',
    allTypes: 'सभी प्रकार',
  },
});
