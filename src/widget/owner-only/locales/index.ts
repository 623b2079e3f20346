import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    title: 'Only the owner can do this',
    message: "Please ask the shop's owner.",
  },
  mr: {
    title: 'हे फक्त मालक करू शकतात',
    message: 'दुकानाच्या मालकांना सांगा.',
  },
  hi: {
    title: 'यह सिर्फ़ मालिक कर सकते हैं',
    message: 'दुकान के मालिक से कहें।',
  },
});
