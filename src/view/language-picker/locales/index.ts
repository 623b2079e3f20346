import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    appName: 'Sugi',
    tagline: 'Bills, udhar and stock for your krushi kendra. Works without internet too.',
    title: 'Choose your language',
  },
  mr: {
    appName: 'सुगी',
    tagline: 'कृषी सेवा केंद्राची बिले, उधारी आणि साठा. इंटरनेट नसतानाही चालते.',
    title: 'तुमची भाषा निवडा',
  },
  hi: {
    appName: 'सुगी',
    tagline: 'कृषि सेवा केंद्र के बिल, उधार और स्टॉक। बिना इंटरनेट के भी चलता है।',
    title: 'अपनी भाषा चुनें',
  },
});
