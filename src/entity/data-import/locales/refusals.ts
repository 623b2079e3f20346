import { defineMessages } from '~/shared/i18n/core';

export const refusalMessages = defineMessages({
  en: {
    fileTooLarge: 'The file is larger than 5 MB. Split it into smaller files.',
    expandsTooMuch: 'The Excel file is too large inside. Copy only the list into a new file.',
    tooManyRows: 'The file has more than 20,000 rows. Split it into smaller files.',
    notUtf8:
      'This file is in another format or encoding. Save it as Excel (.xlsx) or as “CSV UTF-8”.',
    unclosedQuote:
      'Row {{rowNumber}} has a quotation mark without its pair. Remove it, or save the file as Excel (.xlsx).',
    unreadableWorkbook:
      'This file is damaged or is not an Excel file. Open it and save it again as .xlsx.',
    noRows: 'The file has no rows to import.',
  },
  mr: {
    fileTooLarge: 'फाइल 5 MB पेक्षा मोठी आहे. तिचे लहान भाग करा.',
    expandsTooMuch: 'ही Excel फाइल आतून खूप मोठी आहे. फक्त यादी नव्या फाइलमध्ये कॉपी करा.',
    tooManyRows: 'फाइलमध्ये 20,000 पेक्षा जास्त ओळी आहेत. तिचे लहान भाग करा.',
    notUtf8: 'ही फाइल वेगळ्या प्रकारची आहे. ती Excel (.xlsx) किंवा “CSV UTF-8” म्हणून सेव्ह करा.',
    unclosedQuote:
      'ओळ {{rowNumber}} मध्ये जोडी नसलेले अवतरणचिन्ह आहे. ते काढा, किंवा फाइल Excel (.xlsx) म्हणून सेव्ह करा.',
    unreadableWorkbook: 'ही फाइल खराब आहे किंवा Excel ची नाही. ती उघडून पुन्हा .xlsx म्हणून सेव्ह करा.',
    noRows: 'या फाइलमध्ये घेण्यासारखी एकही ओळ नाही.',
  },
  hi: {
    fileTooLarge: 'फ़ाइल 5 MB से बड़ी है। उसे छोटे हिस्सों में बाँटें।',
    expandsTooMuch: 'यह Excel फ़ाइल अंदर से बहुत बड़ी है। सिर्फ़ सूची नई फ़ाइल में कॉपी करें।',
    tooManyRows: 'फ़ाइल में 20,000 से ज़्यादा पंक्तियाँ हैं। उसे छोटे हिस्सों में बाँटें।',
    notUtf8: 'यह फ़ाइल दूसरे प्रकार की है। उसे Excel (.xlsx) या “CSV UTF-8” में सेव करें।',
    unclosedQuote:
      'पंक्ति {{rowNumber}} में बिना जोड़ी का उद्धरण चिह्न है। उसे हटाएँ, या फ़ाइल Excel (.xlsx) में सेव करें।',
    unreadableWorkbook: 'यह फ़ाइल खराब है या Excel की नहीं है। उसे खोलकर फिर .xlsx में सेव करें।',
    noRows: 'इस फ़ाइल में लेने लायक कोई पंक्ति नहीं है।',
  },
});
