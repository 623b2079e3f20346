import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    lowStockTitle: { one: 'Stock is running low', other: '{{count}} products are running low' },
    lowStockItem: '{{name}}: {{quantity}} left',
    nearExpiryTitle: { one: 'A batch expires soon', other: '{{count}} batches expire soon' },
    nearExpiryItem: '{{name}}: {{quantity}}, expiry {{date}}',
    moreItems: 'and {{count}} more',
    permissionOff:
      'Notifications are off, so this phone will not tell you when stock runs low or nears expiry.',
    turnOn: 'Turn on notifications',
  },
  mr: {
    lowStockTitle: { one: 'साठा कमी झाला', other: '{{count}} वस्तूंचा साठा कमी झाला' },
    lowStockItem: '{{name}}: {{quantity}} शिल्लक',
    nearExpiryTitle: { one: 'एका बॅचची मुदत संपत आली', other: '{{count}} बॅचची मुदत संपत आली' },
    nearExpiryItem: '{{name}}: {{quantity}}, मुदत {{date}}',
    moreItems: 'आणखी {{count}}',
    permissionOff: 'सूचना बंद आहेत. साठा कमी झाल्यावर किंवा मुदत संपत आल्यावर हा फोन कळवणार नाही.',
    turnOn: 'सूचना चालू करा',
  },
  hi: {
    lowStockTitle: { one: 'स्टॉक कम हो गया', other: '{{count}} माल का स्टॉक कम हो गया' },
    lowStockItem: '{{name}}: बचा स्टॉक {{quantity}}',
    nearExpiryTitle: { one: 'एक बैच की एक्सपायरी पास है', other: '{{count}} बैच की एक्सपायरी पास है' },
    nearExpiryItem: '{{name}}: {{quantity}}, एक्सपायरी {{date}}',
    moreItems: 'और {{count}}',
    permissionOff: 'सूचनाएँ बंद हैं। स्टॉक कम होने या एक्सपायरी पास आने पर यह फ़ोन नहीं बताएगा।',
    turnOn: 'सूचनाएँ चालू करें',
  },
});
