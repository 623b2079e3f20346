import { router } from 'expo-router';

import { findMember, getMemberName } from '~/entity/member';
import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { joinDetails } from '~/shared/lib';
import { isImmutableRecord, useShopStore, type UnsentRecord } from '~/shared/storage';
import { canPushRecord } from '~/shared/sync';
import { IconTile, ListRow, Text } from '~/shared/ui';

import { getRecordLabel } from '../../api/getRecordLabel';
import { messages } from '../../locales';
import { getRecordPath } from '../../model/getRecordPath';

export function UnsentRecordRow({ record, rejectionCode }: UnsentRecord) {
  const t = useTranslation(messages);
  const language = useLanguage();
  const { formatDateTime } = useFormatter();
  const store = useShopStore();

  function getCaption(): string {
    if (rejectionCode === 'invalid_record' && isImmutableRecord(record))
      return t('invalidTransaction');
    if (rejectionCode) return t(rejectionCode);
    if (canPushRecord(store.session, record)) return formatDateTime(record.updatedAt);
    return t('otherAuthor', { name: getMemberName(findMember(store, record.authorId), language) });
  }

  return (
    <ListRow
      leading={
        rejectionCode ? (
          <IconTile icon="alert-circle-outline" tone="danger" />
        ) : (
          <IconTile icon="time-outline" tone="info" />
        )
      }
      title={joinDetails([t(record.type), getRecordLabel(store, record)])}
      subtitle={
        <Text variant="caption" color={rejectionCode ? 'danger' : 'secondary'}>
          {getCaption()}
        </Text>
      }
      hasChevron
      onPress={() => router.navigate(getRecordPath(record))}
    />
  );
}
