import type { KnownDevice, Session } from '~/shared/api';
import { createId } from '~/shared/lib';
import type { KeyValueStore } from '~/shared/services/core';
import { STORAGE_KEY_PREFIX } from '~/shared/storage/core';

// Stored beside the bill counters, not in the secure store: that survives a reinstall on iOS, and
// a reinstall must get a new device letter.
const INSTALLATION_KEY = `${STORAGE_KEY_PREFIX}installation`;

interface Installation {
  installationId: string;
  knownDevices: KnownDevice[];
}

/** Returns this installation's identity, and creates it on first use. */
export async function loadInstallation(keyValueStore: KeyValueStore): Promise<Installation> {
  const text = await keyValueStore.getItem(INSTALLATION_KEY);
  if (text !== null) return JSON.parse(text) as Installation;
  const installation = { installationId: createId(), knownDevices: [] };
  await keyValueStore.setItem(INSTALLATION_KEY, JSON.stringify(installation));
  return installation;
}

export async function saveDeviceLetter(
  keyValueStore: KeyValueStore,
  { shopId, deviceLetter }: Session
): Promise<void> {
  const installation = await loadInstallation(keyValueStore);
  const otherDevices = installation.knownDevices.filter((device) => device.shopId !== shopId);
  const knownDevices = [...otherDevices, { shopId, deviceLetter }];
  await keyValueStore.setItem(INSTALLATION_KEY, JSON.stringify({ ...installation, knownDevices }));
}
