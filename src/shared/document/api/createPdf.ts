import type { LocalFile, Services } from '~/shared/services/core';

import type { PrintableDocument } from '../model/renderPage';
import { loadFonts } from './loadFonts';
import { renderPdf } from './renderPdf';

/** Renders a temporary PDF for sharing. The next call deletes it. */
export async function createPdf(
  { files, printer }: Pick<Services, 'files' | 'printer'>,
  printable: PrintableDocument
): Promise<LocalFile> {
  const fonts = await loadFonts(files);
  const directoryUri = await files.createTemporaryDirectory('pdf');
  return renderPdf(printer, printable, { fonts, directoryUri });
}
