import { randomUUID } from 'node:crypto';

import type { ShopClient } from '../../dev/api/ShopClient';

export function createMailAddress(): string {
  return `kendra.${randomUUID().slice(0, 8)}@example.com`;
}

export async function getMailCode(owner: ShopClient, address: string): Promise<string> {
  return (await owner.http.get<{ code: string }>('/dev/mail', { params: { address } })).data.code;
}

export async function confirmMailAddress(owner: ShopClient): Promise<void> {
  const address = createMailAddress();
  await owner.http.post('/mail-address/request', { address });
  await owner.http.post('/mail-address/verify', {
    address,
    code: await getMailCode(owner, address),
  });
}
