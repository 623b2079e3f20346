import type { DeviceContact, PermissionStatus } from '~/shared/services/core';

/** The conditions that the fakes simulate. It is plain JSON, so a browser test can set it. */
export interface DeviceState {
  isOnline: boolean;
  clockOffsetMs: number;
  languageCode: string;
  isWhatsAppInstalled: boolean;
  canSendSms: boolean;
  contacts: DeviceContact[];
  contactsPermission: PermissionStatus;
  notificationsPermission: PermissionStatus;
  /** The result of requesting a permission that is `undetermined`. */
  permissionPromptResult: 'granted' | 'denied';
  /** Which operations of the key-value store reject. */
  storageFault: 'read' | 'write' | null;
  storageDelayMs: number;
  /** Limits `storageFault` and `storageDelayMs` to keys that match this regular expression. */
  storageKeyPattern: string;
  printerFault: boolean;
  printerDelayMs: number;
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  isOnline: true,
  clockOffsetMs: 0,
  languageCode: 'en',
  isWhatsAppInstalled: true,
  canSendSms: true,
  contacts: [
    { id: '1', name: 'गणेश शिंदे', phoneNumbers: ['+91 90000 00101'] },
    { id: '2', name: 'Sunita Jadhav', phoneNumbers: ['09000000102', '9000000103'] },
    { id: '3', name: 'विठ्ठल मोरे', phoneNumbers: ['90000-00104'] },
    { id: '4', name: 'Taluka office', phoneNumbers: [] },
  ],
  contactsPermission: 'undetermined',
  notificationsPermission: 'undetermined',
  permissionPromptResult: 'granted',
  storageFault: null,
  storageDelayMs: 0,
  storageKeyPattern: '',
  printerFault: false,
  printerDelayMs: 0,
};
