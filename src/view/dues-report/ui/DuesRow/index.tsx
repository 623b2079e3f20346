import { router } from 'expo-router';

import { getAgeBand, type CustomerDues } from '~/entity/report';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { Amount, Badge, ListRow } from '~/shared/ui';
import { ReminderButton } from '~/widget/reminder';

import { messages } from '../../locales';
import { BAND_TONES } from '../../model/bandTones';

export function DuesRow({ dues: { customer, duePaise, ageDays } }: { dues: CustomerDues }) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const ageLabel = ageDays === 0 ? translateCommon('today') : t('age', { count: ageDays });
  return (
    <ListRow
      testID="dues-row"
      title={customer.name}
      subtitle={customer.village}
      value={<Amount paise={duePaise} />}
      valueCaption={<Badge tone={BAND_TONES[getAgeBand(ageDays)]} label={ageLabel} />}
      action={<ReminderButton customerId={customer.id} variant="icon" />}
      onPress={() => router.navigate(`/customers/${customer.id}`)}
    />
  );
}
