import { useSyncStatus } from '~/entity/auth';
import { useTranslation } from '~/shared/i18n';
import { Notice, Screen, Text } from '~/shared/ui';

import { messages } from '../../locales';
import { ImageCard } from '../ImageCard';

export function BrandingView() {
  const t = useTranslation(messages);
  const { isOnline } = useSyncStatus();
  return (
    <Screen title={t('title')}>
      {!isOnline && <Notice icon="cloud-offline-outline" message={t('offline')} />}
      <Text variant="caption" color="secondary">
        {t('intro')}
      </Text>
      <ImageCard kind="logo" icon="storefront-outline" isOnline={isOnline} />
      <ImageCard kind="signature" icon="create-outline" isOnline={isOnline} />
    </Screen>
  );
}
