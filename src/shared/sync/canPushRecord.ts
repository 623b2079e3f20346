import type { Session, SyncRecord } from '~/shared/api';

/** Staff may push only their own records; the rest wait for their author or the owner. */
export function canPushRecord(session: Session, record: SyncRecord): boolean {
  return session.role === 'owner' || record.authorId === session.memberId;
}
