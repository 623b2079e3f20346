import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Amount, Card, Notice, QrCode, Text } from '~/shared/ui';

import { messages } from '../../locales';
import { createUpiLink } from '../../model/createUpiLink';

/** The shop's UPI QR code for `amountPaise`, or the reason why there is none. */
export function UpiQrCard({ amountPaise }: { amountPaise: number }) {
  const t = useTranslation(messages);
  const { upiId, name } = useShopStore().shop;
  if (!upiId) return <Notice icon="qr-code-outline" message={t('noUpiId')} />;
  return (
    <Card className="flex-row items-center gap-3">
      <QrCode
        size={148}
        value={createUpiLink({ upiId, payeeName: name, amountPaise })}
        accessibilityLabel={t('upiQrLabel')}
      />
      <View className="flex-1 gap-1">
        <View>
          <Text variant="captionStrong">{t('scanToPay')}</Text>
          {amountPaise > 0 && <Amount paise={amountPaise} variant="heading" />}
        </View>
        <Text variant="caption">{upiId}</Text>
        <Text variant="caption" color="secondary">
          {t('checkReceived')}
        </Text>
      </View>
    </Card>
  );
}
