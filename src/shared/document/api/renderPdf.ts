import type { LocalFile, Printer } from '~/shared/services/core';

import { createFileName } from '../model/createFileName';
import { getPageSize } from '../model/paper';
import { renderPage, type DocumentFonts, type PrintableDocument } from '../model/renderPage';

export function renderPdf(
  printer: Printer,
  printable: PrintableDocument,
  { fonts, directoryUri }: { fonts: DocumentFonts; directoryUri: string }
): Promise<LocalFile> {
  return printer.renderPdf({
    html: renderPage(printable, fonts),
    pageSize: getPageSize(printable.paper),
    directoryUri,
    fileName: createFileName(printable.name, 'pdf'),
  });
}
