import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    title: 'Export all bills',
    description:
      'Keep a copy of your bills in Drive, or send them to your accountant. Cancelled bills are included, with their stamp. No internet is needed to make them.',
    emptyTitle: 'No bills to export yet',
    emptyMessage: 'Once you have made bills, you can get them all as PDFs here.',
  },
  mr: {
    title: 'सर्व बिले डाउनलोड',
    description:
      'बिलांची प्रत Drive मध्ये ठेवा किंवा अकाउंटंटला पाठवा. रद्द केलेली बिलेही शिक्क्यासह येतात. PDF बनवायला इंटरनेट लागत नाही.',
    emptyTitle: 'डाउनलोड करायला अजून बिल नाही',
    emptyMessage: 'बिले केल्यावर ती सर्व इथे PDF मध्ये मिळतील.',
  },
  hi: {
    title: 'सभी बिल डाउनलोड',
    description:
      'बिलों की कॉपी Drive में रखें या अकाउंटेंट को भेजें। रद्द बिल भी मुहर के साथ आते हैं। PDF बनाने के लिए इंटरनेट नहीं चाहिए।',
    emptyTitle: 'डाउनलोड के लिए अभी कोई बिल नहीं',
    emptyMessage: 'बिल बनाने के बाद वे सब यहाँ PDF में मिलेंगे।',
  },
});
