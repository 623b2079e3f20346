import { zOtpRequestResponse, type ApiClient } from '~/shared/api';

export async function requestMailCode(client: ApiClient, address: string): Promise<void> {
  await client.request(zOtpRequestResponse, {
    method: 'POST',
    url: '/mail-address/request',
    data: { address },
  });
}
