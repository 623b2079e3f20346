import { createFileName } from '~/shared/document/core';
import type { FileService, LocalFile } from '~/shared/services/core';

import { ZipWriter } from './ZipWriter';

// An archive stays small enough to send, and below the ZIP format's 65,535 entries and 4 GB.
const MAX_ENTRY_COUNT = 1000;
const MAX_CONTENT_BYTES = 500_000_000;

function isFull(writer: ZipWriter): boolean {
  return writer.entryCount >= MAX_ENTRY_COUNT || writer.contentBytes >= MAX_CONTENT_BYTES;
}

/** Moves files into a series of ZIP archives: `name.zip`, `name_2.zip` and so on. */
export class ArchiveSeries {
  private readonly archives: LocalFile[] = [];
  private writer: ZipWriter | null = null;

  constructor(
    private readonly files: FileService,
    private readonly directoryUri: string,
    private readonly name: string
  ) {}

  async moveFile(file: LocalFile): Promise<void> {
    this.writer ??= this.createWriter();
    await this.writer.addEntry(file.name, await this.files.readBytes(file.uri));
    await this.files.remove(file.uri);
    if (isFull(this.writer)) await this.close();
  }

  /** Completes the current archive and returns all of them. */
  async close(): Promise<LocalFile[]> {
    await this.writer?.close();
    this.writer = null;
    return this.archives;
  }

  private createWriter(): ZipWriter {
    const partNumber = this.archives.length + 1;
    const name = partNumber === 1 ? this.name : `${this.name} ${partNumber}`;
    const writer = new ZipWriter(this.files, this.directoryUri, createFileName(name, 'zip'));
    this.archives.push(writer.file);
    return writer;
  }
}
