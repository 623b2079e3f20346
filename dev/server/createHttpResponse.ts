import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { RecordRejection } from '~/shared/api';

/** Builds the response of an axios adapter. Throws an `AxiosError` if `status` is 400 or more. */
export function createHttpResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: object
): AxiosResponse {
  const response = { config, status, statusText: '', headers: {}, data: JSON.stringify(body) };
  if (status < 400) return response;
  throw new AxiosError(`Request failed with status ${status}`, undefined, config, null, response);
}

export function createRejectionResponse(
  config: InternalAxiosRequestConfig,
  rejections: RecordRejection[]
): AxiosResponse {
  return createHttpResponse(config, 422, { code: 'records_rejected', message: '', rejections });
}
