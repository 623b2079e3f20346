import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    title: 'Set up your shop',
    intro: 'These details are printed on your bills. You can change them later in Settings.',
    staffNotice: 'Are you staff? Ask the owner to add your number, then go back and sign in again.',
    submit: 'Open my shop',
    unreachable: 'Could not reach the server. Check the internet and try again.',
    phoneInOtherShop: 'This number was just added to a shop. Go back and sign in again to join it.',
    setupExpired: 'The time for this step has run out. Go back and sign in again.',
  },
  mr: {
    title: 'तुमचे दुकान नोंदवा',
    intro: 'ही माहिती बिलावर छापली जाते. नंतर सेटिंग्जमध्ये बदलता येते.',
    staffNotice: 'तुम्ही कर्मचारी आहात? मालकाला तुमचा नंबर जोडायला सांगा आणि मागे जाऊन पुन्हा लॉगिन करा.',
    submit: 'दुकान सुरू करा',
    unreachable: 'सर्व्हरशी संपर्क झाला नाही. इंटरनेट तपासून पुन्हा प्रयत्न करा.',
    phoneInOtherShop: 'हा नंबर आत्ताच एका दुकानात जोडला गेला आहे. मागे जाऊन पुन्हा लॉगिन करा.',
    setupExpired: 'खूप वेळ झाला. मागे जाऊन पुन्हा लॉगिन करा.',
  },
  hi: {
    title: 'अपनी दुकान जोड़ें',
    intro: 'यह जानकारी बिल पर छपती है। बाद में सेटिंग में बदल सकते हैं।',
    staffNotice: 'आप कर्मचारी हैं? मालिक से अपना नंबर जुड़वाएँ, फिर पीछे जाकर दोबारा लॉगिन करें।',
    submit: 'दुकान शुरू करें',
    unreachable: 'सर्वर से संपर्क नहीं हुआ। इंटरनेट जाँचकर फिर कोशिश करें।',
    phoneInOtherShop: 'यह नंबर अभी एक दुकान में जोड़ा गया है। पीछे जाकर दोबारा लॉगिन करें।',
    setupExpired: 'बहुत देर हो गई। पीछे जाकर दोबारा लॉगिन करें।',
  },
});
