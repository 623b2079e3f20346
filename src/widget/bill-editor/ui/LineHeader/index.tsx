import { View } from 'react-native';

import { ExpiryBadge, formatBatchLabel } from '~/entity/product';
import { useLanguage, useTranslation } from '~/shared/i18n';
import { formatQuantity } from '~/shared/lib';
import { Amount, Icon, Pressable, Text } from '~/shared/ui';

import { messages } from '../../locales';
import type { SelectedLine } from '../../model/selectLine';

interface LineHeaderProps {
  selectedLine: SelectedLine;
  onPress: () => void;
}

export function LineHeader({ selectedLine, onPress }: LineHeaderProps) {
  const t = useTranslation(messages);
  const language = useLanguage();
  const { product, batch, stockMilli, grossPaise, isTaxed } = selectedLine;
  const stockText = t('stockLeft', { quantity: formatQuantity(stockMilli) });
  return (
    <Pressable
      accessibilityHint={t('chooseBatch')}
      onPress={onPress}
      pressedScale={0.99}
      className="min-h-12 flex-row gap-3">
      <View className="flex-1">
        <Text variant="bodyStrong">{product.name}</Text>
        <View className="flex-row flex-wrap items-center gap-x-1">
          <Text variant="caption" color="secondary" className="shrink">
            {formatBatchLabel(batch.batchNumber, language)} · {stockText}
          </Text>
          <Icon name="chevron-down" size={14} color="secondary" />
          <ExpiryBadge expiryDate={batch.expiryDate} />
        </View>
      </View>
      <View className="max-w-[50%] items-end">
        <Amount paise={grossPaise} />
        {isTaxed && (
          <Text variant="caption" color="secondary">
            {product.isTaxInclusive ? t('withGst') : t('plusGst', { gstRate: product.gstRate })}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
