import type { Services } from '~/shared/services/core';

import type { ActiveShop } from '../model/AuthState';

/** Streams the route `path` to `destinationUri`, authenticated as the signed-in member. */
export function downloadServerFile(
  { files, server }: Pick<Services, 'files' | 'server'>,
  shop: Pick<ActiveShop, 'getAccessToken'>,
  path: string,
  destinationUri: string
): Promise<void> {
  const headers = { Authorization: `Bearer ${shop.getAccessToken()}` };
  return files.downloadFile(`${server.baseUrl}${path}`, destinationUri, headers);
}
