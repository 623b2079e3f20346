import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    withinDays: 'Next {{count}} days',
    expired: 'Expired',
    summary: 'Expired, or expiring by {{date}}',
    caption: { one: '1 batch, at cost', other: '{{count}} batches, at cost' },
    manufacturer: 'Company',
    stock: 'Stock',
    emptyTitle: 'Nothing is expiring',
    emptyMessage: 'No stock expires by {{date}}.',
  },
  mr: {
    withinDays: 'पुढील {{count}} दिवस',
    expired: 'मुदत संपली',
    summary: 'मुदत संपलेला किंवा {{date}} पर्यंत संपणारा माल',
    caption: { one: '1 बॅच, खरेदी दराने', other: '{{count}} बॅच, खरेदी दराने' },
    manufacturer: 'कंपनी',
    stock: 'साठा',
    emptyTitle: 'मुदत संपत आलेला माल नाही',
    emptyMessage: '{{date}} पर्यंत कोणत्याही साठ्याची मुदत संपत नाही.',
  },
  hi: {
    withinDays: 'अगले {{count}} दिन',
    expired: 'एक्सपायर',
    summary: 'एक्सपायर या {{date}} तक एक्सपायर होने वाला माल',
    caption: { one: '1 बैच, खरीद दर पर', other: '{{count}} बैच, खरीद दर पर' },
    manufacturer: 'कंपनी',
    stock: 'स्टॉक',
    emptyTitle: 'कुछ भी एक्सपायर नहीं हो रहा',
    emptyMessage: '{{date}} तक कोई स्टॉक एक्सपायर नहीं होता।',
  },
});
