import { useState } from 'react';

import { useFormatter, useTranslation } from '~/shared/i18n';
import type { DateRange } from '~/shared/lib';

import { Chip } from '../Chip';
import { useToday } from '../hooks/useToday';
import { messages } from '../locales';
import { Sheet } from '../Sheet';
import { DateRangeForm } from './DateRangeForm';
import { findDatePreset } from './listDatePresets';

interface DateRangeFilterProps {
  /** Null stands for all dates. */
  value: DateRange | null;
  onChange: (range: DateRange) => void;
  /** Adds the "All dates" preset. */
  onClear?: () => void;
}

/** A chip that opens a sheet of presets and a custom range. */
export function DateRangeFilter({ value, onChange, onClear }: DateRangeFilterProps) {
  const t = useTranslation(messages);
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function getLabel(): string {
    if (!value) return t('allDates');
    const preset = findDatePreset(value, today);
    return preset ? t(preset.key) : formatDateRange(value.startDate, value.endDate);
  }

  function handleChange(range: DateRange) {
    setIsOpen(false);
    onChange(range);
  }

  function handleClear() {
    setIsOpen(false);
    onClear?.();
  }

  return (
    <>
      <Chip
        hasMenu
        icon="calendar-outline"
        label={getLabel()}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('period')}>
        <DateRangeForm value={value} onChange={handleChange} onClear={onClear && handleClear} />
      </Sheet>
    </>
  );
}
