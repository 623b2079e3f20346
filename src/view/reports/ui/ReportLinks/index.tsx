import { router } from 'expo-router';
import { View } from 'react-native';

import { getOutstandingTotals } from '~/entity/ledger';
import { reportMessages } from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { useShopValue } from '~/shared/storage';
import { IconTile, ListRow } from '~/shared/ui';

import { messages } from '../../locales';

const LINKS = [
  { key: 'dues', icon: 'wallet-outline', path: '/reports/dues' },
  { key: 'daySummary', icon: 'cash-outline', path: '/reports/day-summary' },
  { key: 'purchaseSummary', icon: 'people-outline', path: '/reports/purchases' },
  { key: 'gstReturn', icon: 'document-attach-outline', path: '/reports/gst-return' },
  { key: 'stockRegister', icon: 'albums-outline', path: '/reports/stock-register' },
  { key: 'expiryList', icon: 'hourglass-outline', path: '/reports/expiry' },
  { key: 'margin', icon: 'trending-up-outline', path: '/reports/margin' },
] as const;

export function ReportLinks() {
  const t = useTranslation(messages);
  const translateReport = useTranslation(reportMessages);
  const { duePaise, dueCustomerCount: count } = useShopValue(getOutstandingTotals);
  const duesCaption =
    count > 0 ? t('duesCaption', { amount: formatMoney(duePaise), count }) : t('noDuesCaption');

  return (
    <View>
      {LINKS.map(({ key, icon, path }) => (
        <ListRow
          key={key}
          hasChevron
          leading={<IconTile icon={icon} />}
          title={translateReport(key)}
          subtitle={key === 'dues' ? duesCaption : t(`${key}Caption`)}
          onPress={() => router.navigate(path)}
        />
      ))}
    </View>
  );
}
