import type { AxiosAdapter } from 'axios';

import type { Credentials } from '~/entity/auth/core';
import { zCategoryKind, type Member, type Session } from '~/shared/api';
import { createId } from '~/shared/lib';

import { buildCategory, buildShop, buildSyncRecords } from '../factories';
import { createHttpResponse, createRejectionResponse } from './createHttpResponse';
import { MemoryShop } from './MemoryShop';
import type { MemberName, ShopBackend } from './ShopBackend';

const DEVICE_LETTERS = 'OABCDEFGHIJKLMNPQRSTUVWXYZ';
const REVOKED_BODY = {
  code: 'access_revoked',
  message: 'The access token is revoked',
  remainingAttempts: null,
  retryAfterSeconds: null,
};

/** The in-memory server: `POST /sync/push` and `GET /sync/pull` of one shop, as an axios adapter. */
export class MemoryBackend implements ShopBackend {
  readonly baseUrl = 'http://localhost';
  private readonly shopRecord = buildShop();
  private readonly shop: MemoryShop;
  private readonly sessionsByToken = new Map<string, Session>();
  private readonly installationIds: string[] = [];
  private readonly members: Record<MemberName, Member> = {
    owner: { id: createId(), phone: '+919000000001', name: null, role: 'owner', isActive: true },
    staff: { id: createId(), phone: '+919000000002', name: null, role: 'staff', isActive: true },
  };

  constructor(pageSize = 1000) {
    this.shop = new MemoryShop(pageSize);
    const session = this.createSession('owner', createId());
    const categories = zCategoryKind.options.map((kind) => buildCategory({ kind }));
    this.shop.pushRecords(session, buildSyncRecords(session, [this.shopRecord, ...categories], 0));
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const session = this.sessionsByToken.get(token);
    if (!session) return createHttpResponse(config, 401, REVOKED_BODY);
    const serverTime = Date.now();
    if (config.url === '/sync/pull') {
      const page = this.shop.pullPage((config.params as { since: number }).since);
      const members = page.hasMore ? null : Object.values(this.members);
      return createHttpResponse(config, 200, { ...page, serverTime, members, accessToken: null });
    }
    const { records } = JSON.parse(config.data as string) as { records: unknown[] };
    const rejections = this.shop.pushRecords(session, records);
    return rejections.length > 0
      ? createRejectionResponse(config, rejections)
      : createHttpResponse(config, 200, { syncEpoch: this.shop.syncEpoch, serverTime });
  };

  async signIn(memberName: MemberName, installationId: string): Promise<Credentials> {
    const credentials = {
      accessToken: createId(),
      session: this.createSession(memberName, installationId),
    };
    this.sessionsByToken.set(credentials.accessToken, credentials.session);
    return credentials;
  }

  async addStaff(): Promise<void> {
    this.members.staff.isActive = true;
  }

  async removeStaff(): Promise<void> {
    this.members.staff.isActive = false;
    for (const [token, session] of this.sessionsByToken) {
      if (session.role === 'staff') this.sessionsByToken.delete(token);
    }
  }

  async createBackup(): Promise<() => Promise<void>> {
    const restoreBackup = this.shop.createBackup();
    return async () => restoreBackup();
  }

  private createSession(memberName: MemberName, installationId: string): Session {
    if (!this.installationIds.includes(installationId)) this.installationIds.push(installationId);
    const deviceLetter = DEVICE_LETTERS[this.installationIds.indexOf(installationId)];
    if (!deviceLetter) throw new Error(`More than ${DEVICE_LETTERS.length} installations`);
    const { id: memberId, phone, role } = this.members[memberName];
    return {
      shopId: this.shopRecord.id,
      memberId,
      phone,
      role,
      deviceId: installationId,
      deviceLetter,
    };
  }
}
