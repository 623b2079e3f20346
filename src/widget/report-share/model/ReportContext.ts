import type { ShopRecord } from '~/shared/api';
import { createFormatter, createTranslator, type Language } from '~/shared/i18n/core';

import { messages } from '../locales';

export interface ReportContext {
  shop: Pick<ShopRecord, 'name' | 'address' | 'gstin'>;
  language: Language;
  /** Epoch milliseconds. */
  createdAt: number;
}

export function formatCreationTime({ createdAt, language }: ReportContext): string {
  const time = createFormatter(language).formatDateTime(createdAt);
  return createTranslator(messages, language)('createdAt', { time });
}
