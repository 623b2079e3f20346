import { useState } from 'react';
import { View } from 'react-native';

import { useFormatter, useTranslation } from '~/shared/i18n';
import { DatePicker, Icon, IconButton, Pressable, Text, useToday } from '~/shared/ui';

import { reportMessages } from '../../locales';
import { formatPeriod } from '../../model/formatPeriod';
import { getNextPeriod, getPeriod, getPreviousPeriod, type Period } from '../../model/period';

interface PeriodStepperProps {
  period: Period;
  onChange: (period: Period) => void;
}

/** Steps through periods up to the current one. A day can also be picked from a calendar. */
export function PeriodStepper({ period, onChange }: PeriodStepperProps) {
  const t = useTranslation(reportMessages);
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = formatPeriod(period, useFormatter());
  const title = (
    <Text variant="bodyStrong" aria-live="polite" className="shrink text-center">
      {label}
    </Text>
  );

  return (
    <View className="-mx-3 flex-row items-center justify-between">
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('previousPeriod')}
        onPress={() => onChange(getPreviousPeriod(period))}
      />
      {period.kind === 'day' ? (
        <Pressable
          aria-label={t('pickDate', { date: label })}
          onPress={() => setIsPickerOpen(true)}
          className="min-h-12 shrink flex-row items-center gap-2 px-3">
          <Icon name="calendar-outline" size={18} color="secondary" />
          {title}
        </Pressable>
      ) : (
        title
      )}
      <IconButton
        icon="chevron-forward"
        accessibilityLabel={t('nextPeriod')}
        isDisabled={period.endDate >= today}
        onPress={() => onChange(getNextPeriod(period))}
      />
      <DatePicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={period.startDate}
        maximumDate={today}
        onChange={(date) => onChange(getPeriod('day', date))}
      />
    </View>
  );
}
