import { millisecondsInDay } from 'date-fns/constants';
import { createApiClient, type SyncRecord } from '~/shared/api';
import { createId } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

import { SeededRandom } from '../demo/SeededRandom';
import { downloadShop } from '../server/downloadShop';
import type { ShopBackend } from '../server/ShopBackend';
import {
  assertNoRecordIsLost,
  assertNumbersAreUnique,
  assertPhoneMatchesServer,
  assertSummaryMatchesHistory,
} from './assertInvariants';
import { buildRandomAction } from './buildRandomAction';
import { FaultyNetwork } from './FaultyNetwork';
import { SimulatedPhone } from './SimulatedPhone';

const STEP_COUNT = 120;

type Step = (phone: SimulatedPhone) => void | Promise<void>;

/** One seeded run: two owner phones and a staff phone run under injected faults, then must converge. */
export class Simulation {
  private readonly random: SeededRandom;
  private readonly network: FaultyNetwork;
  private readonly phones: SimulatedPhone[];
  private readonly savedRecords: SyncRecord[] = [];
  private restoreBackup: (() => Promise<void>) | null = null;
  private isRestoreUnsynced = false;
  private isStaffRemoved = false;

  constructor(
    seed: number,
    private readonly backend: ShopBackend
  ) {
    this.random = new SeededRandom(seed);
    this.network = new FaultyNetwork(this.random, backend.adapter);
    this.phones = (['owner', 'owner', 'staff'] as const).map(
      (name) => new SimulatedPhone(name, backend)
    );
  }

  /** Throws when an invariant is broken. */
  async run(): Promise<void> {
    const steps = this.listWeightedSteps().flatMap(([weight, step]) =>
      Array<Step>(weight).fill(step)
    );
    await this.syncAllPhones();
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const phone = this.random.pickItem(this.phones);
      await phone.runWithFaults(async () => this.random.pickItem(steps)(phone));
      if (phone.store) await assertSummaryMatchesHistory(phone.store);
    }
    await this.assertFinalState();
  }

  private listWeightedSteps(): [weight: number, step: Step][] {
    return [
      [90, (phone) => this.saveAction(phone)],
      [55, (phone) => phone.sync(this.network.createAdapter(() => this.interruptSync(phone)))],
      [14, (phone) => this.scheduleDiskFault(phone, 'crash')],
      [8, (phone) => this.scheduleDiskFault(phone, 'full')],
      [8, (phone) => phone.restart()],
      [6, (phone) => phone.store?.checkpoint()],
      [6, (phone) => this.skewClock(phone)],
      [3, (phone) => this.rejectUnsentRecord(phone)],
      [3, (phone) => this.toggleSignIn(phone)],
      [3, () => this.backUpOrRestore()],
      [2, () => this.toggleStaff()],
      [1, (phone) => this.reinstallPhone(phone)],
    ];
  }

  private scheduleDiskFault({ disk }: SimulatedPhone, kind: 'crash' | 'full'): void {
    const maxWriteCount = this.random.pickItem([2, 70]);
    disk.scheduleFault(kind, this.random.nextInteger(0, maxWriteCount));
  }

  private skewClock(phone: SimulatedPhone): void {
    phone.clockOffsetMilliseconds = this.random.nextInteger(-5, 5) * millisecondsInDay;
  }

  private async saveAction({ store }: SimulatedPhone): Promise<void> {
    if (!store?.state.hasCompletedDownload) return;
    this.savedRecords.push(...(await store.save(() => buildRandomAction(store, this.random))));
  }

  private interruptSync(phone: SimulatedPhone): Promise<void> {
    return this.random.nextBoolean(0.95) ? this.saveAction(phone) : this.backUpOrRestore();
  }

  private rejectUnsentRecord({ store }: SimulatedPhone): void {
    const unsentRecord = store?.outbox.listUnsentRecords().at(-1);
    if (unsentRecord) this.network.rejectedIds.add(unsentRecord.record.id);
  }

  private async backUpOrRestore(): Promise<void> {
    if (this.restoreBackup) {
      this.isRestoreUnsynced = true;
      await this.restoreBackup();
    } else if (!this.isStaffRemoved) {
      this.restoreBackup = await this.backend.createBackup();
    }
  }

  /**
   * A record that is in no backup and on no phone cannot be recovered by any protocol. So before
   * a phone drops its data, earlier restores are synced and the backup is discarded.
   */
  private async prepareDataRemoval(): Promise<void> {
    if (this.isRestoreUnsynced) await this.syncAllPhones();
    this.restoreBackup = null;
  }

  private async toggleSignIn(phone: SimulatedPhone): Promise<void> {
    if (phone.store) {
      await this.prepareDataRemoval();
      await phone.signOut();
    } else if (phone.memberName === 'owner' || !this.isStaffRemoved) {
      await phone.signIn();
    }
  }

  private async toggleStaff(): Promise<void> {
    await this.prepareDataRemoval();
    this.isStaffRemoved = !this.isStaffRemoved;
    await (this.isStaffRemoved ? this.backend.removeStaff() : this.backend.addStaff());
  }

  /** Uninstalling deletes the outbox, so the phone syncs first, as the app tells its user to. */
  private async reinstallPhone(phone: SimulatedPhone): Promise<void> {
    this.network.rejectedIds.clear();
    await this.syncAllPhones();
    this.restoreBackup = null;
    await phone.reinstall(this.isStaffRemoved ? 'owner' : phone.memberName);
  }

  /** Restarts and syncs every phone without faults. The owner signs in where only the owner can send. */
  private async syncAllPhones(): Promise<ShopStore[]> {
    this.network.isReliable = true;
    const adapter = this.network.createAdapter(async () => undefined);
    for (const phone of [...this.phones, ...this.phones, ...this.phones]) {
      await phone.restart();
      await phone.sync(adapter);
      if (phone.store && !phone.hasRecordsOfOtherMembers) continue;
      await phone.signIn(this.isStaffRemoved || phone.store ? 'owner' : phone.memberName);
      await phone.sync(adapter);
    }
    this.network.isReliable = false;
    this.isRestoreUnsynced = false;
    return this.phones.flatMap((phone) => phone.store ?? []);
  }

  private async assertFinalState(): Promise<void> {
    const { accessToken } = await this.backend.signIn('owner', createId());
    const client = createApiClient(this.backend, () => accessToken);
    const storesWithRejections = await this.syncAllPhones();
    assertNoRecordIsLost(this.savedRecords, await downloadShop(client), storesWithRejections);

    this.network.rejectedIds.clear();
    const stores = await this.syncAllPhones();
    const serverShop = await downloadShop(client);
    assertNoRecordIsLost(this.savedRecords, serverShop, []);
    assertNumbersAreUnique(serverShop);
    for (const store of stores) await assertPhoneMatchesServer(store, serverShop);
  }
}
