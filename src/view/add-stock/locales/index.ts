import { defineMessages } from '~/shared/i18n/core';

export const messages = defineMessages({
  en: {
    currentStock: 'In stock now: {{quantity}}',
    firstStock: 'How much is in the shop now?',
    quantity: 'Quantity received',
    existingBatch: 'Adds to this batch, which has {{quantity}}',
    supplierDetails: 'Supplier and invoice',
    supplier: 'Supplier',
    invoiceNumber: "Supplier's invoice number",
    aboveMrp:
      'At your sale price the customer pays {{price}}, which is above this MRP. A bill cannot go above MRP, so the rate will have to be lowered.',
    later: 'Later',
    added: 'Added {{quantity}}',
  },
  mr: {
    currentStock: 'सध्याचा साठा: {{quantity}}',
    firstStock: 'सध्या दुकानात किती आहे?',
    quantity: 'आलेला माल',
    existingBatch: 'याच बॅचमध्ये भर पडेल. त्यात सध्या {{quantity}}.',
    supplierDetails: 'पुरवठादार आणि बिल',
    supplier: 'पुरवठादार',
    invoiceNumber: 'पुरवठादाराचा बिल नंबर',
    aboveMrp:
      'तुमच्या विक्री दराने ग्राहक {{price}} देईल, जे या MRP पेक्षा जास्त आहे. MRP च्या वर बिल होत नाही, म्हणून दर कमी करावा लागेल.',
    later: 'नंतर',
    added: 'साठा भरला: {{quantity}}',
  },
  hi: {
    currentStock: 'अभी का स्टॉक: {{quantity}}',
    firstStock: 'अभी दुकान में कितना है?',
    quantity: 'आया हुआ माल',
    existingBatch: 'इसी बैच में जुड़ेगा। उसमें अभी {{quantity}}।',
    supplierDetails: 'सप्लायर और बिल',
    supplier: 'सप्लायर',
    invoiceNumber: 'सप्लायर का बिल नंबर',
    aboveMrp:
      'आपकी बिक्री दर पर ग्राहक {{price}} देगा, जो इस MRP से ज़्यादा है। MRP से ऊपर बिल नहीं बनता, इसलिए दर घटानी होगी।',
    later: 'बाद में',
    added: 'स्टॉक जुड़ा: {{quantity}}',
  },
});
