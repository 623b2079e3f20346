import type { ShopStore } from '~/shared/storage/core';

import type { PrintSettings } from '../model/PrintOptions';

const VALUE_NAME = 'printSettings';
const DEFAULT_SETTINGS: PrintSettings = { paper: 'a4', language: null };

export async function readPrintSettings(store: ShopStore): Promise<PrintSettings> {
  return (await store.localValues.read<PrintSettings>(VALUE_NAME)) ?? DEFAULT_SETTINGS;
}

export function savePrintSettings(store: ShopStore, settings: PrintSettings): Promise<void> {
  return store.localValues.write(VALUE_NAME, settings);
}
