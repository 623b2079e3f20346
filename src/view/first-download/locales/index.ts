import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    title: 'Getting your shop ready',
    message: 'Bills, customers and stock are coming to this phone. This happens only once.',
    pausedTitle: 'The download has paused',
    server: 'Check the internet. It will go on from where it stopped.',
    storage: 'This phone may be full. Free some space and try again.',
    signOut: 'Sign out',
  },
  mr: {
    title: 'तुमचे दुकान तयार होत आहे',
    message: 'बिले, ग्राहक आणि साठा या फोनवर येत आहे. हे एकदाच होते.',
    pausedTitle: 'डाउनलोड थांबले आहे',
    server: 'इंटरनेट तपासा. जिथे थांबले तिथून पुढे सुरू होईल.',
    storage: 'फोनमध्ये जागा नसेल. थोडी जागा मोकळी करून पुन्हा प्रयत्न करा.',
    signOut: 'लॉगआउट करा',
  },
  hi: {
    title: 'आपकी दुकान तैयार हो रही है',
    message: 'बिल, ग्राहक और स्टॉक इस फ़ोन पर आ रहे हैं। यह सिर्फ़ एक बार होता है।',
    pausedTitle: 'डाउनलोड रुक गया है',
    server: 'इंटरनेट जाँचें। जहाँ रुका था वहीं से आगे चलेगा।',
    storage: 'शायद फ़ोन में जगह नहीं है। थोड़ी जगह खाली करके फिर से कोशिश करें।',
    signOut: 'लॉगआउट करें',
  },
});
