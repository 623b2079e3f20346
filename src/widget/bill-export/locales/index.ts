import { defineMessages } from '~/shared/i18n/core';

export const billExportMessages = defineMessages({
  en: {
    downloadPdfs: 'Download PDFs',
    billCount: { one: '1 bill', other: '{{formattedCount}} bills' },
    noBills: 'No bills in these dates',
    noBillsHint: 'Choose other dates or another type.',
    separateHint: 'One PDF for each bill, ready to send or save.',
    archiveHint: 'One PDF for each bill, packed in a ZIP file. Keep the app open until it is done.',
    progress: 'Making PDFs',
    failed: "Could not make the PDFs. Check the phone's free space and try again.",
  },
  mr: {
    downloadPdfs: 'PDF डाउनलोड करा',
    billCount: { one: '1 बिल', other: '{{formattedCount}} बिले' },
    noBills: 'या तारखांमध्ये बिल नाही',
    noBillsHint: 'दुसऱ्या तारखा किंवा दुसरा प्रकार निवडा.',
    separateHint: 'प्रत्येक बिलाची एक PDF, पाठवण्यासाठी किंवा जपून ठेवण्यासाठी.',
    archiveHint: 'प्रत्येक बिलाची एक PDF, सर्व एका ZIP फाइलमध्ये. पूर्ण होईपर्यंत ॲप चालू ठेवा.',
    progress: 'PDF तयार होत आहेत',
    failed: 'PDF तयार झाल्या नाहीत. फोनमध्ये जागा आहे का ते पाहून पुन्हा प्रयत्न करा.',
  },
  hi: {
    downloadPdfs: 'PDF डाउनलोड करें',
    billCount: { one: '1 बिल', other: '{{formattedCount}} बिल' },
    noBills: 'इन तारीखों में कोई बिल नहीं',
    noBillsHint: 'दूसरी तारीखें या दूसरा प्रकार चुनें।',
    separateHint: 'हर बिल की एक PDF, भेजने या सेव करने के लिए।',
    archiveHint: 'हर बिल की एक PDF, सब ZIP फ़ाइल में। पूरा होने तक ऐप खुला रखें।',
    progress: 'PDF बन रही हैं',
    failed: 'PDF नहीं बन पाईं। फ़ोन में जगह देखकर फिर से कोशिश करें।',
  },
});
