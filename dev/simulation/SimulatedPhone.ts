import type { AxiosAdapter } from 'axios';

import type { Credentials } from '~/entity/auth/core';
import { openBooks } from '~/entity/books/core';
import { ApiError, createApiClient } from '~/shared/api';
import { createId } from '~/shared/lib';
import { clearShopData, type ShopStore } from '~/shared/storage/core';
import { canPushRecord, syncShop } from '~/shared/sync';

import type { MemberName, ShopBackend } from '../server/ShopBackend';
import { DiskFault, FaultyDisk } from './FaultyDisk';

/** The production store and sync on a disk and a network that fail. */
export class SimulatedPhone {
  disk = new FaultyDisk();
  clockOffsetMilliseconds = 0;
  /** Null while signed out. */
  store: ShopStore | null = null;
  private credentials: Credentials | null = null;
  private installationId = createId();

  constructor(
    readonly memberName: MemberName,
    private readonly backend: ShopBackend
  ) {}

  get hasRecordsOfOtherMembers(): boolean {
    const { store } = this;
    return !!store?.outbox
      .listUnsentRecords()
      .some(({ record }) => !canPushRecord(store.session, record));
  }

  async signIn(memberName = this.memberName): Promise<void> {
    this.credentials = await this.backend.signIn(memberName, this.installationId);
    await this.restart();
  }

  async signOut(): Promise<void> {
    if (!this.credentials) return;
    await clearShopData(this.disk.keyValueStore, this.credentials.session.shopId);
    this.credentials = null;
    this.store = null;
  }

  async reinstall(memberName: MemberName): Promise<void> {
    this.disk = new FaultyDisk();
    this.installationId = createId();
    await this.signIn(memberName);
  }

  /** Drops everything in memory and opens the store from the disk. */
  async restart(): Promise<void> {
    this.disk.clearFault();
    if (!this.credentials) return;
    this.store = await openBooks({
      keyValueStore: this.disk.keyValueStore,
      clock: { now: () => Date.now() + this.clockOffsetMilliseconds },
      session: this.credentials.session,
    });
  }

  async sync(adapter: AxiosAdapter): Promise<void> {
    const { store, credentials } = this;
    if (!store || !credentials) return;
    const client = createApiClient(
      { baseUrl: this.backend.baseUrl, adapter },
      () => credentials.accessToken
    );
    try {
      await syncShop(store, client);
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'access_revoked') throw error;
      await this.signOut();
    }
  }

  /** Runs `action`, tolerates the injected faults only, and restarts after a crash. */
  async runWithFaults(action: () => Promise<void>): Promise<void> {
    try {
      await action();
    } catch (error) {
      const isNetworkFault = error instanceof ApiError && error.details.status === undefined;
      if (!isNetworkFault && !(error instanceof DiskFault)) throw error;
      if (this.disk.isCrashed) await this.restart();
      else if (error instanceof DiskFault) this.disk.clearFault();
    }
  }
}
