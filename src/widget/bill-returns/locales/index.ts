import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    title: 'Goods returned',
    returnGoods: 'Return goods',
    creditNote: 'Credit note {{number}}',
    refunded: '{{amount}} given back',
    credited: 'Added to the account',
    overReturnTitle: 'More returned than was sold',
    overReturnMessage:
      'Two phones without internet recorded the same return. Extra: {{items}}. To put stock and dues right, cancel this bill and make it again with only what the customer kept.',
    overReturnSummary: 'Bill {{number}}: more was returned than sold.',
    openBill: 'Check the bill',
  },
  mr: {
    title: 'परत आलेला माल',
    returnGoods: 'माल परत घ्या',
    creditNote: 'क्रेडिट नोट {{number}}',
    refunded: '{{amount}} परत दिले',
    credited: 'खात्यात जमा',
    overReturnTitle: 'विक्रीपेक्षा जास्त माल परत नोंदला',
    overReturnMessage:
      'इंटरनेट नसताना दोन फोनवर तोच माल परत नोंदला गेला. जास्तीचा: {{items}}. साठा आणि बाकी बरोबर करण्यासाठी हे बिल रद्द करा आणि ग्राहकाने ठेवलेल्या मालाचे नवीन बिल करा.',
    overReturnSummary: 'बिल {{number}}: विक्रीपेक्षा जास्त माल परत नोंदला.',
    openBill: 'बिल तपासा',
  },
  hi: {
    title: 'वापस आया माल',
    returnGoods: 'माल वापस लें',
    creditNote: 'क्रेडिट नोट {{number}}',
    refunded: '{{amount}} लौटाए',
    credited: 'खाते में जमा',
    overReturnTitle: 'बिक्री से ज़्यादा वापसी दर्ज हुई',
    overReturnMessage:
      'बिना इंटरनेट दो फ़ोन पर वही वापसी दर्ज हुई। ज़्यादा: {{items}}। स्टॉक और बकाया ठीक करने के लिए यह बिल रद्द करें और ग्राहक के रखे माल का नया बिल बनाएँ।',
    overReturnSummary: 'बिल {{number}}: बिक्री से ज़्यादा वापसी दर्ज हुई।',
    openBill: 'बिल जाँचें',
  },
});
