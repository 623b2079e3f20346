import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    editTitle: 'Edit customer',
    remove: 'Delete customer',
    deleteTitle: 'Delete {{name}}?',
    deleteMessage: 'This customer has no bills or dues. This cannot be undone.',
    delete: 'Delete',
    deleted: 'Customer deleted',
    archiveTitle: 'Archive {{name}}?',
    archiveMessage:
      'A customer with bills or dues is archived, not erased. The bills and dues are kept, and you can restore the customer at any time.',
    archive: 'Archive',
    archived: 'Customer archived',
  },
  mr: {
    editTitle: 'ग्राहकाची माहिती बदला',
    remove: 'ग्राहक हटवा',
    deleteTitle: '{{name}} यांना हटवायचे?',
    deleteMessage: 'या ग्राहकाचे एकही बिल किंवा बाकी नाही. हटवल्यावर परत आणता येणार नाही.',
    delete: 'हटवा',
    deleted: 'ग्राहक हटवला',
    archiveTitle: '{{name}} यांना बाजूला ठेवायचे?',
    archiveMessage:
      'बिले किंवा बाकी असलेला ग्राहक हटवला जात नाही, बाजूला ठेवला जातो. बिले आणि बाकी तशीच राहते, आणि ग्राहक कधीही परत आणता येतो.',
    archive: 'बाजूला ठेवा',
    archived: 'ग्राहक बाजूला ठेवला',
  },
  hi: {
    editTitle: 'ग्राहक की जानकारी बदलें',
    remove: 'ग्राहक हटाएँ',
    deleteTitle: '{{name}} को हटाएँ?',
    deleteMessage: 'इस ग्राहक का कोई बिल या बकाया नहीं है। हटाने के बाद वापस नहीं आएगा।',
    delete: 'हटाएँ',
    deleted: 'ग्राहक हटाया गया',
    archiveTitle: '{{name}} को अलग रखें?',
    archiveMessage:
      'बिल या बकाया वाला ग्राहक मिटता नहीं, अलग रखा जाता है। बिल और बकाया बने रहते हैं, और ग्राहक को कभी भी वापस ला सकते हैं।',
    archive: 'अलग रखें',
    archived: 'ग्राहक अलग रखा गया',
  },
});
