import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    shareReport: 'Share report',
    pdf: 'PDF',
    pdfDescription: 'To read or print',
    spreadsheet: 'Excel sheet',
    spreadsheetDescription: 'To sort and calculate',
    tooLongForPdf:
      'This report is too long for a PDF. Share the Excel sheet, or choose a shorter period.',
    shareFailed: 'Could not make the file. Please try again.',
    noEntries: 'No entries',
    about: 'About',
    createdAt: 'Made on {{time}}',
  },
  mr: {
    shareReport: 'अहवाल पाठवा',
    pdf: 'PDF',
    pdfDescription: 'वाचायला किंवा प्रिंट करायला',
    spreadsheet: 'Excel शीट',
    spreadsheetDescription: 'आकडेमोड करायला',
    tooLongForPdf: 'हा अहवाल PDF साठी खूप मोठा आहे. Excel शीट पाठवा किंवा लहान कालावधी निवडा.',
    shareFailed: 'फाइल तयार झाली नाही. पुन्हा प्रयत्न करा.',
    noEntries: 'नोंदी नाहीत',
    about: 'माहिती',
    createdAt: 'तयार केले: {{time}}',
  },
  hi: {
    shareReport: 'रिपोर्ट भेजें',
    pdf: 'PDF',
    pdfDescription: 'पढ़ने या प्रिंट करने के लिए',
    spreadsheet: 'Excel शीट',
    spreadsheetDescription: 'हिसाब लगाने के लिए',
    tooLongForPdf: 'यह रिपोर्ट PDF के लिए बहुत लंबी है। Excel शीट भेजें या छोटी अवधि चुनें।',
    shareFailed: 'फ़ाइल नहीं बन पाई। फिर से कोशिश करें।',
    noEntries: 'कोई एंट्री नहीं',
    about: 'जानकारी',
    createdAt: 'बनाई गई: {{time}}',
  },
});
