import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useLanguage } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { useShopStore } from '~/shared/storage';

import { readReminderDates } from '../api/reminderDates';
import { sendReminder } from '../api/sendReminder';

const QUERY_NAME = 'reminderDates';

export function useReminderDates() {
  const store = useShopStore();
  return useQuery({
    queryKey: [QUERY_NAME, store.session.shopId],
    queryFn: () => readReminderDates(store),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
}

export function useSendReminder(): (customerId: string) => Promise<void> {
  const store = useShopStore();
  const services = useServices();
  const language = useLanguage();
  const queryClient = useQueryClient();
  return async (customerId) => {
    await sendReminder(store, services, customerId, language);
    await queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });
  };
}
