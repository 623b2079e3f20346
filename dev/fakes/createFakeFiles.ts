import { assertFileName, type FileService, type KeyValueStore } from '~/shared/services/core';

export interface FileSources {
  /** Maps each URI to its content in base64. */
  fileStore: KeyValueStore;
  getAssetBytes(assetModule: number): Promise<Uint8Array>;
  /** Resolves to null when the user cancels. */
  chooseFile(mimeTypes: readonly string[]): Promise<File | null>;
}

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export function createFakeFiles({
  fileStore,
  getAssetBytes,
  chooseFile,
}: FileSources): FileService {
  const files: FileService = {
    async createTemporaryDirectory(name) {
      const uri = files.getFileUri('file:///temporary', name);
      await files.remove(uri);
      return uri;
    },
    openPersistentDirectory: async (name) => files.getFileUri('file:///documents', name),
    getFileUri(directoryUri, fileName) {
      assertFileName(fileName);
      return `${directoryUri}/${encodeURIComponent(fileName)}`;
    },
    hasFile: async (uri) => (await fileStore.getItem(uri)) !== null,
    async writeFile(uri, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      await fileStore.setItem(uri, encodeBase64(bytes));
    },
    async appendFile(uri, bytes) {
      const existingBase64 = (await fileStore.getItem(uri)) ?? '';
      await fileStore.setItem(uri, btoa(atob(existingBase64) + atob(encodeBase64(bytes))));
    },
    readBytes: async (uri) => decodeBase64(await files.readBase64(uri)),
    async readBase64(uri) {
      const base64 = await fileStore.getItem(uri);
      if (base64 === null) throw new Error(`File ${uri} does not exist`);
      return base64;
    },
    readAssetBase64: async (assetModule) => encodeBase64(await getAssetBytes(assetModule)),
    async remove(uri) {
      const uris = await fileStore.getAllKeys();
      await fileStore.multiRemove(uris.filter((key) => key === uri || key.startsWith(`${uri}/`)));
    },
    async pickFile(mimeTypes) {
      const file = await chooseFile(mimeTypes);
      if (!file) return null;
      const uri = files.getFileUri('file:///picked', file.name);
      await files.writeFile(uri, new Uint8Array(await file.arrayBuffer()));
      return { uri, name: file.name, mimeType: file.type, sizeBytes: file.size };
    },
    async createUploadBody(fieldName, { uri, name, mimeType }) {
      const body = new FormData();
      const bytes = decodeBase64(await files.readBase64(uri));
      body.append(fieldName, new Blob([bytes], { type: mimeType }), name);
      return body;
    },
    async downloadFile(url, destinationUri, headers) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      await files.writeFile(destinationUri, new Uint8Array(await response.arrayBuffer()));
    },
  };
  return files;
}
