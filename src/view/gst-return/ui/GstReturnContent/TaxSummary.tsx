import type { GstReturn } from '~/entity/gst-return/core';
import { sumTax } from '~/entity/bill';
import { SummaryCard } from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Divider, ValueRow } from '~/shared/ui';

import { messages } from '../../locales';

export function TaxSummary({ totals }: Pick<GstReturn, 'totals'>) {
  const t = useTranslation(messages);
  return (
    <SummaryCard label={t('totalTax')} paise={sumTax(totals)}>
      <Divider />
      <ValueRow label={t('taxable')} value={formatMoney(totals.taxablePaise)} />
      <ValueRow label="CGST" value={formatMoney(totals.cgstPaise)} />
      <ValueRow label="SGST" value={formatMoney(totals.sgstPaise)} />
      {totals.igstPaise !== 0 && <ValueRow label="IGST" value={formatMoney(totals.igstPaise)} />}
    </SummaryCard>
  );
}
