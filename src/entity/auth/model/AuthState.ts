import type { ApiClient } from '~/shared/api';
import type { ShopStore } from '~/shared/storage/core';
import type { SyncScheduler } from '~/shared/sync';

/** `sessionExpired` keeps the downloaded data; the other two remove it. All keep the outbox. */
export type SignOutReason = 'userRequest' | 'accessRevoked' | 'sessionExpired';

export interface ActiveShop {
  store: ShopStore;
  scheduler: SyncScheduler;
  /** Sends the member's access token. */
  client: ApiClient;
  getAccessToken: () => string;
}

export type AuthState =
  | { status: 'loading' }
  | { status: 'storageError' }
  | { status: 'signedOut'; reason: SignOutReason | null; unsentCount: number }
  | { status: 'needsShop'; phone: string; setupToken: string }
  | { status: 'signedIn'; shop: ActiveShop };
