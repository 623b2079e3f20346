import { useTranslation } from '~/shared/i18n';
import { formatPhone } from '~/shared/lib';
import { MAHARASHTRA_STATE_CODE, useZodForm } from '~/shared/ui';

import { messages } from '../locales';
import { createShopSetupSchema } from '../model/shopSchemas';

export function useShopSetupForm(ownerPhone: string) {
  const t = useTranslation(messages);
  return useZodForm(createShopSetupSchema(t), {
    name: '',
    phone: formatPhone(ownerPhone),
    gstin: '',
    stateCode: MAHARASHTRA_STATE_CODE,
    billPrefix: 'KK',
  });
}
