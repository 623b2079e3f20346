import type { ContactService, Notifier, PermissionGate } from '~/shared/services/core';

import type { FakeDevice } from './fakeDevice';

function createPermissionGate(
  { state }: FakeDevice,
  field: 'contactsPermission' | 'notificationsPermission'
): PermissionGate {
  return {
    getPermission: async () => state.getState()[field],
    async requestPermission() {
      if (state.getState()[field] === 'undetermined') {
        state.setState({ [field]: state.getState().permissionPromptResult });
      }
      return state.getState()[field];
    },
  };
}

export function createFakeNotifier(device: FakeDevice): Notifier {
  return {
    ...createPermissionGate(device, 'notificationsPermission'),
    async notify(title, body) {
      if (device.state.getState().notificationsPermission !== 'granted') return;
      device.recordCall({ kind: 'notification', title, text: body });
    },
  };
}

export function createFakeContacts(device: FakeDevice): ContactService {
  return {
    ...createPermissionGate(device, 'contactsPermission'),
    async listContacts() {
      const { contacts, contactsPermission } = device.state.getState();
      if (contactsPermission !== 'granted') {
        throw new Error(`listContacts requires the permission, which is ${contactsPermission}`);
      }
      return contacts;
    },
  };
}
