import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import type { ContactService } from '../core';

export const contacts: ContactService = {
  getPermission: async () => (await getPermissionsAsync()).status,
  requestPermission: async () => (await requestPermissionsAsync()).status,
  async listContacts() {
    const details = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
    return details.map(({ id, fullName, phones }) => ({
      id,
      name: fullName ?? '',
      phoneNumbers: phones.flatMap((phone) => phone.number ?? []),
    }));
  },
};
