import { findMember, getMemberName } from '~/entity/member';
import type { BillRecord } from '~/shared/api';
import { useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Text } from '~/shared/ui';

import { messages } from '../../locales';

/** Shows the bill's author and entry time. */
export function BillOrigin({ bill }: { bill: BillRecord }) {
  const t = useTranslation(messages);
  const language = useLanguage();
  const { formatDateTime } = useFormatter();
  const author = findMember(useShopStore(), bill.authorId);

  return (
    <Text variant="caption" color="secondary" className="text-center">
      {t('madeBy', { name: getMemberName(author, language), time: formatDateTime(bill.updatedAt) })}
    </Text>
  );
}
