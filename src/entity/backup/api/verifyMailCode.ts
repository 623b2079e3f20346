import { unknown } from 'zod';

import type { ApiClient, MailVerifyRequest } from '~/shared/api';

export async function verifyMailCode(client: ApiClient, data: MailVerifyRequest): Promise<void> {
  await client.request(unknown(), { method: 'POST', url: '/mail-address/verify', data });
}
