import { defineMessages } from '~/shared/i18n/core';

export const stockStatusMessages = defineMessages({
  en: {
    lowStock: 'Low stock',
    nearExpiry: 'Near expiry',
    expired: 'Expired',
    negativeStock: 'Minus stock',
    archived: 'Archived',
  },
  mr: {
    lowStock: 'कमी साठा',
    nearExpiry: 'मुदत संपत आली',
    expired: 'मुदत संपली',
    negativeStock: 'मायनस साठा',
    archived: 'बंद केलेला',
  },
  hi: {
    lowStock: 'कम स्टॉक',
    nearExpiry: 'एक्सपायरी पास',
    expired: 'एक्सपायर',
    negativeStock: 'माइनस स्टॉक',
    archived: 'बंद किया हुआ',
  },
});
