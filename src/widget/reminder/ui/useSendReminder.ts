import { useQueryClient } from '@tanstack/react-query';
import { useLanguage } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { useShopStore } from '~/shared/storage';
import { sendReminder } from '../api/sendReminder';
import { REMINDER_DATES_QUERY_NAME } from './useReminderDates';

export function useSendReminder(): (customerId: string) => Promise<void> {
  const store = useShopStore();
  const services = useServices();
  const language = useLanguage();
  const queryClient = useQueryClient();
  return async (customerId) => {
    await sendReminder(store, services, customerId, language);
    await queryClient.invalidateQueries({ queryKey: [REMINDER_DATES_QUERY_NAME] });
  };
}
