import { useState } from 'react';
import { View } from 'react-native';

import type { FilingProblem } from '~/entity/gst-return/core';
import { reportMessages } from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import { IconTile, ListRow, Notice, SectionHeader } from '~/shared/ui';

import { messages } from '../../locales';
import { ProblemSheet } from './ProblemSheet';

export function FilingProblems({ problems }: { problems: readonly FilingProblem[] }) {
  const t = useTranslation(messages);
  const translateReport = useTranslation(reportMessages);
  const [openProblem, setOpenProblem] = useState<FilingProblem | null>(null);

  function formatTitle({ kind, product }: FilingProblem): string {
    return kind === 'missingHsn' ? t(kind, { product: product?.name ?? '' }) : t(kind);
  }

  if (problems.length === 0) return <Notice tone="primary" message={t('noProblems')} />;
  return (
    <View>
      <SectionHeader title={t('problems')} />
      {problems.map((problem) => (
        <ListRow
          key={problem.product?.id ?? problem.kind}
          hasChevron
          leading={<IconTile icon="warning-outline" tone="warning" />}
          title={formatTitle(problem)}
          subtitle={translateReport('billCount', { count: problem.documents.length })}
          onPress={() => setOpenProblem(problem)}
        />
      ))}
      {openProblem && (
        <ProblemSheet
          problem={openProblem}
          title={formatTitle(openProblem)}
          onClose={() => setOpenProblem(null)}
        />
      )}
    </View>
  );
}
