import { createTranslator } from '~/shared/i18n/core';

import { messages } from '../locales';
import { describeSyncState } from '../model/describeSyncState';

const t = createTranslator(messages, 'en');
const SYNCED = { isOnline: true, failure: null, unsentCount: 0, failedCount: 0 };

describe('describeSyncState', () => {
  it('returns null when everything is synced', () => {
    expect(describeSyncState(SYNCED, t)).toBeNull();
  });

  it.each([
    [{ isOnline: false }, 'No internet. You can keep working.'],
    [{ isOnline: false, unsentCount: 2 }, 'No internet. 2 records are safe on this phone.'],
    [{ failure: 'server', unsentCount: 1 }, '1 record is waiting to sync.'],
    [{ failure: 'storage' }, 'Sync has stopped. This phone may be full.'],
    [{ isOnline: false, unsentCount: 3, failedCount: 1 }, '1 record could not sync. See why.'],
  ] as const)('describes %j', (changes, expectedMessage) => {
    expect(describeSyncState({ ...SYNCED, ...changes }, t)?.message).toBe(expectedMessage);
  });
});
