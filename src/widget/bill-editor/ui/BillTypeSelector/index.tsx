import { router } from 'expo-router';

import { billMessages } from '~/entity/bill';
import { useTranslation } from '~/shared/i18n';
import { Notice, SegmentedControl } from '~/shared/ui';

import { messages } from '../../locales';
import type { DraftEditor } from '../../api/DraftEditor';
import { useEditorState } from '../useEditorState';

const BILL_TYPES = ['GST', 'NON_GST'] as const;

export function BillTypeSelector({ editor }: { editor: DraftEditor }) {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  const { billType, isComposition, lacksGstin } = useEditorState(
    editor,
    ({ draft, evaluation }) => ({
      billType: draft.billType,
      isComposition: evaluation.sale.shop.isComposition,
      lacksGstin: evaluation.billIssues.includes('missingGstin'),
    })
  );
  // A composition shop has no choice. Its draft is GST only if it predates the setting.
  if (isComposition && billType === 'NON_GST') return null;

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('billType')}
        options={BILL_TYPES.map((value) => ({ value, label: translateBill(value) }))}
        value={billType}
        onChange={(value) => editor.updateDraft((draft) => ({ ...draft, billType: value }))}
      />
      {isComposition && <Notice tone="danger" message={t('compositionShop')} />}
      {lacksGstin &&
        (editor.store.isOwner ? (
          <Notice
            tone="danger"
            message={t('missingGstin')}
            actionLabel={t('addGstin')}
            onPress={() => router.navigate('/settings/shop')}
          />
        ) : (
          <Notice tone="danger" message={`${t('missingGstin')} ${t('askOwnerForGstin')}`} />
        ))}
    </>
  );
}
