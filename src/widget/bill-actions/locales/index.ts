import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    sharePdf: 'Share PDF',
    sms: 'SMS',
    smsUnavailable: 'This phone cannot send SMS.',
    shareCreditNote: 'Share PDF of {{number}}',
    printCreditNote: 'Print {{number}}',
  },
  mr: {
    sharePdf: 'PDF पाठवा',
    sms: 'SMS',
    smsUnavailable: 'या फोनवरून SMS पाठवता येत नाही.',
    shareCreditNote: '{{number}} ची PDF पाठवा',
    printCreditNote: '{{number}} प्रिंट करा',
  },
  hi: {
    sharePdf: 'PDF भेजें',
    sms: 'SMS',
    smsUnavailable: 'इस फ़ोन से SMS नहीं भेजा जा सकता।',
    shareCreditNote: '{{number}} की PDF भेजें',
    printCreditNote: '{{number}} प्रिंट करें',
  },
});
