import { getOutstanding } from '~/entity/ledger';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { ActionTile, IconButton } from '~/shared/ui';

import { messages } from '../../locales';
import { useSendReminder } from '../useSendReminder';

interface ReminderButtonProps {
  customerId: string;
  variant?: 'tile' | 'icon';
}

/** Disabled when the customer has no phone number or no dues. */
export function ReminderButton({ customerId, variant = 'tile' }: ReminderButtonProps) {
  const t = useTranslation(messages);
  const store = useShopStore();
  const sendReminder = useSendReminder();
  const customer = store.catalogue.customer.get(customerId);
  const props = {
    icon: 'logo-whatsapp',
    isDisabled: !customer?.phone || getOutstanding(store, customerId) <= 0,
    onPress: () => sendReminder(customerId),
  } as const;

  if (variant === 'tile') return <ActionTile {...props} label={t('remind')} />;
  return (
    <IconButton
      {...props}
      variant="tonal"
      accessibilityLabel={
        customer?.phone ? t('remindCustomer', { name: customer.name }) : t('noPhone')
      }
    />
  );
}
