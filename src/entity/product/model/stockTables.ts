import type { CalendarDate } from '~/shared/lib';
import { defineIndex, defineTable } from '~/shared/storage/core';

/** The quantity in thousandths, by batch id. Negative when more was sold than received. */
export const stockTable = defineTable<number>('stock');

/** The number of bill lines, cancelled ones included, by product id. */
export const saleCountTable = defineTable<number>('saleCount');

/** The dates on which a batch was received, adjusted, sold or returned, by batch id. */
export const batchDateIndex = defineIndex<CalendarDate>('batchDate');
