import { defineMessages } from '../model/defineMessages';

export const fieldErrorMessages = defineMessages({
  en: {
    required: 'Please fill this in',
    tooLong: 'This is too long. Please shorten it.',
    invalidAmount: 'Enter an amount like 250 or 266.50',
    invalidQuantity: 'Enter a quantity like 5 or 2.5',
    notPositive: 'Must be more than 0',
    invalidPhone: 'Enter a 10-digit mobile number',
    invalidGstin: 'This GSTIN is wrong. Check all 15 characters.',
    gstinStateMismatch: 'This GSTIN is from another state',
  },
  mr: {
    required: 'ही माहिती भरा',
    tooLong: 'मजकूर खूप मोठा आहे. थोडा कमी करा.',
    invalidAmount: '250 किंवा 266.50 अशी रक्कम लिहा',
    invalidQuantity: '5 किंवा 2.5 असा आकडा लिहा',
    notPositive: '0 पेक्षा जास्त हवे',
    invalidPhone: '10 अंकी मोबाईल नंबर लिहा',
    invalidGstin: 'GSTIN चुकला आहे. सर्व 15 अक्षरे तपासा.',
    gstinStateMismatch: 'हा GSTIN दुसऱ्या राज्याचा आहे',
  },
  hi: {
    required: 'यह जानकारी भरें',
    tooLong: 'यह बहुत लंबा है। थोड़ा छोटा करें।',
    invalidAmount: '250 या 266.50 जैसी राशि लिखें',
    invalidQuantity: '5 या 2.5 जैसी मात्रा लिखें',
    notPositive: '0 से ज़्यादा होना चाहिए',
    invalidPhone: '10 अंकों का मोबाइल नंबर लिखें',
    invalidGstin: 'GSTIN गलत है। सभी 15 अक्षर जाँचें।',
    gstinStateMismatch: 'यह GSTIN दूसरे राज्य का है',
  },
});
