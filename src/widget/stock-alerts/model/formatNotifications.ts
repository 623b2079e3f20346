import { createFormatter, createTranslator, type Language } from '~/shared/i18n/core';
import { groupItems } from '~/shared/lib';

import { messages } from '../locales';
import type { StockAlert } from './listStockAlerts';

const MAX_LINE_COUNT = 4;

/** Returns at most two notifications: one for low stock and one for near expiry. */
export function formatNotifications(alerts: readonly StockAlert[], language: Language) {
  const t = createTranslator(messages, language);
  const { formatQuantityWithUnit, formatDayMonth } = createFormatter(language);

  function formatLine({ product, stockMilli, expiryDate }: StockAlert): string {
    const values = {
      name: product.name,
      quantity: formatQuantityWithUnit(stockMilli, product.unit),
    };
    return expiryDate === null
      ? t('lowStockItem', values)
      : t('nearExpiryItem', { ...values, date: formatDayMonth(expiryDate) });
  }

  const alertsByTitleKey = groupItems(alerts, ({ expiryDate }) =>
    expiryDate === null ? 'lowStockTitle' : 'nearExpiryTitle'
  );
  return Array.from(alertsByTitleKey, ([titleKey, group]) => {
    const lines = group.slice(0, MAX_LINE_COUNT).map(formatLine);
    const omittedCount = group.length - lines.length;
    if (omittedCount > 0) lines.push(t('moreItems', { count: omittedCount }));
    return { title: t(titleKey, { count: group.length }), body: lines.join('\n') };
  });
}
