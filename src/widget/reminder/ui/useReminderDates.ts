import { useQuery } from '@tanstack/react-query';

import { useShopStore } from '~/shared/storage';

import { readReminderDates } from '../api/reminderDates';

export const REMINDER_DATES_QUERY_NAME = 'reminderDates';

export function useReminderDates() {
  const store = useShopStore();
  return useQuery({
    queryKey: [REMINDER_DATES_QUERY_NAME, store.session.shopId],
    queryFn: () => readReminderDates(store),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
}
