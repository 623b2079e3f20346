import type { AxiosInstance } from 'axios';

import type {
  PullResponse,
  Session,
  ShopCreateRequest,
  ShopRecord,
  SignInResponse,
  SyncRecord,
} from '~/shared/api';
import { splitIntoBatches } from '~/shared/lib';
import { filterRecordsByType, type RecordInput, type RecordOfType } from '~/shared/storage/core';

import { buildSyncRecords } from '../factories';
import type { DevApi } from './DevApi';

const PUSH_RECORD_COUNT = 500;

/** An HTTP client that is authenticated as one member on one device. */
export class ShopClient {
  readonly accessToken: string;
  readonly session: Session;
  readonly http: AxiosInstance;

  constructor(
    readonly api: DevApi,
    { accessToken, session }: SignInResponse
  ) {
    if (!session) throw new Error('The sign-in result has no session: the number has no shop');
    this.accessToken = accessToken;
    this.session = session;
    this.http = api.createClient(accessToken);
  }

  /** Completes the setup for a number whose sign-in returned `isNewShop`. */
  static async createShop(api: DevApi, signIn: SignInResponse, details: ShopCreateRequest) {
    const client = api.createClient(signIn.accessToken);
    const response = await client.post<SignInResponse>('/shops', details);
    return new ShopClient(api, response.data);
  }

  async pushRecords(records: readonly SyncRecord[]): Promise<void> {
    for (const batch of splitIntoBatches(records, PUSH_RECORD_COUNT)) {
      await this.http.post('/sync/push', { records: batch });
    }
  }

  /** Pushes factory output as this member, recorded in the given order just before now. */
  async saveRecords(inputs: readonly RecordInput[]): Promise<void> {
    await this.pushRecords(buildSyncRecords(this.session, inputs, Date.now() - inputs.length));
  }

  /** Returns the server's records of one type. */
  async pullRecords<Type extends SyncRecord['type']>(type: Type): Promise<RecordOfType<Type>[]> {
    const records: SyncRecord[] = [];
    let since = 0;
    for (;;) {
      const { data: page } = await this.http.get<PullResponse>('/sync/pull', { params: { since } });
      records.push(...page.records);
      if (!page.hasMore) return filterRecordsByType(records, type);
      since = page.cursor;
    }
  }

  async pullShop(): Promise<ShopRecord> {
    const [shop] = await this.pullRecords('shop');
    if (!shop) throw new Error(`Shop ${this.session.shopId} has no shop record`);
    return shop;
  }

  async addStaff(phone: string, name: string): Promise<void> {
    await this.http.post('/members', { phone, name });
  }
}
