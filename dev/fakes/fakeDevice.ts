import { createStore } from 'zustand/vanilla';

import type { LocalFile, PageSize } from '~/shared/services/core';

import { DEFAULT_DEVICE_STATE, type DeviceState } from './deviceState';

/** What the app handed to the device, after the fallbacks that the native adapters apply. */
export type DeviceCall =
  | { kind: 'signInCode'; phone: string; text: string }
  | { kind: 'mailCode'; text: string }
  | { kind: 'whatsAppText'; phone: string; text: string }
  | { kind: 'whatsAppFile'; phone: string | null; file: LocalFile }
  | { kind: 'shareText'; text: string }
  | { kind: 'shareFiles'; files: readonly LocalFile[] }
  | { kind: 'sms'; phone: string; text: string }
  | { kind: 'dialer'; phone: string }
  | { kind: 'appSettings' }
  | { kind: 'print'; html: string; pageSize: PageSize }
  | { kind: 'notification'; title: string; text: string }
  | { kind: 'crashReport'; text: string };

export type FakeDevice = ReturnType<typeof createFakeDevice>;

export function createFakeDevice(initialState: Partial<DeviceState> = {}) {
  const state = createStore<DeviceState>(() => ({ ...DEFAULT_DEVICE_STATE, ...initialState }));
  const callLog = createStore<{ calls: DeviceCall[] }>(() => ({ calls: [] }));

  function recordCall(call: DeviceCall): void {
    callLog.setState(({ calls }) => ({ calls: [...calls, call] }));
  }

  return { state, callLog, recordCall };
}
