import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    title: 'This page is not here',
    message: 'The link is old or wrong.',
    goHome: 'Go to Home',
  },
  mr: {
    title: 'हे पान सापडले नाही',
    message: 'लिंक जुनी किंवा चुकीची आहे.',
    goHome: 'मुख्य पानावर जा',
  },
  hi: {
    title: 'यह पेज नहीं मिला',
    message: 'लिंक पुरानी या गलत है।',
    goHome: 'होम पर जाएँ',
  },
});
