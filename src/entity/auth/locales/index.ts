import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    offlineTitle: 'No internet',
    offlineMessage: 'This page needs a connection. It opens by itself when the internet is back.',
    unreachable: 'Could not reach the server. Check the internet and try again.',
  },
  mr: {
    offlineTitle: 'इंटरनेट नाही',
    offlineMessage: 'या पानासाठी इंटरनेट लागते. इंटरनेट आले की ते आपोआप उघडेल.',
    unreachable: 'सर्व्हरशी संपर्क झाला नाही. इंटरनेट तपासून पुन्हा प्रयत्न करा.',
  },
  hi: {
    offlineTitle: 'इंटरनेट नहीं है',
    offlineMessage: 'इस पेज के लिए इंटरनेट चाहिए। इंटरनेट आते ही यह अपने आप खुल जाएगा।',
    unreachable: 'सर्वर से संपर्क नहीं हुआ। इंटरनेट जाँचकर फिर कोशिश करें।',
  },
});
