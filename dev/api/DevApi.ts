import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import axios, { isAxiosError, type AxiosInstance } from 'axios';

import type { OtpVerifyRequest, SignInResponse } from '~/shared/api';

const STARTUP_TIMEOUT_MILLISECONDS = 60_000;
const POLL_INTERVAL_MILLISECONDS = 300;

type DeviceIdentity = Pick<OtpVerifyRequest, 'deviceName' | 'installationId'>;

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

  async waitUntilHealthy(): Promise<void> {
    const deadline = Date.now() + STARTUP_TIMEOUT_MILLISECONDS;
    while (Date.now() < deadline) {
      await setTimeout(POLL_INTERVAL_MILLISECONDS);
      const response = await this.createClient()
        .get('/health')
        .catch(() => null);
      if (response) return;
    }
    throw new Error(
      `${this.baseUrl}/health did not respond within ${STARTUP_TIMEOUT_MILLISECONDS} ms`
    );
  }

  /** Returns the last code sent to `phone`, which is in E.164 format. */
  async getSignInCode(phone: string): Promise<string> {
    const response = await this.createClient().get<{ code: string }>('/dev/sms', {
      params: { phone },
    });
    return response.data.code;
  }

  /** Signs in, by default as a new installation. */
  async signIn(phone: string, device: Partial<DeviceIdentity> = {}): Promise<SignInResponse> {
    const client = this.createClient();
    await client.post('/auth/otp/request', { phone });
    const response = await client.post<SignInResponse>('/auth/otp/verify', {
      phone,
      code: await this.getSignInCode(phone),
      installationId: device.installationId ?? randomUUID(),
      deviceName: device.deviceName ?? 'Redmi 12',
      knownDevices: [],
    });
    return response.data;
  }
}
