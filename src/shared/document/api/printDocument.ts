import type { Services } from '~/shared/services/core';

import { getPageSize } from '../model/paper';
import { renderPage, type PrintableDocument } from '../model/renderPage';
import { loadFonts } from './loadFonts';

/** Opens the system's print dialog. */
export async function printDocument(
  { files, printer }: Pick<Services, 'files' | 'printer'>,
  printable: PrintableDocument
): Promise<void> {
  const page = renderPage(printable, await loadFonts(files));
  await printer.printHtml(page, getPageSize(printable.paper));
}
