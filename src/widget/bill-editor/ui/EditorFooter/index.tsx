import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { CashLimitNotice } from '~/entity/ledger';
import { useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Amount, Button, Text, useToday } from '~/shared/ui';

import { messages } from '../../locales';
import { PaymentChips } from '../PaymentChips';
import { TotalsSummary } from '../TotalsSummary';
import { useEditorState } from '../useEditorState';
import { useSaveDraft, type SaveDraftProps } from '../useSaveDraft';

export function EditorFooter(props: SaveDraftProps) {
  const { editor, onOpenSheet } = props;
  const t = useTranslation(messages);
  const today = useToday();
  // On a small screen the whole footer does not fit between the keyboard and the edited line.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { draft, evaluation, phase } = useEditorState(editor, (state) => state);
  const { customer, totals, paiseByMode, duePaise } = evaluation;
  const saveDraft = useSaveDraft(props);

  return (
    <View className="-mt-1 gap-1">
      {phase === 'editing' && (
        <CashLimitNotice
          customerId={customer?.id ?? null}
          date={draft.date ?? today}
          cashPaise={paiseByMode.cash}
        />
      )}
      {!isKeyboardVisible && (
        <View>
          <TotalsSummary evaluation={evaluation} />
          <PaymentChips editor={editor} onOpenSheet={onOpenSheet} />
        </View>
      )}
      <View className="flex-row items-center gap-3">
        <View className="flex-1" testID="bill-total">
          <Amount paise={totals.totalPaise} variant="title" />
          <Text variant="caption" color={duePaise > 0 ? 'danger' : 'secondary'}>
            {duePaise > 0 ? t('due', { amount: formatMoney(duePaise) }) : t('nothingDue')}
          </Text>
        </View>
        <Button
          className="w-1/2"
          label={t('saveBill')}
          isLoading={phase !== 'editing'}
          onPress={saveDraft}
        />
      </View>
    </View>
  );
}
