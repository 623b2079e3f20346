export * from './buildBillRecords';
export * from './buildRecords';
export * from './buildSyncRecords';
export * from './createTestShop';
