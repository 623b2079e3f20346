import type { BillRecord } from '~/shared/api';
import { commonMessages, useFormatter, useTranslation } from '~/shared/i18n';
import { formatPhone } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { Text } from '~/shared/ui';

import { messages } from '../../locales';

/** Says who made the bill, and when it was entered. */
export function BillOrigin({ bill }: { bill: BillRecord }) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const { formatDateTime } = useFormatter();
  const author = useShopStore().state.members.find(({ id }) => id === bill.authorId);

  function getAuthorName(): string {
    if (!author) return t('phoneLetter', { letter: bill.deviceLetter });
    return (
      author.name ??
      (author.role === 'owner' ? translateCommon('owner') : formatPhone(author.phone))
    );
  }

  return (
    <Text variant="caption" color="secondary" className="text-center">
      {t('madeBy', { name: getAuthorName(), time: formatDateTime(bill.updatedAt) })}
    </Text>
  );
}
