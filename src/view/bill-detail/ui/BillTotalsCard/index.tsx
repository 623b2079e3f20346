import { billMessages, groupTaxByRate, sumGross, type TaxGroup } from '~/entity/bill';
import type { BillRecord } from '~/shared/api';
import { commonMessages, useFormatter, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Amount, Card, Divider, ValueRow } from '~/shared/ui';

import { messages } from '../../locales';

function listTaxRows({ gstRate, cgstPaise, sgstPaise, igstPaise }: TaxGroup) {
  return [
    { label: `CGST ${gstRate / 2}%`, paise: cgstPaise },
    { label: `SGST ${gstRate / 2}%`, paise: sgstPaise },
    { label: `IGST ${gstRate}%`, paise: igstPaise },
  ].filter(({ paise }) => paise > 0);
}

export function BillTotalsCard({ bill }: { bill: BillRecord }) {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  const translateCommon = useTranslation(commonMessages);
  const { formatState } = useFormatter();
  const isGst = bill.billType === 'GST';

  return (
    <Card className="gap-0.5" testID="bill-totals">
      {(!isGst || bill.discountPaise > 0) && (
        <ValueRow label={t('subtotal')} value={formatMoney(sumGross(bill.lines))} />
      )}
      {bill.discountPaise > 0 && (
        <ValueRow label={translateBill('discount')} value={formatMoney(-bill.discountPaise)} />
      )}
      {isGst && (
        <ValueRow label={translateBill('taxable')} value={formatMoney(bill.taxablePaise)} />
      )}
      {groupTaxByRate(bill.lines)
        .flatMap(listTaxRows)
        .map(({ label, paise }) => (
          <ValueRow key={label} label={label} value={formatMoney(paise)} />
        ))}
      {isGst && bill.isInterState && bill.buyer && (
        <ValueRow label={t('placeOfSupply')} value={formatState(bill.buyer.stateCode)} />
      )}
      {bill.roundOffPaise !== 0 && (
        <ValueRow
          label={translateBill('roundOff')}
          value={<Amount isSigned paise={bill.roundOffPaise} />}
        />
      )}
      <Divider />
      <ValueRow isTotal label={translateCommon('total')} value={formatMoney(bill.totalPaise)} />
    </Card>
  );
}
