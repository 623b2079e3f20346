import { router, type Href } from 'expo-router';
import { View } from 'react-native';

import { getOutstandingTotals } from '~/entity/ledger/core';
import { getDailyTotals, getNetSalesPaise, getReceivedPaise } from '~/entity/report/core';
import { useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { useShopStore, useShopValue } from '~/shared/storage';
import { Amount, Pressable, Text, useToday } from '~/shared/ui';

import { messages } from '../../locales';

interface FigureProps {
  label: string;
  paise: number;
  href: Href;
  isPrimary?: boolean;
}

function Figure({ label, paise, href, isPrimary = false }: FigureProps) {
  return (
    <Pressable
      aria-label={`${label}: ${formatMoney(paise)}`}
      onPress={() => router.navigate(href)}
      className={isPrimary ? '' : 'min-w-[45%] grow'}>
      <Text variant={isPrimary ? 'body' : 'caption'} color="on-summary-secondary">
        {label}
      </Text>
      <Amount paise={paise} variant={isPrimary ? 'display' : 'heading'} color="on-summary" />
    </Pressable>
  );
}

export function TodayCard() {
  const t = useTranslation(messages);
  const store = useShopStore();
  const totals = getDailyTotals(store, useToday());
  const { duePaise, advancePaise } = useShopValue(getOutstandingTotals);
  return (
    <View className="gap-2.5 rounded-[20px] bg-summary px-[18px] py-3.5">
      <Figure isPrimary label={t('todaySales')} paise={getNetSalesPaise(totals)} href="/bills" />
      <View className="flex-row flex-wrap gap-x-3 border-t border-summary-border pt-2.5">
        <Figure
          label={t('todayCollections')}
          paise={getReceivedPaise(totals)}
          href={store.isOwner ? '/reports/day-summary' : '/bills'}
        />
        <Figure label={t('totalOutstanding')} paise={duePaise} href="/customers" />
      </View>
      {advancePaise > 0 && (
        <Text variant="caption" color="on-summary-secondary" className="-mt-1.5">
          {t('advances', { amount: formatMoney(advancePaise) })}
        </Text>
      )}
    </View>
  );
}
