import { zDevice, type ApiClient, type Device } from '~/shared/api';

export function fetchDevices(client: ApiClient): Promise<Device[]> {
  return client.request(zDevice.array(), { url: '/devices' });
}
