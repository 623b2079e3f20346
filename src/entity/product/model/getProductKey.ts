import type { ProductRecord } from '~/shared/api';

export type ProductIdentity = Pick<ProductRecord, 'name' | 'manufacturer'>;

export function getProductKey({ name, manufacturer }: ProductIdentity): string {
  return `${name}|${manufacturer ?? ''}`.replace(/\s/g, '').toLowerCase();
}
