import { View } from 'react-native';

import { useTranslation } from '~/shared/i18n';
import { formatCount } from '~/shared/lib';
import { Card, IconTile, Text } from '~/shared/ui';

import { MAX_SEPARATE_PDF_COUNT } from '../../api/exportBills';
import { billExportMessages } from '../../locales';

export function BillExportSummary({ billCount }: { billCount: number }) {
  const t = useTranslation(billExportMessages);
  const title = t('billCount', { count: billCount, formattedCount: formatCount(billCount) });
  const hint = t(billCount > MAX_SEPARATE_PDF_COUNT ? 'archiveHint' : 'separateHint');
  return (
    <Card className="flex-row items-center gap-3">
      <IconTile icon="documents-outline" tone={billCount > 0 ? 'primary' : 'warning'} />
      <View className="flex-1">
        <Text variant="subheading">{billCount > 0 ? title : t('noBills')}</Text>
        <Text variant="caption" color="secondary">
          {billCount > 0 ? hint : t('noBillsHint')}
        </Text>
      </View>
    </Card>
  );
}
