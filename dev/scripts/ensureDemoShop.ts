import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { DevApi } from '../api/DevApi';
import { SAMPLE_SHOP_DETAILS } from '../api/sampleShopDetails';
import { ShopClient } from '../api/ShopClient';
import { pushDemoRecords } from '../demo';

export const DEMO_LOGINS = { owner: '9000000001', staff: '9000000002' };

const TOKEN_PATH = 'dev/.expo/demo-token';

/** Each sign-in uses up a device letter and delays the next code, so a saved token is tried first. */
async function isSavedTokenValid(api: DevApi): Promise<boolean> {
  if (!existsSync(TOKEN_PATH)) return false;
  const client = api.createClient(readFileSync(TOKEN_PATH, 'utf8'));
  const response = await client.get('/members', { validateStatus: null });
  return response.status === 200;
}

export async function ensureDemoShop(api: DevApi): Promise<void> {
  if (await isSavedTokenValid(api)) return;

  const phone = `+91${DEMO_LOGINS.owner}`;
  const signIn = await api.signIn(phone);
  const owner = signIn.isNewShop
    ? await ShopClient.createShop(api, signIn, { ...SAMPLE_SHOP_DETAILS, phone })
    : new ShopClient(api, signIn);
  if (signIn.isNewShop) {
    await owner.addStaff(`+91${DEMO_LOGINS.staff}`, 'सचिन');
    await pushDemoRecords(owner);
    // Development runs no worker, so no nightly backup would appear in Settings.
    await owner.http.post('/dev/backup');
  }

  mkdirSync(path.dirname(TOKEN_PATH), { recursive: true });
  writeFileSync(TOKEN_PATH, owner.accessToken);
}
