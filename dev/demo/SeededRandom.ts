import { v4 } from 'uuid';

/** A reproducible source of random values (Park–Miller generator). */
export class SeededRandom {
  private static readonly MODULUS = 2_147_483_647;
  private state: number;

  constructor(seed: number) {
    this.state = ((seed * 2_654_435_761) % (SeededRandom.MODULUS - 1)) + 1;
  }

  /** Returns a number from 0 up to, but not including, 1. */
  nextFraction(): number {
    this.state = (this.state * 48_271) % SeededRandom.MODULUS;
    return this.state / SeededRandom.MODULUS;
  }

  /** Returns an integer from `minimum` to `maximum`, both included. */
  nextInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.nextFraction() * (maximum - minimum + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  nextId(): string {
    return v4({ random: Uint8Array.from({ length: 16 }, () => this.nextInteger(0, 255)) });
  }

  /** With `skew` above 1, earlier items are picked more often. */
  pickItem<Item>(items: readonly Item[], skew = 1): Item {
    const item = items[Math.floor(this.nextFraction() ** skew * items.length)];
    if (item === undefined) throw new Error('Cannot pick from an empty list');
    return item;
  }
}
