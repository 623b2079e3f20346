import { unknown } from 'zod';

import type { ApiClient } from '~/shared/api';

export async function removeMailAddress(client: ApiClient): Promise<void> {
  await client.request(unknown(), { method: 'DELETE', url: '/mail-address' });
}
