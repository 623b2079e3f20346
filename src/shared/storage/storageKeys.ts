/** Every key carries the storage format version. */
export const STORAGE_KEY_PREFIX = 'sugi/v1/';

export function getShopKeys(shopId: string) {
  const shopPrefix = `${STORAGE_KEY_PREFIX}${shopId}/`;
  const dataPrefix = `${shopPrefix}data/`;
  return {
    // These survive sign-out.
    outboxPrefix: `${shopPrefix}outbox/`,
    sequencesKey: `${shopPrefix}sequences`,
    clearMarkerKey: `${shopPrefix}isClearing`,
    // Sign-out removes everything under `dataPrefix`.
    dataPrefix,
    documentPrefix: `${dataPrefix}document/`,
    journalPrefix: `${dataPrefix}journal/`,
    journalMarkerKey: `${dataPrefix}isJournalCommitted`,
    localValuePrefix: `${dataPrefix}local/`,
  };
}

export type ShopKeys = ReturnType<typeof getShopKeys>;
