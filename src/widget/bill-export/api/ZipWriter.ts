import { deflateSync, Zip, ZipPassThrough } from 'fflate';

import type { FileService, LocalFile } from '~/shared/services/core';

const DEFLATE_METHOD = 8;

/**
 * An entry that is pushed in one chunk. Java's ZipInputStream refuses a streamed entry that is not
 * deflated, and fflate's ZipDeflate would keep each entry's buffers until the archive ends.
 */
class SingleChunkEntry extends ZipPassThrough {
  override compression = DEFLATE_METHOD;

  protected override process(content: Uint8Array, isFinal: boolean): void {
    // A PDF is compressed already.
    this.ondata(null, deflateSync(content, { level: 0 }), isFinal);
  }
}

/** Streams a ZIP archive to disk, with one entry in memory at a time. */
export class ZipWriter {
  readonly file: LocalFile;
  entryCount = 0;
  contentBytes = 0;
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
  });

  constructor(
    private readonly files: FileService,
    directoryUri: string,
    name: string
  ) {
    this.file = { uri: files.getFileUri(directoryUri, name), name, mimeType: 'application/zip' };
  }

  async addEntry(name: string, content: Uint8Array): Promise<void> {
    const entry = new SingleChunkEntry(name);
    this.zip.add(entry);
    entry.push(content, true);
    this.entryCount += 1;
    this.contentBytes += content.length;
    await this.flushChunks();
  }

  async close(): Promise<void> {
    this.zip.end();
    await this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0))
      await this.files.appendFile(this.file.uri, chunk);
  }
}
