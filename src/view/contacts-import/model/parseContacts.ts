import { formatPhone, MAX_NAME_LENGTH, parsePhone, sortByName } from '~/shared/lib';
import type { DeviceContact } from '~/shared/services/core';

export interface MobileContact {
  name: string;
  /** E.164, unique in a `ContactList`. */
  phone: string;
}

export interface ContactList {
  contacts: MobileContact[];
  /** The number of device contacts without an Indian mobile number. */
  invalidCount: number;
}

/** Lists each distinct mobile number by name. A contact with two numbers is listed twice. */
export function parseContacts(deviceContacts: readonly DeviceContact[]): ContactList {
  const contactsByPhone = new Map<string, MobileContact>();
  let invalidCount = 0;
  for (const contact of deviceContacts) {
    const phones = contact.phoneNumbers.map(parsePhone).filter((phone) => phone !== null);
    if (phones.length === 0) invalidCount += 1;
    for (const phone of phones) {
      if (contactsByPhone.has(phone)) continue;
      contactsByPhone.set(phone, { name: truncateName(contact.name) || formatPhone(phone), phone });
    }
  }
  return { contacts: sortByName(Array.from(contactsByPhone.values())), invalidCount };
}

/** Drops a surrogate that truncation leaves unpaired, because the server refuses it. */
function truncateName(name: string): string {
  return name
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\ud800-\udbff]$/, '');
}
