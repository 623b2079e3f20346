import type { Member } from '~/shared/api';
import type { ShopStore } from '~/shared/storage/core';

/** Finds removed members too, since their records remain. */
export function findMember(store: ShopStore, memberId: string): Member | undefined {
  return store.state.members.find(({ id }) => id === memberId);
}
