import type { CustomerRecord } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { useToast } from '~/shared/ui';

import { restoreCustomer } from '../api/restoreCustomer';
import { messages } from '../locales';

export function useRestoreCustomer(): (customer: CustomerRecord) => Promise<void> {
  const t = useTranslation(messages);
  const store = useShopStore();
  const { showSuccess } = useToast();
  return async ({ id, name }) => {
    await restoreCustomer(store, id);
    showSuccess(t('restored', { name }));
  };
}
