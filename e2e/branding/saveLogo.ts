import { readFileSync } from 'node:fs';

import type { FileUploadResponse } from '~/shared/api';

import type { ShopClient } from '../../dev/api/ShopClient';

export const LOGO_PATH = 'assets/icon.png';

/** Uploads the file at `path` and makes it the shop's logo, as the owner's other phone would. */
export async function saveLogo(owner: ShopClient, path = LOGO_PATH) {
  const body = new FormData();
  body.append('file', new Blob([readFileSync(path)]));
  const { data } = await owner.http.post<FileUploadResponse>('/files', body);
  const storedShop = await owner.pullShop();
  const shop = { ...storedShop, logoFileId: data.fileId };
  await owner.saveRecords([shop]);
  return shop;
}
