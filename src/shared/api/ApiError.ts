import type { ErrorCode, RecordRejection } from './generated/types.gen';

export type ApiErrorCode =
  ErrorCode | 'records_rejected' | 'network_unreachable' | 'timeout' | 'invalid_response';

interface ApiErrorDetails {
  status?: number;
  remainingAttempts?: number | null;
  retryAfterSeconds?: number | null;
  rejections?: RecordRejection[];
}

/** A failed call. It holds no request or response body, so it is safe in a crash report. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    route: string,
    readonly code: ApiErrorCode,
    readonly details: ApiErrorDetails = {}
  ) {
    super(`${route} failed: code=${code}, status=${details.status ?? 'none'}`);
  }

  get isAccessRefused(): boolean {
    return this.details.status === 401 || this.details.status === 403;
  }
}
