import { View } from 'react-native';

import { ServerQueryResult, useServerQuery } from '~/entity/auth';
import { fetchDevices } from '~/entity/member';
import { useTranslation } from '~/shared/i18n';
import { Screen, Text } from '~/shared/ui';

import { messages } from '../../locales';
import { DeviceRow } from '../DeviceRow';

export function DevicesView() {
  const t = useTranslation(messages);
  const query = useServerQuery('devices', fetchDevices);
  return (
    <Screen title={t('title')}>
      <ServerQueryResult query={query}>
        {(devices) => (
          <>
            <View>
              {devices.map((device) => (
                <DeviceRow key={device.id} device={device} onRevoked={query.refetch} />
              ))}
            </View>
            <Text variant="caption" color="secondary">
              {t('intro')}
            </Text>
          </>
        )}
      </ServerQueryResult>
    </Screen>
  );
}
