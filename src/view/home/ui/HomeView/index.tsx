import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { billMessages } from '~/entity/bill';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Button, IconButton, TabScreen, useToday } from '~/shared/ui';
import { OverReturnNotices } from '~/widget/bill-returns';
import { QuickPaySheet } from '~/widget/quick-pay';
import { SyncBanner } from '~/widget/sync-banner';

import { messages } from '../../locales';
import { RecentBills } from '../RecentBills';
import { StockAlerts } from '../StockAlerts';
import { TodayCard } from '../TodayCard';

export function HomeView() {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  const { formatWeekdayDate } = useFormatter();
  const today = useToday();
  const { shop } = useShopStore();
  const [isQuickPayOpen, setIsQuickPayOpen] = useState(false);
  return (
    <TabScreen
      title={shop.name}
      subtitle={formatWeekdayDate(today)}
      actions={
        <IconButton
          icon="settings-outline"
          accessibilityLabel={t('settings')}
          onPress={() => router.navigate('/settings')}
        />
      }>
      <SyncBanner />
      <TodayCard />
      <View className="flex-row gap-3">
        <Button
          icon="add"
          label={translateBill('newBill')}
          onPress={() => router.navigate('/bills/new')}
          className="flex-1"
        />
        <Button
          variant="secondary"
          icon="cash-outline"
          label={t('quickPay')}
          onPress={() => setIsQuickPayOpen(true)}
          className="flex-1"
        />
      </View>
      <StockAlerts />
      <OverReturnNotices />
      <RecentBills />
      <QuickPaySheet isOpen={isQuickPayOpen} onClose={() => setIsQuickPayOpen(false)} />
    </TabScreen>
  );
}
