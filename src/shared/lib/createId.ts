import { v4, v5 } from 'uuid';

import { replaceInvalidCharacters } from './replaceInvalidCharacters';

export function createId(): string {
  return v4();
}

/** Returns the same id for the same arguments on every device. `namespaceId` is a UUID. */
export function deriveId(namespaceId: string, name: string): string {
  return v5(replaceInvalidCharacters(name), namespaceId);
}
