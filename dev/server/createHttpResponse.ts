import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

/** Answers from an axios adapter: returns a success, and throws for a status of 400 or more. */
export function createHttpResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: object
): AxiosResponse {
  const response = { config, status, statusText: '', headers: {}, data: JSON.stringify(body) };
  if (status < 400) return response;
  throw new AxiosError(`Request failed with status ${status}`, undefined, config, null, response);
}
