import { useState } from 'react';

import { reportMessages, SummaryCard } from '~/entity/report';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { addCalendarDays, formatMoney, groupItems, sumItems } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { Chip, ChipRow, EmptyState, Screen, SectionList, useToday } from '~/shared/ui';
import { ShareReportButton } from '~/widget/report-share';

import { messages } from '../../locales';
import { createExpiryReport } from '../../model/createExpiryReport';
import { listExpiringBatches, type ExpiringBatch } from '../../api/listExpiringBatches';
import { ExpiryRow } from '../ExpiryRow';

const DAY_COUNTS = [30, 90, 180, 365];
const DEFAULT_DAY_COUNT = 90;

function sumValues(rows: readonly ExpiringBatch[]): number {
  return sumItems(rows, (row) => row.valuePaise ?? 0);
}

export function ExpiryListView() {
  const t = useTranslation(messages);
  const translateReport = useTranslation(reportMessages);
  const formatter = useFormatter();
  const today = useToday();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const lastDate = addCalendarDays(today, dayCount);
  const date = formatter.formatDate(lastDate);
  const rows = listExpiringBatches(useShopStore(), lastDate);
  const rowsByTitle = groupItems(rows, ({ expiryDate }) =>
    expiryDate < today ? t('expired') : formatter.formatMonth(expiryDate)
  );
  const sections = Array.from(rowsByTitle, ([title, items]) => ({
    key: title,
    title,
    trailing: formatMoney(sumValues(items)),
    items,
  }));

  return (
    <Screen
      title={translateReport('expiryList')}
      isScrollable={false}
      actions={
        <ShareReportButton
          createReport={(language) => createExpiryReport(rows, lastDate, language)}
        />
      }
      toolbar={
        <ChipRow>
          {DAY_COUNTS.map((count) => (
            <Chip
              key={count}
              label={t('withinDays', { count })}
              isSelected={count === dayCount}
              onPress={() => setDayCount(count)}
            />
          ))}
        </ChipRow>
      }>
      {rows.length === 0 ? (
        <EmptyState
          icon="hourglass-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage', { date })}
        />
      ) : (
        <SectionList
          header={
            <SummaryCard
              label={t('summary', { date })}
              paise={sumValues(rows)}
              caption={t('caption', { count: rows.length })}
            />
          }
          sections={sections}
          getKey={({ batch }) => batch.id}
          renderItem={(row) => <ExpiryRow row={row} />}
        />
      )}
    </Screen>
  );
}
