import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    offline: 'No internet. You can keep working.',
    offlinePending: {
      one: 'No internet. 1 record is safe on this phone.',
      other: 'No internet. {{count}} records are safe on this phone.',
    },
    pending: {
      one: '1 record is waiting to sync.',
      other: '{{count}} records are waiting to sync.',
    },
    failed: {
      one: '1 record could not sync. See why.',
      other: '{{count}} records could not sync. See why.',
    },
    storageFailure: 'Sync has stopped. This phone may be full.',
    wrongClock: "This phone's date or time is wrong. Please correct it.",
  },
  mr: {
    offline: 'इंटरनेट नाही. काम चालू ठेवा.',
    offlinePending: {
      one: 'इंटरनेट नाही. 1 नोंद फोनमध्ये सुरक्षित आहे.',
      other: 'इंटरनेट नाही. {{count}} नोंदी फोनमध्ये सुरक्षित आहेत.',
    },
    pending: { one: '1 नोंद सिंक व्हायची आहे.', other: '{{count}} नोंदी सिंक व्हायच्या आहेत.' },
    failed: {
      one: '1 नोंद सिंक झाली नाही. कारण पहा.',
      other: '{{count}} नोंदी सिंक झाल्या नाहीत. कारण पहा.',
    },
    storageFailure: 'सिंक थांबले आहे. फोनमध्ये जागा नसेल.',
    wrongClock: 'या फोनची तारीख किंवा वेळ चुकली आहे. ती दुरुस्त करा.',
  },
  hi: {
    offline: 'इंटरनेट नहीं है। काम जारी रखें।',
    offlinePending: {
      one: 'इंटरनेट नहीं है। 1 एंट्री फ़ोन में सुरक्षित है।',
      other: 'इंटरनेट नहीं है। {{count}} एंट्री फ़ोन में सुरक्षित हैं।',
    },
    pending: { one: '{{count}} एंट्री सिंक होना बाकी है।', other: '{{count}} एंट्री सिंक होना बाकी है।' },
    failed: { one: '1 एंट्री सिंक नहीं हुई। वजह देखें।', other: '{{count}} एंट्री सिंक नहीं हुईं। वजह देखें।' },
    storageFailure: 'सिंक रुक गया है। शायद फ़ोन में जगह नहीं है।',
    wrongClock: 'इस फ़ोन की तारीख या समय गलत है। उसे ठीक करें।',
  },
});
