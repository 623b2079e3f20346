import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';
import type { DateRange } from '~/shared/lib';

import { Button } from '../Button';
import { Chip } from '../Chip';
import { DateField } from '../DateField';
import { useToday } from '../hooks/useToday';
import { messages } from '../locales';
import { findDatePreset, listDatePresets } from './listDatePresets';

interface DateRangeFormProps {
  value: DateRange | null;
  onChange: (range: DateRange) => void;
  onClear?: () => void;
}

export function DateRangeForm({ value, onChange, onClear }: DateRangeFormProps) {
  const t = useTranslation(messages);
  const today = useToday();
  const [draft, setDraft] = useState(value ?? { startDate: today, endDate: today });
  const selectedKey = value && findDatePreset(value, today)?.key;

  // A bound that crosses the other also moves it, so the range is never inverted.
  function setStartDate(startDate: string) {
    setDraft({ startDate, endDate: startDate > draft.endDate ? startDate : draft.endDate });
  }

  function setEndDate(endDate: string) {
    setDraft({ startDate: endDate < draft.startDate ? endDate : draft.startDate, endDate });
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-x-2">
        {onClear && <Chip label={t('allDates')} isSelected={value === null} onPress={onClear} />}
        {listDatePresets(today).map(({ key, range }) => (
          <Chip
            key={key}
            label={t(key)}
            isSelected={key === selectedKey}
            onPress={() => onChange(range)}
          />
        ))}
      </View>
      <View>
        <View className="flex-row gap-3">
          <DateField
            label={t('startDate')}
            value={draft.startDate}
            onChange={setStartDate}
            className="flex-1"
          />
          <DateField
            label={t('endDate')}
            value={draft.endDate}
            onChange={setEndDate}
            className="flex-1"
          />
        </View>
        <Button label={t('applyDates')} onPress={() => onChange(draft)} />
      </View>
    </>
  );
}
