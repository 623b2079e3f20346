export * from './buildBillWithTotal';
export * from './buildOpeningBalance';

export * from './buildBillRecords';
export * from './buildDraft';
export * from './buildRecords';
export * from './buildSyncRecords';
export * from './createTestAccount';
export * from './createTestShop';

export * from './buildSalesReturn';
