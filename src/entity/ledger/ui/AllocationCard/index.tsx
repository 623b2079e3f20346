import type { ReactNode } from 'react';

import { useTranslation } from '~/shared/i18n';
import { formatMoney, sumItems } from '~/shared/lib';
import { Card, Text, ValueRow } from '~/shared/ui';

import { messages } from '../../locales';
import type { CreditSummary } from '../../model/summarizeCredit';
import { AllocationRow } from './AllocationRow';

/** Further debits share one row, so that a preview stays fast for an account of any size. */
const MAX_ROW_COUNT = 20;

interface AllocationCardProps {
  title: string;
  summary: CreditSummary;
  /** Rendered after the rows. */
  children?: ReactNode;
}

/** The debits that a payment is allocated to, and its unallocated remainder. */
export function AllocationCard({ title, summary, children }: AllocationCardProps) {
  const t = useTranslation(messages);
  const otherDebits = summary.debits.slice(MAX_ROW_COUNT);
  return (
    <Card testID="allocations" className="gap-0.5">
      <Text variant="captionStrong" color="secondary">
        {title}
      </Text>
      {summary.debits.slice(0, MAX_ROW_COUNT).map((item) => (
        <AllocationRow key={item.debit.id} {...item} />
      ))}
      {otherDebits.length > 0 && (
        <ValueRow
          label={t('moreDebits', { count: otherDebits.length })}
          value={formatMoney(sumItems(otherDebits, (item) => item.allocatedPaise))}
        />
      )}
      {summary.unallocatedPaise > 0 && (
        <ValueRow
          label={t('unallocated')}
          value={formatMoney(summary.unallocatedPaise)}
          color="primary"
        />
      )}
      {children}
    </Card>
  );
}
