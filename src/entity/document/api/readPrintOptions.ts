import type { BillSeller } from '~/shared/api';
import { getLanguage } from '~/shared/i18n/core';
import type { FileService } from '~/shared/services/core';
import type { ShopStore } from '~/shared/storage/core';

import type { PrintOptions } from '../model/PrintOptions';
import { readPrintSettings } from './printSettings';
import { readImage } from './readImage';

export async function readPrintOptions(
  store: ShopStore,
  files: FileService,
  seller: Pick<BillSeller, 'logoFileId' | 'signatureFileId'>
): Promise<PrintOptions> {
  const [{ paper, language }, logoDataUri, signatureDataUri] = await Promise.all([
    readPrintSettings(store),
    readImage(files, seller.logoFileId),
    readImage(files, seller.signatureFileId),
  ]);
  return { paper, language: language ?? getLanguage(), logoDataUri, signatureDataUri };
}
