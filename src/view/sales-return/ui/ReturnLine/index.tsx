import { View } from 'react-native';

import { formatBatchLabel } from '~/entity/product';
import { fieldErrorMessages, useFormatter, useLanguage, useTranslation } from '~/shared/i18n';
import { formatQuantity, joinDetails } from '~/shared/lib';
import { Amount, Stepper, Text } from '~/shared/ui';

import { messages } from '../../locales';
import type { ReturnLineState } from '../../model/parseReturnLines';

interface ReturnLineProps {
  line: ReturnLineState;
  /** Undefined while nothing of this line is returned. */
  creditPaise: number | undefined;
  onChangeText: (text: string) => void;
}

export function ReturnLine({ line, creditPaise, onChangeText }: ReturnLineProps) {
  const t = useTranslation(messages);
  const translateError = useTranslation(fieldErrorMessages);
  const language = useLanguage();
  const { formatQuantityWithUnit } = useFormatter();
  const { billLine, remainingMilli, text, error } = line;
  const { name, unit, batchNumber, quantityMilli: soldMilli } = billLine;
  const details = [
    batchNumber && formatBatchLabel(batchNumber, language),
    t('sold', { quantity: formatQuantityWithUnit(soldMilli, unit) }),
    remainingMilli < soldMilli &&
      t('alreadyReturned', { quantity: formatQuantity(soldMilli - remainingMilli) }),
  ];
  return (
    <View className="gap-2 border-b border-border pb-3">
      <View>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="secondary">
          {joinDetails(details)}
        </Text>
      </View>
      {(remainingMilli > 0 || error !== null) && (
        <View className="flex-row items-center justify-between gap-3">
          <Stepper
            value={text}
            onChangeText={onChangeText}
            accessibilityLabel={name}
            minimumMilli={0}
            maximumMilli={remainingMilli}
            isInvalid={error !== null}
          />
          {creditPaise !== undefined && <Amount variant="bodyStrong" paise={creditPaise} />}
        </View>
      )}
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {error === 'invalidQuantity'
            ? translateError(error)
            : t(error, { quantity: formatQuantityWithUnit(remainingMilli, unit) })}
        </Text>
      )}
    </View>
  );
}
