import { randomInt } from 'node:crypto';

/** Returns a random E.164 number. Only the dev server's fake sender ever receives it. */
export function createPhoneNumber(): string {
  return `+918${randomInt(100_000_000, 1_000_000_000)}`;
}
