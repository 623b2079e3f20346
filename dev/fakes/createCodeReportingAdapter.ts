import axios, { getAdapter, type AxiosAdapter } from 'axios';

import type { FakeDevice } from './fakeDevice';

/** Returns an HTTP adapter that records the dev server's SMS or mail after each request for a code. */
export function createCodeReportingAdapter(baseUrl: string, device: FakeDevice): AxiosAdapter {
  const sendRequest = getAdapter('xhr');
  return async (config) => {
    const response = await sendRequest(config);
    if (config.url?.endsWith('/auth/otp/request') && response.status < 300) {
      const { phone } = JSON.parse(config.data as string) as { phone: string };
      const sms = await axios.get<{ text: string }>(`${baseUrl}/dev/sms`, { params: { phone } });
      device.recordCall({ kind: 'signInCode', phone, text: sms.data.text });
    }
    if (config.url?.endsWith('/mail-address/request') && response.status < 300) {
      const { address } = JSON.parse(config.data as string) as { address: string };
      const mail = await axios.get<{ text: string }>(`${baseUrl}/dev/mail`, {
        params: { address },
      });
      device.recordCall({ kind: 'mailCode', text: mail.data.text });
    }
    return response;
  };
}
