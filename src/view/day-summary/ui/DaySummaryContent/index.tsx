import { SummaryCard, type DaySummary } from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import { Divider, EmptyState, SectionHeader } from '~/shared/ui';

import { messages } from '../../locales';
import { CounterRows } from '../CounterRows';
import { MemberCard } from './MemberCard';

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
