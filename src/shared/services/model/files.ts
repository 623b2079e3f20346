export interface LocalFile {
  uri: string;
  /** The last path segment of `uri`, which is the name that a share target shows. */
  name: string;
  mimeType: string;
}

interface PickedFile extends LocalFile {
  sizeBytes: number;
}

export interface FileService {
  /**
   * Returns the URI of an empty directory, deleting what an earlier call with the same `name` left.
   * All temporary directories are deleted at the next start of the app.
   */
  createTemporaryDirectory(name: string): Promise<string>;
  /** Returns the URI of a directory that survives restarts, creating it if necessary. */
  openPersistentDirectory(name: string): Promise<string>;
  /** Throws if `fileName` holds a path separator. */
  getFileUri(directoryUri: string, fileName: string): string;
  hasFile(uri: string): Promise<boolean>;
  /** Creates or replaces a file. A string is written as UTF-8. */
  writeFile(uri: string, content: string | Uint8Array): Promise<void>;
  /** Appends `bytes`, creating the file if necessary. */
  appendFile(uri: string, bytes: Uint8Array): Promise<void>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Reads a bundled asset, such as the default export of a `.ttf` module. */
  readAssetBase64(assetModule: number): Promise<string>;
  /** Deletes a file, or a directory with its contents. A missing `uri` is not an error. */
  remove(uri: string): Promise<void>;
  /** Opens the system's document picker. Resolves to null when the user cancels. */
  pickFile(mimeTypes: readonly string[]): Promise<PickedFile | null>;
  /** Returns a multipart request body for axios, with `file` in the field `fieldName`. */
  createUploadBody(fieldName: string, file: LocalFile): Promise<FormData>;
  /** Streams `url` to `destinationUri`. Rejects on a status other than 2xx. */
  downloadFile(url: string, destinationUri: string, headers: Record<string, string>): Promise<void>;
}

/** In PostScript points (72 to the inch). Margins come from the document's `@page` rule. */
export interface PageSize {
  widthPoints: number;
  heightPoints: number;
}

export interface Printer {
  /** Opens the system's print dialog. Closing the dialog is not an error. */
  printHtml(html: string, pageSize: PageSize): Promise<void>;
  /** Renders `html` to `fileName` in `directoryUri`, replacing a file of that name. */
  renderPdf(options: {
    html: string;
    pageSize: PageSize;
    directoryUri: string;
    fileName: string;
  }): Promise<LocalFile>;
}
