import { getSyncHeadline } from '../model/getSyncHeadline';

const IDLE_STATUS = { isOnline: true, isSyncing: false, failure: null };

test.each([
  ['synced', {}, 0],
  ['incomplete', {}, 1],
  ['unreachable', { failure: 'server' }, 0],
  ['offline', { isOnline: false, failure: 'server' }, 1],
  ['storageFailure', { isOnline: false, failure: 'storage' }, 1],
])('returns %s for status %j and unsentCount %i', (expectedKey, status, unsentCount) => {
  expect(getSyncHeadline({ ...IDLE_STATUS, ...status }, unsentCount).key).toBe(expectedKey);
});
