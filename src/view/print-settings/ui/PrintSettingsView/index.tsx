import { View } from 'react-native';

import { readPrintOptions, readPrintSettings } from '~/entity/document';
import { useTranslation } from '~/shared/i18n';
import { useServices } from '~/shared/services';
import { useShopQuery } from '~/shared/storage';
import { QueryResult, Screen, Skeleton } from '~/shared/ui';

import { messages } from '../../locales';
import { PrintSettingsForm } from '../PrintSettingsForm';

export function PrintSettingsView() {
  const t = useTranslation(messages);
  const { files } = useServices();
  const query = useShopQuery(['printSettings'], async (store) => ({
    initialSettings: await readPrintSettings(store),
    images: await readPrintOptions(store, files, store.shop),
  }));
  return (
    <Screen title={t('title')} isScrollable={false}>
      <QueryResult query={query} skeleton={<Skeleton hasCard />}>
        {(props) => (
          <View className="flex-1 gap-2 pb-4">
            <PrintSettingsForm {...props} />
          </View>
        )}
      </QueryResult>
    </Screen>
  );
}
