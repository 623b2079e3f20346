import { v4, v5 } from 'uuid';

export function createId(): string {
  return v4();
}

/** Returns the same id for the same arguments on every device. `namespaceId` is a UUID. */
export function deriveId(namespaceId: string, name: string): string {
  return v5(name, namespaceId);
}
