import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    title: 'Staff',
    emptyTitle: 'No staff yet',
    permissions:
      'Staff sign in with their own number. They can make bills and take payments, but cannot delete anything or change settings.',
    offline: 'Adding or removing staff needs the internet.',
    add: 'Add staff',
    name: 'Name',
    nameHint: 'Shown on the bills they make',
    added: 'Added. They can sign in now.',
    alreadyMember: 'This number is already in your shop.',
    otherShop: 'This number belongs to another shop.',
    removeNamed: 'Remove {{name}}',
    removeTitle: 'Remove {{name}}?',
    removeMessage:
      'Their phone is signed out at its next sync. Their bills stay in your shop. Let them sync first, or bills not yet sent stay on their phone until you sign in there.',
    removed: 'Removed',
  },
  mr: {
    title: 'कर्मचारी',
    emptyTitle: 'अजून एकही कर्मचारी नाही',
    permissions:
      'कर्मचारी स्वतःच्या नंबरने लॉगिन करतात. ते बिल करू शकतात आणि पैसे जमा घेऊ शकतात, पण काही हटवू किंवा सेटिंग्ज बदलू शकत नाहीत.',
    offline: 'कर्मचारी जोडण्यासाठी किंवा काढण्यासाठी इंटरनेट लागते.',
    add: 'कर्मचारी जोडा',
    name: 'नाव',
    nameHint: 'त्यांनी केलेल्या बिलांवर दिसेल',
    added: 'जोडले. ते आता लॉगिन करू शकतात.',
    alreadyMember: 'हा नंबर तुमच्या दुकानात आधीच आहे.',
    otherShop: 'हा नंबर दुसऱ्या दुकानाचा आहे.',
    removeNamed: '{{name}} यांना काढा',
    removeTitle: '{{name}} यांना काढायचे?',
    removeMessage:
      'पुढच्या सिंकला त्यांचा फोन लॉगआउट होईल. त्यांनी केलेली बिले दुकानात राहतील. आधी त्यांना सिंक करू द्या; नाहीतर न पाठवलेली बिले तुम्ही त्या फोनवर लॉगिन करेपर्यंत तिथेच राहतील.',
    removed: 'काढले',
  },
  hi: {
    title: 'कर्मचारी',
    emptyTitle: 'अभी कोई कर्मचारी नहीं',
    permissions:
      'कर्मचारी अपने नंबर से लॉगिन करते हैं। वे बिल बना सकते हैं और पैसे जमा ले सकते हैं, पर कुछ हटा या सेटिंग बदल नहीं सकते।',
    offline: 'कर्मचारी जोड़ने या हटाने के लिए इंटरनेट चाहिए।',
    add: 'कर्मचारी जोड़ें',
    name: 'नाम',
    nameHint: 'उनके बनाए बिलों पर दिखेगा',
    added: 'जोड़ दिया। वे अब लॉगिन कर सकते हैं।',
    alreadyMember: 'यह नंबर आपकी दुकान में पहले से है।',
    otherShop: 'यह नंबर किसी दूसरी दुकान का है।',
    removeNamed: '{{name}} को हटाएँ',
    removeTitle: '{{name}} को हटाएँ?',
    removeMessage:
      'अगले सिंक पर उनका फ़ोन लॉगआउट हो जाएगा। उनके बनाए बिल दुकान में रहेंगे। पहले उन्हें सिंक करने दें; वरना न भेजे गए बिल आपके उस फ़ोन पर लॉगिन करने तक वहीं रहेंगे।',
    removed: 'हटा दिया',
  },
});
