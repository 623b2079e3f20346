import { defineMessages } from '~/shared/i18n/core';

export const categoryMessages = defineMessages({
  en: {
    fertilizer: 'Fertilizer',
    pesticide: 'Pesticide',
    seed: 'Seed',
    fungicide: 'Fungicide',
    other: 'Other',
  },
  mr: {
    fertilizer: 'खत',
    pesticide: 'कीटकनाशक',
    seed: 'बियाणे',
    fungicide: 'बुरशीनाशक',
    other: 'इतर',
  },
  hi: {
    fertilizer: 'खाद',
    pesticide: 'कीटनाशक',
    seed: 'बीज',
    fungicide: 'फफूंदनाशक',
    other: 'अन्य',
  },
});
