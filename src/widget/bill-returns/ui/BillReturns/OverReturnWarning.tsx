import type { BillRecord } from '~/shared/api';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { Notice } from '~/shared/ui';

import { messages } from '../../locales';

interface OverReturnWarningProps {
  bill: BillRecord;
  remainingQuantities: readonly number[];
}

export function OverReturnWarning({ bill, remainingQuantities }: OverReturnWarningProps) {
  const t = useTranslation(messages);
  const { formatQuantityWithUnit } = useFormatter();
  const excessItems = bill.lines.flatMap(({ name, unit }, lineIndex) => {
    const excessMilli = -(remainingQuantities[lineIndex] ?? 0);
    return excessMilli > 0 ? [`${name} (${formatQuantityWithUnit(excessMilli, unit)})`] : [];
  });
  if (excessItems.length === 0) return null;
  return (
    <Notice
      tone="danger"
      title={t('overReturnTitle')}
      message={t('overReturnMessage', { items: excessItems.join(', ') })}
    />
  );
}
