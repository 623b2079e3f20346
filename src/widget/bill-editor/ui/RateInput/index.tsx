import { useWindowDimensions, View } from 'react-native';

import type { ProductRecord } from '~/shared/api';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { Input, Text } from '~/shared/ui';

import { messages } from '../../locales';

/** The unit is omitted beside a longer rate, which needs the width. */
const MAX_LENGTH_WITH_UNIT = 6;

interface RateInputProps {
  product: ProductRecord;
  value: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

export function RateInput({ product, value, isInvalid, onChangeText }: RateInputProps) {
  const t = useTranslation(messages);
  const { formatUnit } = useFormatter();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      className={`ml-2 flex-1 flex-row items-center gap-0.5 rounded-xl px-2.5 ${isInvalid ? 'bg-danger-container' : 'bg-surface'}`}>
      <Text aria-hidden variant="bodyStrong">
        ₹
      </Text>
      <Input
        aria-label={t('rateOf', { name: product.name })}
        variant="bodyStrong"
        keyboardType="decimal-pad"
        selectTextOnFocus
        maxLength={12}
        value={value}
        onChangeText={onChangeText}
      />
      {value.length * fontScale <= MAX_LENGTH_WITH_UNIT && (
        <Text variant="caption" color="secondary" numberOfLines={1} className="max-w-[45%]">
          / {formatUnit(product.unit)}
        </Text>
      )}
    </View>
  );
}
