import { createStore } from 'zustand/vanilla';

import { ApiError, type ApiClient, type PullResponse } from '~/shared/api';
import type { Services } from '~/shared/services/core';
import type { ShopStore } from '~/shared/storage/core';

import { getRetryDelay } from './getRetryDelay';
import { LiveConnection } from './LiveConnection';
import { syncShop } from './syncShop';

/** Pulls other devices' changes when the WebSocket is unavailable. */
const POLL_INTERVAL_MILLISECONDS = 300_000;
/** Bounds how much of the outbox the next start must apply after a long time offline. */
const SAVES_PER_CHECKPOINT = 25;
const LAST_SYNC_VALUE_NAME = 'lastSyncAt';

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last attempt failed; null after a success. */
  failure: 'server' | 'storage' | null;
  lastSyncAt: number | null;
  /** From 0 to 1 during a pull of several pages. */
  downloadProgress: number | null;
  /** The device's clock minus the server's. Before a response: minus `lastSyncAt`, if negative. */
  clockOffsetMilliseconds: number;
}

interface SyncSchedulerOptions {
  store: ShopStore;
  client: ApiClient;
  services: Pick<Services, 'server' | 'connectivity' | 'appState' | 'crashReporter'>;
  getAccessToken: () => string;
  onAccessTokenRenewed: (accessToken: string) => Promise<void>;
  onAccessRefused: (error: ApiError) => void;
}

/** Runs sync after a write, on reconnect, on foreground and on a live message, with backoff. */
export class SyncScheduler {
  readonly status = createStore<SyncStatus>(() => ({
    isOnline: true,
    isSyncing: false,
    failure: null,
    lastSyncAt: null,
    downloadProgress: null,
    clockOffsetMilliseconds: 0,
  }));
  private readonly liveConnection: LiveConnection;
  private unsubscribeFunctions: (() => void)[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private runningSync: Promise<void> | null = null;
  private isSyncRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private saveCount = 0;

  constructor(private readonly options: SyncSchedulerOptions) {
    const { services, getAccessToken } = options;
    this.liveConnection = new LiveConnection(services.server, getAccessToken, this.requestSync);
  }

  async start(): Promise<void> {
    const { store, services } = this.options;
    const lastSyncAt = await store.localValues.read<number>(LAST_SYNC_VALUE_NAME);
    // After a power loss a phone can start offline, with its clock years behind.
    const clockOffsetMilliseconds = Math.min(store.clock.now() - (lastSyncAt ?? 0), 0);
    this.status.setState({ lastSyncAt, clockOffsetMilliseconds });
    this.unsubscribeFunctions = [
      store.subscribe((event) => event === 'saved' && this.handleSave()),
      services.connectivity.subscribe(this.handleConnectivity),
      services.appState.subscribeToForeground(this.requestSync),
    ];
    this.handleConnectivity(services.connectivity.isOnline());
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.liveConnection.disconnect();
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
  }

  /** Syncs even when the device reports no connection. Never rejects: see `status.failure`. */
  syncNow(): Promise<void> {
    this.isSyncRequested = true;
    this.runningSync ??= this.runRequestedSyncs().finally(() => {
      this.runningSync = null;
    });
    return this.runningSync;
  }

  /** Makes the failed records pending again, and syncs. */
  async retryFailedRecords(): Promise<void> {
    await this.options.store.updateOutbox((outbox) => {
      for (const { record } of outbox.listUnsentRecords()) outbox.setRejection(record, null);
    });
    await this.syncNow();
  }

  private readonly requestSync = (): void => {
    if (this.status.getState().isOnline) void this.syncNow();
  };

  private readonly handleConnectivity = (isOnline: boolean): void => {
    this.status.setState({ isOnline });
    if (!isOnline) this.liveConnection.disconnect();
    this.requestSync();
  };

  private handleSave(): void {
    const { store, services } = this.options;
    this.saveCount += 1;
    if (this.saveCount % SAVES_PER_CHECKPOINT === 0) {
      store.checkpoint().catch((error: unknown) => services.crashReporter.captureException(error));
    }
    this.requestSync();
  }

  private async runRequestedSyncs(): Promise<void> {
    clearTimeout(this.timer);
    this.status.setState({ isSyncing: true });
    while (this.isSyncRequested && !this.isStopped) {
      this.isSyncRequested = false;
      await this.runSync().catch((error: unknown) => this.handleFailure(error));
    }
    this.status.setState({ isSyncing: false, downloadProgress: null });
    if (this.isStopped) return;
    const delay =
      this.failureCount > 0 ? getRetryDelay(this.failureCount) : POLL_INTERVAL_MILLISECONDS;
    this.timer = setTimeout(this.requestSync, delay);
  }

  private async runSync(): Promise<void> {
    const { store, client } = this.options;
    await syncShop(store, client, (page) => this.handlePage(page));
    if (this.isStopped) return;
    const lastSyncAt = store.clock.now();
    this.failureCount = 0;
    this.status.setState({ failure: null, lastSyncAt });
    this.liveConnection.connect();
    await store.localValues.write(LAST_SYNC_VALUE_NAME, lastSyncAt);
  }

  private async handlePage(page: PullResponse): Promise<void> {
    if (this.isStopped) return;
    this.status.setState({
      clockOffsetMilliseconds: this.options.store.clock.now() - page.serverTime,
      ...(page.hasMore && { downloadProgress: page.cursor / page.latestCursor }),
    });
    if (page.accessToken) await this.options.onAccessTokenRenewed(page.accessToken);
  }

  private handleFailure(error: unknown): void {
    if (this.isStopped) return;
    if (error instanceof ApiError && error.isAccessRefused) {
      this.stop();
      this.options.onAccessRefused(error);
      return;
    }
    this.failureCount += 1;
    this.status.setState({ failure: error instanceof ApiError ? 'server' : 'storage' });
    // One report for each series of failures: a weak signal fails many times in a row.
    if (this.failureCount === 1) this.options.services.crashReporter.captureException(error);
  }
}
