import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    sharePdf: 'Share PDF',
    sms: 'SMS',
    noPhone: 'No mobile number, so no SMS can be sent.',
    smsUnavailable: 'This phone cannot send SMS.',
  },
  mr: {
    sharePdf: 'PDF पाठवा',
    sms: 'SMS',
    noPhone: 'मोबाईल नंबर नाही, म्हणून SMS पाठवता येत नाही.',
    smsUnavailable: 'या फोनवरून SMS पाठवता येत नाही.',
  },
  hi: {
    sharePdf: 'PDF भेजें',
    sms: 'SMS',
    noPhone: 'मोबाइल नंबर नहीं है, इसलिए SMS नहीं जा सकता।',
    smsUnavailable: 'इस फ़ोन से SMS नहीं भेजा जा सकता।',
  },
});
