import { router } from 'expo-router';
import { View } from 'react-native';

import { BuyerAvatar } from '~/entity/bill';
import type { BillRecord } from '~/shared/api';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { formatPhone, joinDetails } from '~/shared/lib';
import { ListRow, Text } from '~/shared/ui';

export function BuyerRow({ bill: { buyer, customerId } }: { bill: BillRecord }) {
  const t = useTranslation(commonMessages);
  const detailLines = [
    joinDetails([buyer?.village, buyer?.phone && formatPhone(buyer.phone)]),
    buyer?.address,
    buyer?.gstin && `GSTIN ${buyer.gstin}`,
  ].filter(Boolean);

  return (
    <ListRow
      leading={<BuyerAvatar name={buyer?.name} />}
      title={buyer?.name ?? t('walkIn')}
      subtitle={
        <View>
          {detailLines.map((text, index) => (
            <Text key={index} variant="caption" color="secondary">
              {text}
            </Text>
          ))}
        </View>
      }
      hasChevron={customerId !== null}
      onPress={customerId === null ? undefined : () => router.navigate(`/customers/${customerId}`)}
    />
  );
}
