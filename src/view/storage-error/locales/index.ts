import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    title: "Could not read the shop's records",
    message:
      'Nothing was erased. Free some space or restart the phone, then try again. Do not uninstall the app.',
  },
  mr: {
    title: 'दुकानाच्या नोंदी वाचता आल्या नाहीत',
    message: 'काहीही पुसलेले नाही. फोनमध्ये जागा मोकळी करा किंवा फोन पुन्हा चालू करा. ॲप काढून टाकू नका.',
  },
  hi: {
    title: 'दुकान का हिसाब पढ़ नहीं पाए',
    message: 'कुछ भी मिटा नहीं है। फ़ोन में जगह खाली करें या फ़ोन फिर से चालू करें। ऐप न हटाएँ।',
  },
});
