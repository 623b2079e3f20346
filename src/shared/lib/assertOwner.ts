/** Throws unless `member` is the shop's owner. `action` completes "Only the owner can". */
export function assertOwner(member: { isOwner: boolean }, action: string): void {
  if (!member.isOwner) throw new Error(`Only the owner can ${action}; the session role is staff`);
}
