import { useState } from 'react';
import { View } from 'react-native';

import { useFormatter, useTranslation } from '~/shared/i18n';
import {
  addCalendarMonths,
  getMonthRange,
  splitIntoBatches,
  type CalendarDate,
} from '~/shared/lib';
import { Button, IconButton, Sheet, Text, useToday } from '~/shared/ui';

import { batchMessages } from '../../locales/batch';

const COLUMN_COUNT = 3;

interface MonthSheetProps {
  value: CalendarDate | null;
  /** Receives the last day of the chosen month. */
  onChange: (date: CalendarDate) => void;
  onClose: () => void;
}

function listMonthEnds(year: number): CalendarDate[] {
  return Array.from(
    { length: 12 },
    (_, monthIndex) => getMonthRange(addCalendarMonths(`${year}-01-01`, monthIndex)).endDate
  );
}

export function MonthSheet({ value, onChange, onClose }: MonthSheetProps) {
  const t = useTranslation(batchMessages);
  const { formatMonth, formatShortMonth } = useFormatter();
  const today = useToday();
  const [year, setYear] = useState(Number((value ?? today).slice(0, 4)));

  function selectMonth(date: CalendarDate) {
    onChange(date);
    onClose();
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('expiryMonth')}>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          variant="tonal"
          accessibilityLabel={t('previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="title" aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="tonal"
          accessibilityLabel={t('nextYear')}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View className="gap-2">
        {splitIntoBatches(listMonthEnds(year), COLUMN_COUNT).map((dates, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-2">
            {dates.map((date) => (
              <Button
                key={date}
                variant={date === value ? 'primary' : 'neutral'}
                label={formatShortMonth(date)}
                accessibilityLabel={formatMonth(date)}
                className="flex-1"
                onPress={() => selectMonth(date)}
              />
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}
