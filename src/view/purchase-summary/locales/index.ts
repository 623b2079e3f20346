import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    title: 'Customer purchases',
    groupBy: 'Group by',
    byCustomer: 'By customer',
    byCategory: 'By category',
    category: 'Category',
    total: 'Bought, after returns',
    search: 'Search name or village',
  },
  mr: {
    title: 'ग्राहकांची खरेदी',
    groupBy: 'कशानुसार',
    byCustomer: 'ग्राहकानुसार',
    byCategory: 'प्रकारानुसार',
    category: 'प्रकार',
    total: 'एकूण खरेदी, माल परत वजा करून',
    search: 'नाव किंवा गाव शोधा',
  },
  hi: {
    title: 'ग्राहकों की खरीद',
    groupBy: 'किसके अनुसार',
    byCustomer: 'ग्राहक अनुसार',
    byCategory: 'प्रकार अनुसार',
    category: 'प्रकार',
    total: 'कुल खरीद, वापसी घटाकर',
    search: 'नाम या गाँव खोजें',
  },
});
