export { ApiError, type ApiErrorCode } from './ApiError';
export { createApiClient, type ApiClient } from './createApiClient';
export type * from './generated/types.gen';
export * from './generated/zod.gen';
export { syncRecordSchema } from './syncRecordSchema';
