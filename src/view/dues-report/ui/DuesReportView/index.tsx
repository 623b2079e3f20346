import { useMemo, useState } from 'react';

import {
  filterDues,
  listDues,
  listVillageDues,
  reportMessages,
  SummaryCard,
  type DuesFilter,
} from '~/entity/report';
import { useTranslation, type Language } from '~/shared/i18n';
import { sumItems } from '~/shared/lib';
import { useShopValue } from '~/shared/storage';
import { Button, EmptyState, List, NoResults, Screen, useToday } from '~/shared/ui';
import { ShareReportButton } from '~/widget/report-share';

import { messages } from '../../locales';
import { createDuesReport } from '../../model/createDuesReport';
import { AgeBands } from '../AgeBands';
import { DuesFilters } from '../DuesFilters';
import { DuesRow } from '../DuesRow';

const DEFAULT_FILTER: DuesFilter = { villageKey: null, band: null, sortOrder: 'amount' };

export function DuesReportView() {
  const t = useTranslation(messages);
  const translateReport = useTranslation(reportMessages);
  const today = useToday();
  const allDues = useShopValue(listDues);
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const { villages, villageDues, rows } = useMemo(
    () => ({
      villages: listVillageDues(allDues),
      villageDues: filterDues(allDues, { ...filter, band: null }),
      rows: filterDues(allDues, filter),
    }),
    [allDues, filter]
  );

  if (allDues.length === 0) {
    return (
      <Screen title={translateReport('dues')}>
        <EmptyState icon="wallet-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
      </Screen>
    );
  }

  function createReport(language: Language) {
    const village = villages.find(({ key }) => key === filter.villageKey);
    const filterLabels = [
      ...(village ? [village.name || t('noVillage')] : []),
      ...(filter.band ? [t(filter.band)] : []),
    ];
    return createDuesReport(rows, { today, filterLabels }, language);
  }

  return (
    <Screen
      title={translateReport('dues')}
      isScrollable={false}
      actions={<ShareReportButton createReport={createReport} />}
      toolbar={<DuesFilters villages={villages} filter={filter} onChange={setFilter} />}>
      <List
        items={rows}
        getKey={({ customer }) => customer.id}
        renderItem={(dues) => <DuesRow dues={dues} />}
        header={
          <SummaryCard
            label={translateReport('customerCount', { count: villageDues.length })}
            paise={sumItems(villageDues, (row) => row.duePaise)}
            color="danger">
            <AgeBands
              dues={villageDues}
              selectedBand={filter.band}
              onChange={(band) => setFilter({ ...filter, band })}
            />
          </SummaryCard>
        }
        empty={
          <NoResults>
            <Button
              variant="secondary"
              label={t('showAll')}
              onPress={() => setFilter(DEFAULT_FILTER)}
            />
          </NoResults>
        }
      />
    </Screen>
  );
}
