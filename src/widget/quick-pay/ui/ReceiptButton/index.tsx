import { useLanguage, useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { useShopStore } from '~/shared/storage';
import { Button, Text } from '~/shared/ui';

import { sendReceipt, type ReceiptSource } from '../../api/sendReceipt';
import { messages } from '../../locales';

export function ReceiptButton(source: ReceiptSource) {
  const t = useTranslation(messages);
  const store = useShopStore();
  const services = useServices();
  const language = useLanguage();
  const hasPhone = source.customer.phone !== null;
  return (
    <>
      {!hasPhone && (
        <Text variant="caption" color="secondary" className="text-center">
          {t('noPhone')}
        </Text>
      )}
      <Button
        icon="logo-whatsapp"
        label={t('sendReceipt')}
        isDisabled={!hasPhone}
        onPress={() => sendReceipt(store, services, source, language)}
      />
    </>
  );
}
