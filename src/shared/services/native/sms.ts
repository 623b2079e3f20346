import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

import type { SmsComposer } from '../core';

export const sms: SmsComposer = {
  async composeMessage(phone, text) {
    if (!(await isAvailableAsync())) return false;
    await sendSMSAsync(phone, text);
    return true;
  },
};
