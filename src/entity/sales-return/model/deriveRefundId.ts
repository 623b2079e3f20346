import { deriveId } from '~/shared/lib';

/** Returns the id of the refund that was paid with the return `salesReturnId`. */
export function deriveRefundId(salesReturnId: string): string {
  return deriveId(salesReturnId, 'refund');
}
