import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { SyncRecord } from '~/shared/api';

import type { SeededRandom } from '../demo/SeededRandom';
import { createHttpResponse } from '../server/createHttpResponse';

const FAULT_PROBABILITY = 0.06;

/** Loses, repeats and delays requests, and refuses chosen records as a faulty server would. */
export class FaultyNetwork {
  isReliable = false;
  readonly refusedIds = new Set<string>();
  private readonly delayedRequests: InternalAxiosRequestConfig[] = [];

  constructor(
    private readonly random: SeededRandom,
    private readonly sendRequest: AxiosAdapter
  ) {}

  /** `runDuringRequest` is what happens elsewhere between a request and its response. */
  createAdapter(runDuringRequest: () => Promise<void>): AxiosAdapter {
    return async (config) => {
      const rejections = this.listRefusals(config);
      if (rejections.length > 0) {
        return createHttpResponse(config, 422, {
          code: 'records_rejected',
          message: '',
          rejections,
        });
      }
      if (this.drawFault()) throw new AxiosError('Request lost', 'ERR_NETWORK', config);
      if (this.drawFault()) this.delayedRequests.push(config);
      if (this.drawFault()) await this.deliverDelayedRequest();
      if (this.drawFault()) await this.sendRequest(config);
      const response = await this.sendRequest(config);
      if (this.drawFault() || this.drawFault()) await runDuringRequest();
      if (this.drawFault()) throw new AxiosError('Response lost', 'ETIMEDOUT', config);
      return response;
    };
  }

  private drawFault(): boolean {
    return !this.isReliable && this.random.nextBoolean(FAULT_PROBABILITY);
  }

  /** Nobody waits for the response of a late duplicate. */
  private async deliverDelayedRequest(): Promise<void> {
    const config = this.delayedRequests.shift();
    if (config) await Promise.allSettled([this.sendRequest(config)]);
  }

  private listRefusals(config: InternalAxiosRequestConfig) {
    if (config.url !== '/sync/push') return [];
    const { records } = JSON.parse(config.data as string) as { records: SyncRecord[] };
    return records.flatMap(({ id }, index) =>
      this.refusedIds.has(id) ? [{ index, id, code: 'invalid_record' }] : []
    );
  }
}
