import type { ContactService } from '~/shared/services/core';

import { parseContacts, type ContactList } from '../model/parseContacts';

/** Returns the device's mobile contacts, or null without the permission. */
export async function readContacts(
  service: ContactService,
  shouldRequestPermission: boolean
): Promise<ContactList | null> {
  const status = await (shouldRequestPermission
    ? service.requestPermission()
    : service.getPermission());
  return status === 'granted' ? parseContacts(await service.listContacts()) : null;
}
