import { getAdapter } from 'axios';

import type { Credentials } from '~/entity/auth/core';
import type { Member } from '~/shared/api';

import { createPhoneNumber } from '../api/createPhoneNumber';
import { createSampleShop } from '../api/createSampleShop';
import type { DevApi } from '../api/DevApi';
import { ShopClient } from '../api/ShopClient';
import type { MemberName, ShopBackend } from './ShopBackend';

/** A new shop on a running dev server. */
export class HttpBackend implements ShopBackend {
  readonly baseUrl: string;
  readonly adapter = getAdapter('http');
  private readonly staffPhone = createPhoneNumber();

  private constructor(private readonly owner: ShopClient) {
    this.baseUrl = owner.api.baseUrl;
  }

  static async create(api: DevApi): Promise<HttpBackend> {
    const backend = new HttpBackend(await createSampleShop(api));
    await backend.addStaff();
    return backend;
  }

  async signIn(memberName: MemberName, installationId: string): Promise<Credentials> {
    const { api, session } = this.owner;
    const phone = memberName === 'owner' ? session.phone : this.staffPhone;
    return new ShopClient(api, await api.signIn(phone, { installationId }));
  }

  addStaff(): Promise<void> {
    return this.owner.addStaff(this.staffPhone, 'Staff');
  }

  async removeStaff(): Promise<void> {
    const { data: members } = await this.owner.http.get<Member[]>('/members');
    await this.owner.http.delete(`/members/${members.find(({ role }) => role === 'staff')?.id}`);
  }

  async createBackup(): Promise<() => Promise<void>> {
    await this.owner.http.post('/dev/backup');
    return () => this.owner.http.post('/dev/restore');
  }
}
