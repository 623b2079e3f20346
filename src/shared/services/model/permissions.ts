export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionGate {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system's prompt if the system still allows it, and resolves to the result. */
  requestPermission(): Promise<PermissionStatus>;
}

export interface Notifier extends PermissionGate {
  /** Shows a local notification. Does nothing without the permission. */
  notify(title: string, body: string): Promise<void>;
}

export interface DeviceContact {
  id: string;
  /** Empty when the contact has no name. */
  name: string;
  /** As stored on the device, not normalised. */
  phoneNumbers: string[];
}

export interface ContactService extends PermissionGate {
  listContacts(): Promise<DeviceContact[]>;
}
