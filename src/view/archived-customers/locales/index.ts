import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    title: 'Archived customers',
    explanation: "Their bills are kept, and their dues still count in the shop's total.",
    restoreCustomer: 'Restore {{name}}',
    emptyTitle: 'No archived customers',
    emptyMessage: 'A deleted customer who has bills or dues is kept here.',
  },
  mr: {
    title: 'बाजूला ठेवलेले ग्राहक',
    explanation: 'त्यांची बिले जपून ठेवली आहेत, आणि त्यांची बाकी एकूण उधारीत धरली जाते.',
    restoreCustomer: '{{name}} यांना परत आणा',
    emptyTitle: 'बाजूला ठेवलेला ग्राहक नाही',
    emptyMessage: 'बिले किंवा बाकी असलेला ग्राहक हटवला की तो इथे ठेवला जातो.',
  },
  hi: {
    title: 'अलग रखे ग्राहक',
    explanation: 'इनके बिल सुरक्षित हैं, और इनका बकाया कुल उधार में गिना जाता है।',
    restoreCustomer: '{{name}} को वापस लाएँ',
    emptyTitle: 'कोई ग्राहक अलग नहीं रखा',
    emptyMessage: 'बिल या बकाया वाला ग्राहक हटाने पर यहाँ रखा जाता है।',
  },
});
