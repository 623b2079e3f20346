import { router } from 'expo-router';
import { View } from 'react-native';

import { stockStatusMessages, useInventory } from '~/entity/product';
import { useTranslation } from '~/shared/i18n';
import { formatCount } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { Card, Icon, Notice, Text } from '~/shared/ui';

import { messages } from '../../locales';

const COUNT_CARDS = [
  { status: 'lowStock', icon: 'trending-down', color: 'danger' },
  { status: 'nearExpiry', icon: 'hourglass-outline', color: 'warning' },
] as const;

export function StockAlerts() {
  const t = useTranslation(messages);
  const translateStatus = useTranslation(stockStatusMessages);
  const { statusCounts } = useInventory();
  const { isOwner } = useShopStore();
  return (
    <>
      <View className="flex-row gap-3">
        {COUNT_CARDS.map(({ status, icon, color }) => (
          <Card
            key={status}
            accessibilityLabel={`${translateStatus(status)}: ${statusCounts[status]}`}
            onPress={() => router.navigate(`/products?filter=${status}`)}
            className="flex-1 flex-row items-center gap-3">
            <Icon name={icon} size={24} color={statusCounts[status] > 0 ? color : 'secondary'} />
            <View className="flex-1 self-start">
              <Text variant="heading">{formatCount(statusCounts[status])}</Text>
              <Text variant="caption" color="secondary">
                {translateStatus(status)}
              </Text>
            </View>
          </Card>
        ))}
      </View>
      {statusCounts.negativeStock > 0 && (
        <Notice
          tone="danger"
          message={t('negativeStock', { count: statusCounts.negativeStock })}
          actionLabel={isOwner ? t('correctStock') : undefined}
          onPress={() => router.navigate('/products?filter=negativeStock')}
        />
      )}
    </>
  );
}
