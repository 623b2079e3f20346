import { View } from 'react-native';

import { updatePayment } from '~/entity/bill-draft/core';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Chip, Icon, Pressable, Text } from '~/shared/ui';

import { messages } from '../../locales';
import type { EditorProps } from '../../model/EditorProps';
import { useEditorState } from '../useEditorState';

/** A walk-in cannot owe anything, so "Part" and "Udhar" first ask for the customer. */
export function PaymentChips({ editor, onOpenSheet }: EditorProps) {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const { amountPaise, mode, isWalkIn } = useEditorState(editor, ({ draft, evaluation }) => ({
    amountPaise: draft.payment.amountPaise,
    mode: draft.payment.mode,
    isWalkIn: evaluation.customer === null,
  }));
  const modeLabel = mode === 'split' ? t('split') : translateCommon(mode);

  function setAmount(paise: number | null) {
    editor.updateDraft((draft) => updatePayment(draft, { amountPaise: paise }));
  }

  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <View
        role="radiogroup"
        aria-label={t('paidNow')}
        className="shrink flex-row flex-wrap gap-x-1.5">
        <Chip label={t('full')} isSelected={amountPaise === null} onPress={() => setAmount(null)} />
        <Chip
          label={amountPaise ? t('paidAmount', { amount: formatMoney(amountPaise) }) : t('part')}
          isSelected={Boolean(amountPaise)}
          onPress={() => onOpenSheet(isWalkIn ? 'customer' : 'payment')}
        />
        <Chip
          label={t('udhar')}
          isSelected={amountPaise === 0}
          onPress={() => (isWalkIn ? onOpenSheet('customer') : setAmount(0))}
        />
      </View>
      {amountPaise !== 0 && (
        <Pressable
          aria-label={`${t('paymentMode')}: ${modeLabel}`}
          onPress={() => onOpenSheet('payment')}
          className="min-h-12 min-w-12 flex-row items-center justify-end gap-0.5">
          <Text variant="bodyStrong">{modeLabel}</Text>
          <Icon name="chevron-down" size={16} />
        </Pressable>
      )}
    </View>
  );
}
