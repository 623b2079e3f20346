import { router } from 'expo-router';
import { useCallback } from 'react';
import { View } from 'react-native';

import { billMessages } from '~/entity/bill';
import {
  getSales,
  getSalesPath,
  hasSales,
  reportMessages,
  SalesLegend,
  SummaryCard,
  type Period,
} from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import { useShopValue, type ShopStore } from '~/shared/storage';
import { Button, Icon, Pressable, Text } from '~/shared/ui';

import { messages } from '../../locales';
import { listChartSales } from '../../api/listChartSales';
import { SalesChart } from '../SalesChart';

interface SalesCardProps {
  period: Period;
  onSelect: (period: Period) => void;
}

function EmptyChart({ isFirstUse }: { isFirstUse: boolean }) {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  const translateReport = useTranslation(reportMessages);
  return (
    <View className="min-h-[172px] items-center justify-center gap-2 pt-2">
      <Icon name="bar-chart-outline" size={32} color="secondary" />
      <Text color="secondary" className="text-center">
        {isFirstUse ? t('firstUse') : translateReport('noSales')}
      </Text>
      {isFirstUse && (
        <Button
          icon="add"
          label={translateBill('newBill')}
          onPress={() => router.navigate('/bills/new')}
          className="self-stretch"
        />
      )}
    </View>
  );
}

export function SalesCard({ period, onSelect }: SalesCardProps) {
  const t = useTranslation(reportMessages);
  const { sales, bars, isFirstUse } = useShopValue(
    useCallback(
      (store: ShopStore) => ({
        sales: getSales(store, period),
        bars: listChartSales(store, period),
        isFirstUse: Object.keys(store.state.sequences).length === 0,
      }),
      [period]
    )
  );

  const billsLink = hasSales(sales) && (
    <Pressable
      onPress={() => router.navigate(getSalesPath(period))}
      className="-my-3 -mr-2 min-h-12 flex-row items-center pl-3 pr-1">
      <Text variant="captionStrong" color="primary">
        {t('billCount', { count: sales.billCount })}
      </Text>
      <Icon name="chevron-forward" size={18} color="primary" />
    </Pressable>
  );

  return (
    <SummaryCard label={t('sales')} paise={sales.netPaise} action={billsLink}>
      <SalesLegend sales={sales} />
      {bars.some(hasSales) ? (
        <SalesChart bars={bars} period={period} onSelect={onSelect} />
      ) : (
        <EmptyChart isFirstUse={isFirstUse} />
      )}
    </SummaryCard>
  );
}
