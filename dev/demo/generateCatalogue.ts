import type { CategoryRecord, CustomerRecord, ProductRecord } from '~/shared/api';
import { computeGstinCheckCharacter, scaleInteger } from '~/shared/lib';
import type { RecordInput } from '~/shared/storage/core';

import { buildCustomer, buildProduct } from '../factories/buildRecords';
import { GIVEN_NAMES, SURNAMES, VILLAGES } from './demoNames';
import { MANUFACTURERS, PRODUCT_TEMPLATES } from './demoProducts';
import type { SeededRandom } from './SeededRandom';

const KARNATAKA_STATE_CODE = '29';

export function generateProduct(
  random: SeededRandom,
  categories: RecordInput<CategoryRecord>[],
  index: number
): RecordInput<ProductRecord> {
  const template = PRODUCT_TEMPLATES[index % PRODUCT_TEMPLATES.length];
  const category = categories.find(({ kind }) => kind === template?.[1]);
  if (!template || !category) throw new Error(`No default category for product index ${index}`);
  const [name, kind, unit, hsn, gstRate, inclusivePricePaise] = template;
  const variantIndex = Math.floor(index / PRODUCT_TEMPLATES.length);
  const isTaxInclusive = kind !== 'pesticide';
  return buildProduct({
    id: random.nextId(),
    categoryId: category.id,
    name: variantIndex === 0 ? name : `${name} (${variantIndex + 1})`,
    unit,
    hsn,
    gstRate,
    isTaxInclusive,
    salePricePaise: isTaxInclusive
      ? inclusivePricePaise
      : scaleInteger(inclusivePricePaise, 1, 100 + gstRate) * 100,
    lowStockLevelMilli: 10_000,
    manufacturer: random.pickItem(MANUFACTURERS),
  });
}

/** Some customers have no phone, some a GSTIN, and some are in another state. */
export function generateCustomer(random: SeededRandom, index: number): RecordInput<CustomerRecord> {
  const scriptIndex = random.nextBoolean(0.75) ? 0 : 1;
  const stateCode = index % 25 === 14 ? KARNATAKA_STATE_CODE : null;
  const gstinPayload = `${stateCode ?? '27'}AAAAA${String(index % 10_000).padStart(4, '0')}A1Z`;
  return buildCustomer({
    id: random.nextId(),
    name: `${random.pickItem(GIVEN_NAMES)[scriptIndex]} ${random.pickItem(SURNAMES)[scriptIndex]}`,
    village: random.pickItem(VILLAGES, 1.5)[0],
    phone: index % 9 === 8 ? null : `+9190000${10_000 + index}`,
    stateCode,
    gstin: index % 20 === 7 ? gstinPayload + computeGstinCheckCharacter(gstinPayload) : null,
  });
}
