import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    sharePdf: 'Share PDF',
    sms: 'SMS',
    smsUnavailable: 'This phone cannot send SMS.',
  },
  mr: {
    sharePdf: 'PDF पाठवा',
    sms: 'SMS',
    smsUnavailable: 'या फोनवरून SMS पाठवता येत नाही.',
  },
  hi: {
    sharePdf: 'PDF भेजें',
    sms: 'SMS',
    smsUnavailable: 'इस फ़ोन से SMS नहीं भेजा जा सकता।',
  },
});
