import type { FileService, Printer } from '~/shared/services/core';

import { simulateLatency } from './simulateLatency';
import type { FakeDevice } from './fakeDevice';

/** A page cannot render a PDF, so each "PDF" file holds the HTML that was passed in. */
export function createFakePrinter(device: FakeDevice, files: FileService): Printer {
  async function simulateRendering(): Promise<void> {
    const { printerFault, printerDelayMs } = device.state.getState();
    await simulateLatency(printerDelayMs);
    if (printerFault) throw new Error('Simulated printer fault');
  }

  return {
    async printHtml(html, pageSize) {
      await simulateRendering();
      device.recordCall({ kind: 'print', html, pageSize });
    },
    async renderPdf({ html, directoryUri, fileName }) {
      await simulateRendering();
      const uri = files.getFileUri(directoryUri, fileName);
      await files.writeFile(uri, html);
      return { uri, name: fileName, mimeType: 'application/pdf' };
    },
  };
}
