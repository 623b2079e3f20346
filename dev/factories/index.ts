export * from './buildBillRecords';
export * from './buildDraft';
export * from './buildRecords';
export * from './buildSyncRecords';
export * from './createTestShop';
export * from './buildLineReturn';
