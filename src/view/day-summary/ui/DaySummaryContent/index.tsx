import { View } from 'react-native';

import { getMemberName } from '~/entity/member/core';
import { reportMessages, SummaryCard, type DaySummary, type MemberTotals } from '~/entity/report';
import { useLanguage, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Avatar, Divider, EmptyState, SectionHeader, Text, ValueRow } from '~/shared/ui';

import { messages } from '../../locales';
import { CounterRows } from '../CounterRows';

function MemberCard({ totals }: { totals: MemberTotals }) {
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

export function DaySummaryContent({ summary: { totals, members } }: { summary: DaySummary }) {
  const t = useTranslation(messages);
  if (members.length === 0) {
    return <EmptyState icon="cash-outline" title={t('emptyTitle')} message={t('emptyMessage')} />;
  }
  return (
    <>
      <SummaryCard
        label={t('drawerPaise')}
        paise={totals.drawerPaise}
        color="primary"
        caption={t('drawerCaption')}>
        <Divider />
        <CounterRows totals={totals} />
      </SummaryCard>
      <SectionHeader title={t('byMember')} />
      {members.map((member) => (
        <MemberCard key={member.memberId} totals={member} />
      ))}
    </>
  );
}
