import { router } from 'expo-router';
import { View } from 'react-native';

import { BillRow, readRecentBills } from '~/entity/bill';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { useShopQuery } from '~/shared/storage';
import { Button, QueryResult, SectionHeader, Skeleton } from '~/shared/ui';

import { messages } from '../../locales';
import { FirstSteps } from '../FirstSteps';

const RECENT_BILL_COUNT = 5;

export function RecentBills() {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const query = useShopQuery(['recentBills'], (store) => readRecentBills(store, RECENT_BILL_COUNT));
  return (
    <QueryResult query={query} skeleton={<Skeleton rowCount={3} />}>
      {(entries) =>
        entries.length === 0 ? (
          <View>
            <SectionHeader size="large" title={t('noBills')} />
            <FirstSteps />
          </View>
        ) : (
          <View className="-mt-2">
            <SectionHeader
              size="large"
              title={t('recentBills')}
              trailing={
                <Button
                  variant="text"
                  label={translateCommon('seeAll')}
                  onPress={() => router.navigate('/bills')}
                />
              }
            />
            {entries.map((entry) => (
              <BillRow key={entry.bill.id} entry={entry} />
            ))}
          </View>
        )
      }
    </QueryResult>
  );
}
