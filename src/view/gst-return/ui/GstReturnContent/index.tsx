import { View } from 'react-native';

import type { GstReturn } from '~/entity/gst-return/core';
import { useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { IconTile, ListRow, Notice, SectionHeader } from '~/shared/ui';

import { messages } from '../../locales';
import { listFileTables } from '../../model/createGstReport';
import { FilingProblems } from '../FilingProblems';
import { SyncWarning } from './SyncWarning';
import { TaxSummary } from './TaxSummary';

export function GstReturnContent({ gstReturn }: { gstReturn: GstReturn }) {
  const t = useTranslation(messages);
  const { tables, totals, problems, unreportedBills } = gstReturn;
  return (
    <>
      <SyncWarning />
      {tables.length > 0 ? (
        <>
          <TaxSummary totals={totals} />
          <FilingProblems problems={problems} />
        </>
      ) : (
        <Notice message={t('noReturn')} />
      )}
      {unreportedBills.count > 0 && (
        <Notice
          message={t('unreportedBills', {
            count: unreportedBills.count,
            amount: formatMoney(unreportedBills.totalPaise),
          })}
        />
      )}
      <View>
        <SectionHeader title={t('files')} />
        {listFileTables(gstReturn).map(({ name, rows }) => (
          <ListRow
            key={name}
            leading={<IconTile icon="document-text-outline" tone="secondary" />}
            title={t(name)}
            subtitle={`${name} · ${t('rowCount', { count: rows.length })}`}
          />
        ))}
      </View>
    </>
  );
}
