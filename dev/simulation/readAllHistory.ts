import {
  listHistoryDates,
  readHistoryDay,
  type ImmutableRecord,
  type ShopStore,
} from '~/shared/storage/core';

export async function readAllHistory(store: ShopStore): Promise<ImmutableRecord[]> {
  const days = await Promise.all(
    listHistoryDates(store).map((date) => readHistoryDay(store, date))
  );
  return days.flatMap((day) => day.records);
}
