export const SAMPLE_SHOP_DETAILS = {
  name: 'श्री कृषी सेवा केंद्र',
  gstin: '27AAPFU0939F1ZV',
  stateCode: '27',
  billPrefix: 'KK',
};
