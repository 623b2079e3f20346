import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';
import { SegmentedControl, useToday } from '~/shared/ui';

import { reportMessages } from '../../locales';
import { changePeriodKind, type Period, type PeriodKind } from '../../model/period';
import { PeriodStepper } from '../PeriodStepper';

interface PeriodPickerProps {
  kinds: readonly PeriodKind[];
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ kinds, period, onChange }: PeriodPickerProps) {
  const t = useTranslation(reportMessages);
  const today = useToday();
  return (
    <View>
      <SegmentedControl
        accessibilityLabel={t('period')}
        options={kinds.map((kind) => ({ value: kind, label: t(kind) }))}
        value={period.kind}
        onChange={(kind) => onChange(changePeriodKind(period, kind, today))}
      />
      <PeriodStepper period={period} onChange={onChange} />
    </View>
  );
}
