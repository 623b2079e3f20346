import { useActiveShop } from '~/entity/auth';
import { useTranslation } from '~/shared/i18n';
import { getRecordKey, useShopStore } from '~/shared/storage';
import { Button, Screen, SectionList } from '~/shared/ui';

import { messages } from '../../locales';
import { SyncSummaryCard } from '../SyncSummaryCard';
import { UnsentRecordRow } from '../UnsentRecordRow';

export function SyncStatusView() {
  const t = useTranslation(messages);
  const { scheduler } = useActiveShop();
  const unsentRecords = useShopStore().outbox.listUnsentRecords();
  const sections = [
    {
      key: 'failed',
      title: t('failed'),
      items: unsentRecords.filter((unsent) => unsent.rejectionCode),
    },
    {
      key: 'pending',
      title: t('pending'),
      items: unsentRecords.filter((unsent) => !unsent.rejectionCode),
    },
  ];
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      footer={
        <Button
          label={t('syncNow')}
          icon="sync-outline"
          onPress={() => scheduler.retryFailedRecords()}
        />
      }>
      <SectionList
        header={<SyncSummaryCard />}
        sections={sections.filter(({ items }) => items.length > 0)}
        getKey={({ record }) => `${getRecordKey(record)}/${record.updatedAt}`}
        renderItem={(unsent) => <UnsentRecordRow {...unsent} />}
      />
    </Screen>
  );
}
