import { Mutex } from 'async-mutex';

import type { KeyValueStore } from '~/shared/services/core';

/** Small JSON values of one shop that stay on this device, such as the bill draft. */
export class LocalValues {
  /** Applies operations in call order, also when callers do not await them. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly keyPrefix: string
  ) {}

  async read<Value>(name: string): Promise<Value | null> {
    const key = this.keyPrefix + name;
    const text = await this.mutex.runExclusive(() => this.keyValueStore.getItem(key));
    return text === null ? null : (JSON.parse(text) as Value);
  }

  write(name: string, value: unknown): Promise<void> {
    const text = JSON.stringify(value);
    return this.mutex.runExclusive(() => this.keyValueStore.setItem(this.keyPrefix + name, text));
  }

  remove(name: string): Promise<void> {
    return this.mutex.runExclusive(() => this.keyValueStore.removeItem(this.keyPrefix + name));
  }
}
