import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    title: 'Phones',
    intro: 'Each phone has its own letter in the bill number, so numbers never clash.',
    thisPhone: 'This phone',
    signedOut: 'Signed out',
    lastSync: 'Last sync {{time}}',
    neverSynced: 'Not synced yet',
    signOut: 'Sign out',
    signOutPhone: 'Sign out phone {{letter}}',
    signOutTitle: 'Sign out phone {{letter}}?',
    signOutMessage:
      "The shop's data is removed from that phone when it next connects. Using it again needs a new sign-in code.",
    signedOutToast: 'Phone signed out',
  },
  mr: {
    title: 'दुकानाचे फोन',
    intro: 'बिल नंबरमध्ये प्रत्येक फोनचे वेगळे अक्षर असते, म्हणून नंबर कधीच एकसारखे येत नाहीत.',
    thisPhone: 'हा फोन',
    signedOut: 'लॉगआउट झाला',
    lastSync: 'शेवटचे सिंक {{time}}',
    neverSynced: 'अजून सिंक नाही',
    signOut: 'लॉगआउट करा',
    signOutPhone: 'फोन {{letter}} लॉगआउट करा',
    signOutTitle: 'फोन {{letter}} लॉगआउट करायचा?',
    signOutMessage:
      'तो फोन पुढच्या वेळी इंटरनेटला जोडला की त्यातली दुकानाची माहिती पुसली जाईल. पुन्हा वापरायला नवीन लॉगिन कोड लागेल.',
    signedOutToast: 'फोन लॉगआउट झाला',
  },
  hi: {
    title: 'दुकान के फ़ोन',
    intro: 'बिल नंबर में हर फ़ोन का अलग अक्षर होता है, इसलिए नंबर कभी नहीं टकराते।',
    thisPhone: 'यह फ़ोन',
    signedOut: 'लॉगआउट हुआ',
    lastSync: 'आखिरी सिंक {{time}}',
    neverSynced: 'अभी सिंक नहीं हुआ',
    signOut: 'लॉगआउट करें',
    signOutPhone: 'फ़ोन {{letter}} को लॉगआउट करें',
    signOutTitle: 'फ़ोन {{letter}} को लॉगआउट करें?',
    signOutMessage:
      'वह फ़ोन अगली बार इंटरनेट से जुड़ते ही उससे दुकान की जानकारी हट जाएगी। फिर से चलाने के लिए नया लॉगिन कोड लगेगा।',
    signedOutToast: 'फ़ोन लॉगआउट हो गया',
  },
});
