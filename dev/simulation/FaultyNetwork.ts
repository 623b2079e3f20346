import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { RecordRejection, SyncRecord } from '~/shared/api';

import type { SeededRandom } from '../demo/SeededRandom';
import { createRejectionResponse } from '../server/createHttpResponse';

const FAULT_PROBABILITY = 0.06;

/** Drops, duplicates and delays requests, and rejects the records in `rejectedIds`. */
export class FaultyNetwork {
  isReliable = false;
  readonly rejectedIds = new Set<string>();
  private readonly delayedRequests: InternalAxiosRequestConfig[] = [];

  constructor(
    private readonly random: SeededRandom,
    private readonly sendRequest: AxiosAdapter
  ) {}

  /** At random, `runDuringRequest` is called between a request and its response. */
  createAdapter(runDuringRequest: () => Promise<void>): AxiosAdapter {
    return async (config) => {
      const rejections = this.listRejections(config);
      if (rejections.length > 0) {
        return createRejectionResponse(config, rejections);
      }
      if (this.shouldInjectFault()) throw new AxiosError('Request lost', 'ERR_NETWORK', config);
      if (this.shouldInjectFault()) this.delayedRequests.push(config);
      if (this.shouldInjectFault()) await this.deliverDelayedRequest();
      if (this.shouldInjectFault()) await this.sendRequest(config);
      const response = await this.sendRequest(config);
      if (this.shouldInjectFault() || this.shouldInjectFault()) await runDuringRequest();
      if (this.shouldInjectFault()) throw new AxiosError('Response lost', 'ETIMEDOUT', config);
      return response;
    };
  }

  private shouldInjectFault(): boolean {
    return !this.isReliable && this.random.nextBoolean(FAULT_PROBABILITY);
  }

  /** The response to a delayed duplicate is discarded. */
  private async deliverDelayedRequest(): Promise<void> {
    const config = this.delayedRequests.shift();
    if (config) await Promise.allSettled([this.sendRequest(config)]);
  }

  private listRejections(config: InternalAxiosRequestConfig): RecordRejection[] {
    if (config.url !== '/sync/push') return [];
    const { records } = JSON.parse(config.data as string) as { records: SyncRecord[] };
    return records.flatMap(({ id }, index) =>
      this.rejectedIds.has(id) ? [{ index, id, code: 'invalid_record' }] : []
    );
  }
}
