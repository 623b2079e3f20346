import { useState } from 'react';
import { View } from 'react-native';

import { useFormatter, useTranslation } from '~/shared/i18n';
import { getMonthRange } from '~/shared/lib';
import { DateField, Field, PickerField, SegmentedControl, useToday } from '~/shared/ui';

import { batchMessages } from '../../locales/batch';
import type { ExpiryInput } from '../../model/batchSchemas';
import { getExpiryState } from '../../model/expiry';
import { MonthSheet } from './MonthSheet';

const PRECISIONS = ['month', 'date', 'none'] as const;

interface ExpiryFieldProps {
  value: ExpiryInput;
  onChange: (value: ExpiryInput) => void;
  error?: string;
}

/** Takes an expiry as labels print it: a month, a date, or none. */
export function ExpiryField({ value: { precision, date }, onChange, error }: ExpiryFieldProps) {
  const t = useTranslation(batchMessages);
  const { formatDate, formatMonth } = useFormatter();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function changePrecision(nextPrecision: ExpiryInput['precision']) {
    const nextDate = date && nextPrecision === 'month' ? getMonthRange(date).endDate : date;
    onChange({ precision: nextPrecision, date: nextDate });
  }

  function getHint(): string | undefined {
    if (date === null) return undefined;
    if (getExpiryState(date, today) === 'expired') return t('alreadyExpired');
    return t('sellableUntil', { date: formatDate(date) });
  }

  return (
    <View>
      <Field label={t('expiry')} className={precision === 'none' ? '' : '-mb-3'}>
        <SegmentedControl
          accessibilityLabel={t('expiry')}
          options={PRECISIONS.map((value) => ({ value, label: t(value) }))}
          value={precision}
          onChange={changePrecision}
        />
      </Field>
      {precision === 'month' && (
        <PickerField
          label={t('expiryMonth')}
          icon="calendar-outline"
          text={date ? formatMonth(date) : undefined}
          error={error}
          hint={getHint()}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {precision === 'date' && (
        <DateField
          label={t('expiryDate')}
          value={date}
          error={error}
          hint={getHint()}
          onChange={(nextDate) => onChange({ precision, date: nextDate })}
        />
      )}
      {isSheetOpen && (
        <MonthSheet
          value={date}
          onChange={(nextDate) => onChange({ precision, date: nextDate })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
