import { View } from 'react-native';
import { getMemberName } from '~/entity/member/core';
import { reportMessages, type MemberTotals } from '~/entity/report';
import { useLanguage, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Avatar, Divider, Text, ValueRow } from '~/shared/ui';
import { messages } from '../../locales';
import { CounterRows } from '../CounterRows';

export function MemberCard({ totals }: { totals: MemberTotals }) {
  const t = useTranslation(messages);
  const translateReport = useTranslation(reportMessages);
  const name = getMemberName(totals.member, useLanguage());
  return (
    <View testID="member-totals" className="rounded-2xl border border-border px-4 py-3">
      <View className="flex-row items-center gap-3 pb-2">
        <Avatar name={name} />
        <View className="flex-1">
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="secondary">
            {translateReport('billCount', { count: totals.billCount })}
          </Text>
        </View>
      </View>
      <CounterRows totals={totals} />
      <Divider />
      <ValueRow label={t('drawerPaise')} value={formatMoney(totals.drawerPaise)} color="primary" />
    </View>
  );
}
