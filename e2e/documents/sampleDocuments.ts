import type { PrintOptions } from '~/entity/document/core';
import { createId } from '~/shared/lib';

import { buildBatch, buildBill, buildCustomer, buildProduct, buildShop } from '../../dev/factories';

export const SHOP_NAME = 'श्री कृषी सेवा केंद्र';

export const DEFAULT_OPTIONS: PrintOptions = {
  paper: 'a4',
  language: 'en',
  logoDataUri: null,
  signatureDataUri: null,
};

const shop = buildShop({
  name: SHOP_NAME,
  address: 'मार्केट यार्ड, शिरूर, जि. पुणे 412210',
  seedLicence: 'LASD2201457',
  fertilizerLicence: 'LAFD2200931',
  pesticideLicence: 'LAID2200288',
  upiId: 'shrikrushi@examplebank',
  billTerms: 'विकलेला माल बिलाशिवाय परत घेतला जाणार नाही.\nऔषधे वापरण्यापूर्वी सूचना वाचा.',
  isRoundOffEnabled: true,
});

const customer = buildCustomer({ name: 'रमेश पाटील', village: 'न्हावरे' });

const SAMPLE_PRODUCTS = [
  {
    name: 'युरिया, 45 किलो',
    manufacturer: 'Deccan Fertilizers',
    hsn: '3102',
    unit: 'bag',
    gstRate: 5,
    salePricePaise: 26_650,
    isTaxInclusive: true,
  },
  {
    name: 'Imidacloprid 17.8 SL, 500 ml',
    manufacturer: 'Godavari Crop Care',
    salePricePaise: 80_500,
  },
  {
    name: 'कांदा बियाणे, किंमत ₹1,250',
    manufacturer: 'सह्याद्री सीड्स',
    hsn: '12099130',
    unit: 'packet',
    gstRate: 0,
    salePricePaise: 125_000,
  },
] as const;

/** Builds a discounted bill with three tax rates. Line N has the batch number `LOT-N`, from 1001. */
export function buildSampleBill(lineCount = SAMPLE_PRODUCTS.length as number) {
  const lines = Array.from({ length: lineCount }, (_, index) => {
    const product = buildProduct({
      categoryId: createId(),
      ...SAMPLE_PRODUCTS[index % SAMPLE_PRODUCTS.length],
    });
    const batch = buildBatch({
      productId: product.id,
      batchNumber: `LOT-${1001 + index}`,
      expiryDate: '2028-03-31',
    });
    return { product, batch, quantityMilli: 4000 };
  });
  return buildBill({ shop, customer, lines, discountPaise: 10_000 });
}

export const PARTIAL_SETTLEMENT = {
  duePaise: 266_50,
  hasReturns: false,
  cancellationDate: null,
  account: { previousPaise: 430_000, afterSalePaise: 456_650 },
};
