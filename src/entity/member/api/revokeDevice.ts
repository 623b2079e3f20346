import { unknown } from 'zod';

import type { ApiClient } from '~/shared/api';

export async function revokeDevice(client: ApiClient, deviceId: string): Promise<void> {
  await client.request(unknown(), { method: 'DELETE', url: `/devices/${deviceId}` });
}
