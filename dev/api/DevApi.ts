import { randomUUID } from 'node:crypto';

import axios, { isAxiosError, type AxiosInstance } from 'axios';

import type { SignInResponse } from '~/shared/api';

/** A Node client of the dev server, for setting up data as a phone would. */
export class DevApi {
  constructor(readonly baseUrl: string) {}

  createClient(accessToken?: string): AxiosInstance {
    const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
    const client = axios.create({ baseURL: this.baseUrl, headers, proxy: false });
    client.interceptors.response.use(null, (error: unknown) => {
      if (!isAxiosError(error) || !error.response) throw error;
      const { config, status } = error.response;
      const body = JSON.stringify(error.response.data);
      throw new Error(`${config.url} returned status ${status}: ${body}`);
    });
    return client;
  }

  /** Returns the last code sent to `phone`, which is in E.164 format. */
  async getSignInCode(phone: string): Promise<string> {
    const response = await this.createClient().get<{ code: string }>('/dev/sms', {
      params: { phone },
    });
    return response.data.code;
  }

  /** Signs in as a new installation. */
  async signIn(phone: string, deviceName = 'Redmi 12'): Promise<SignInResponse> {
    const client = this.createClient();
    await client.post('/auth/otp/request', { phone });
    const response = await client.post<SignInResponse>('/auth/otp/verify', {
      phone,
      code: await this.getSignInCode(phone),
      installationId: randomUUID(),
      deviceName,
      knownDevices: [],
    });
    return response.data;
  }
}
