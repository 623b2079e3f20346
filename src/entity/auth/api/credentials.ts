import { zSession, type Session } from '~/shared/api';
import type { Services } from '~/shared/services/core';
import { STORAGE_KEY_PREFIX } from '~/shared/storage/core';

import { saveDeviceLetter } from './installation';

const SESSION_KEY = `${STORAGE_KEY_PREFIX}session`;
const ACCESS_TOKEN_KEY = 'sugi.accessToken';

type Stores = Pick<Services, 'keyValueStore' | 'secureStore'>;

export interface Credentials {
  session: Session;
  accessToken: string;
}

export async function loadCredentials({
  keyValueStore,
  secureStore,
}: Stores): Promise<Credentials | null> {
  const sessionText = await keyValueStore.getItem(SESSION_KEY);
  const accessToken = await secureStore.getItem(ACCESS_TOKEN_KEY);
  if (sessionText === null || accessToken === null) return null;
  return { session: zSession.parse(JSON.parse(sessionText)), accessToken };
}

export function saveAccessToken({ secureStore }: Stores, accessToken: string): Promise<void> {
  return secureStore.setItem(ACCESS_TOKEN_KEY, accessToken);
}

/** Writes the session last, so that a crash cannot pair it with another member's token. */
export async function saveCredentials(
  stores: Stores,
  { session, accessToken }: Credentials
): Promise<void> {
  await stores.keyValueStore.removeItem(SESSION_KEY);
  await saveDeviceLetter(stores.keyValueStore, session);
  await saveAccessToken(stores, accessToken);
  await stores.keyValueStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export async function removeCredentials({ keyValueStore, secureStore }: Stores): Promise<void> {
  await keyValueStore.removeItem(SESSION_KEY);
  await secureStore.removeItem(ACCESS_TOKEN_KEY);
}
