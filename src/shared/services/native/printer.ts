import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { PageSize, Printer } from '../core';
import { files } from './files';

/** Without `textZoom`, Android's WebView scales the document's text by the system font size. */
function getPageOptions({ widthPoints, heightPoints }: PageSize) {
  // The native options are integers.
  return { width: Math.round(widthPoints), height: Math.round(heightPoints), textZoom: 100 };
}

/** iOS rejects with this code when the user closes the print dialog. */
function isDialogDismissal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const printer: Printer = {
  async printHtml(html, pageSize) {
    try {
      await printAsync({ html, ...getPageOptions(pageSize) });
    } catch (error) {
      if (!isDialogDismissal(error)) throw error;
    }
  },
  async renderPdf({ html, pageSize, directoryUri, fileName }) {
    const uri = files.getFileUri(directoryUri, fileName);
    const rendered = await printToFileAsync({ html, ...getPageOptions(pageSize) });
    await new File(rendered.uri).move(new File(uri), { overwrite: true });
    return { uri, name: fileName, mimeType: 'application/pdf' };
  },
};
