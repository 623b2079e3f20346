import { useState } from 'react';
import { View } from 'react-native';

import { billMessages } from '~/entity/bill';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { Chip, DatePicker, useToday } from '~/shared/ui';

import { messages } from '../../locales';
import type { EditorProps } from '../../model/EditorProps';
import { useEditorState } from '../useEditorState';

/** The optional fields: discount, date, and the buyer's name and address. */
export function BillOptions({ editor, onOpenSheet }: EditorProps) {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const { discountPaise, date, hasBuyerDetails, hasSavedAddress } = useEditorState(
    editor,
    ({ draft, evaluation }) => ({
      discountPaise: draft.discountPaise,
      date: draft.date ?? today,
      hasBuyerDetails: draft.buyerDetails !== null,
      hasSavedAddress: Boolean(evaluation.customer?.address),
    })
  );
  const discountLabel =
    discountPaise > 0
      ? t('discountOf', { amount: formatMoney(discountPaise) })
      : translateBill('discount');

  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Chip
        hasMenu
        label={discountLabel}
        isSelected={discountPaise > 0}
        onPress={() => onOpenSheet('discount')}
      />
      {editor.store.isOwner && (
        <Chip
          hasMenu
          label={t('dateOf', { date: formatRelativeDate(date, today) })}
          isSelected={date !== today}
          onPress={() => setIsDatePickerOpen(true)}
        />
      )}
      {!hasSavedAddress && (
        <Chip
          hasMenu
          label={t('buyerDetails')}
          isSelected={hasBuyerDetails}
          onPress={() => onOpenSheet('buyerDetails')}
        />
      )}
      <DatePicker
        isOpen={isDatePickerOpen}
        onClose={() => setIsDatePickerOpen(false)}
        value={date}
        maximumDate={today}
        onChange={(value) =>
          editor.updateDraft((draft) => ({ ...draft, date: value === today ? null : value }))
        }
      />
    </View>
  );
}
