import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';

import type { Services } from '~/shared/services/core';

import { ApiError } from './ApiError';
import { zErrorResponse, zPushRejectedResponse } from './generated/zod.gen';

const DEFAULT_TIMEOUT_MILLISECONDS = 15_000;

export interface ApiClient {
  /** Sends a request and returns its body as parsed by `schema`. Throws `ApiError`. */
  request<Body>(schema: ZodType<Body>, config: AxiosRequestConfig): Promise<Body>;
}

export function createApiClient(
  { baseUrl, adapter }: Pick<Services['server'], 'baseUrl' | 'adapter'>,
  getAccessToken?: () => string
): ApiClient {
  const http = create({ baseURL: baseUrl, adapter, timeout: DEFAULT_TIMEOUT_MILLISECONDS });
  return {
    async request(schema, config) {
      const route = `${config.method ?? 'GET'} ${config.url}`;
      const authorization = getAccessToken && { Authorization: `Bearer ${getAccessToken()}` };
      const response = await http
        .request({ ...config, headers: { ...config.headers, ...authorization } })
        .catch((error: unknown) => {
          throw convertToApiError(route, error);
        });
      const body = schema.safeParse(response.data);
      if (!body.success) throw new ApiError(route, 'invalid_response', { status: response.status });
      return body.data;
    },
  };
}

function convertToApiError(route: string, error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new ApiError(route, isTimeout ? 'timeout' : 'network_unreachable');
  }
  const { status } = error.response;
  const body = zPushRejectedResponse.or(zErrorResponse).safeParse(error.response.data);
  if (!body.success) return new ApiError(route, 'invalid_response', { status });
  if (body.data.code === 'records_rejected') {
    return new ApiError(route, body.data.code, { status, rejections: body.data.rejections });
  }
  const { code, remainingAttempts, retryAfterSeconds } = body.data;
  return new ApiError(route, code, { status, remainingAttempts, retryAfterSeconds });
}
