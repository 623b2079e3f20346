import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    name: 'Shop name',
    phone: "Owner's mobile number",
    gstin: 'GSTIN',
    gstinHint: 'Needed only for GST bills',
    billPrefix: 'Bill prefix',
    billPrefixHint: 'The next bill will be {{billNumber}}',
    invalidBillPrefix: 'Use 1 to 6 English letters or digits',
    invalidUpiId: 'Enter a UPI ID like shopname@okaxis',
  },
  mr: {
    name: 'दुकानाचे नाव',
    phone: 'मालकाचा मोबाईल नंबर',
    gstin: 'GSTIN',
    gstinHint: 'फक्त GST बिलासाठी लागतो',
    billPrefix: 'बिल नंबरची सुरुवात',
    billPrefixHint: 'पुढचे बिल {{billNumber}} असेल',
    invalidBillPrefix: '1 ते 6 इंग्रजी अक्षरे किंवा आकडे वापरा',
    invalidUpiId: 'shopname@okaxis असा UPI ID लिहा',
  },
  hi: {
    name: 'दुकान का नाम',
    phone: 'मालिक का मोबाइल नंबर',
    gstin: 'GSTIN',
    gstinHint: 'सिर्फ़ GST बिल के लिए ज़रूरी',
    billPrefix: 'बिल नंबर की शुरुआत',
    billPrefixHint: 'अगला बिल {{billNumber}} होगा',
    invalidBillPrefix: '1 से 6 अंग्रेज़ी अक्षर या अंक लिखें',
    invalidUpiId: 'shopname@okaxis जैसी UPI ID लिखें',
  },
});
