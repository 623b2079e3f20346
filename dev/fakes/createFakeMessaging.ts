import type { Services } from '~/shared/services/core';

import type { FakeDevice } from './fakeDevice';

export function createFakeMessaging({
  state,
  recordCall,
}: FakeDevice): Pick<Services, 'share' | 'links' | 'sms'> {
  return {
    share: {
      shareText: async (text) => recordCall({ kind: 'shareText', text }),
      shareFiles: async (files) => recordCall({ kind: 'shareFiles', files }),
      async shareFileToWhatsApp(file, phone) {
        if (state.getState().isWhatsAppInstalled) recordCall({ kind: 'whatsAppFile', phone, file });
        else recordCall({ kind: 'shareFiles', files: [file] });
      },
    },
    links: {
      async openWhatsAppChat(phone, text) {
        if (state.getState().isWhatsAppInstalled) recordCall({ kind: 'whatsAppText', phone, text });
        else recordCall({ kind: 'shareText', text });
      },
      openDialer: async (phone) => recordCall({ kind: 'dialer', phone }),
      openAppSettings: async () => recordCall({ kind: 'appSettings' }),
    },
    sms: {
      async composeMessage(phone, text) {
        const { canSendSms } = state.getState();
        if (canSendSms) recordCall({ kind: 'sms', phone, text });
        return canSendSms;
      },
    },
  };
}
