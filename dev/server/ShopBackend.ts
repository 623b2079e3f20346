import type { AxiosAdapter } from 'axios';

import type { Credentials } from '~/entity/auth/core';

export type MemberName = 'owner' | 'staff';

/** One shop with an owner and a staff member, on the in-memory server or on the real one. */
export interface ShopBackend {
  baseUrl: string;
  adapter: AxiosAdapter;
  signIn(memberName: MemberName, installationId: string): Promise<Credentials>;
  addStaff(): Promise<void>;
  removeStaff(): Promise<void>;
  /** Returns a function that restores the shop's records to this moment. */
  createBackup(): Promise<() => Promise<void>>;
}
