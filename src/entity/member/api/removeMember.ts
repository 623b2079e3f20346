import { unknown } from 'zod';

import type { ApiClient } from '~/shared/api';

export async function removeMember(client: ApiClient, memberId: string): Promise<void> {
  await client.request(unknown(), { method: 'DELETE', url: `/members/${memberId}` });
}
