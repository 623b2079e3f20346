import { router } from 'expo-router';

import { getBillPath } from '~/entity/bill';
import type { FilingProblem } from '~/entity/gst-return/core';
import { commonMessages, useFormatter, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Button, List, ListRow, Notice, Sheet } from '~/shared/ui';

import { messages } from '../../locales';

interface ProblemSheetProps {
  problem: FilingProblem;
  title: string;
  onClose: () => void;
}

/** Explains a problem and lists the bills concerned. */
export function ProblemSheet({ problem, title, onClose }: ProblemSheetProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const formatter = useFormatter();
  const { kind, product, documents } = problem;

  function openRoute(path: string) {
    onClose();
    router.navigate(path);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title}
      isScrollable={false}
      footer={
        product && (
          <Button label={t('addHsn')} onPress={() => openRoute(`/products/${product.id}/edit`)} />
        )
      }>
      <List
        header={<Notice tone="warning" message={t(`${kind}Help`)} />}
        items={documents}
        getKey={({ record }) => record.id}
        renderItem={({ record, bill, totalPaise }) => (
          <ListRow
            hasChevron
            title={record.number}
            subtitle={bill.buyer?.name ?? translateCommon('walkIn')}
            value={formatMoney(totalPaise)}
            valueCaption={formatter.formatDayMonth(record.date)}
            onPress={() => openRoute(getBillPath(bill))}
          />
        )}
      />
    </Sheet>
  );
}
