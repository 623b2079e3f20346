import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { assertFileName, type FileService } from '../core';

// react-native-share's FileProvider serves only the cache directory.
const temporaryRoot = new Directory(Paths.cache, 'temporary');

function removePath(uri: string): void {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
}

function createDirectory(parent: Directory, name: string): string {
  const directory = new Directory(parent, name);
  directory.create({ intermediates: true, idempotent: true });
  return directory.uri;
}

export function removeTemporaryDirectories(): void {
  removePath(temporaryRoot.uri);
}

export const files: FileService = {
  async createTemporaryDirectory(name) {
    assertFileName(name);
    removePath(new Directory(temporaryRoot, name).uri);
    return createDirectory(temporaryRoot, name);
  },
  async openPersistentDirectory(name) {
    assertFileName(name);
    return createDirectory(Paths.document, name);
  },
  getFileUri(directoryUri, fileName) {
    assertFileName(fileName);
    return new File(directoryUri, fileName).uri;
  },
  hasFile: async (uri) => new File(uri).exists,
  writeFile: async (uri, content) => new File(uri).write(content),
  appendFile: async (uri, bytes) => new File(uri).write(bytes, { append: true }),
  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),
  async readAssetBase64(assetModule) {
    const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
    if (!localUri) throw new Error(`Asset "${name}" has no localUri after downloadAsync`);
    return new File(localUri).base64();
  },
  remove: async (uri) => removePath(uri),
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: [...mimeTypes] });
    if (!assets?.[0]) return null;
    const { uri, name, mimeType = 'application/octet-stream' } = assets[0];
    return { uri, name, mimeType, sizeBytes: new File(uri).size };
  },
  async createUploadBody(fieldName, { uri, name, mimeType }) {
    const body = new FormData();
    // React Native's FormData streams a part of this shape from disk; the DOM types omit it.
    body.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
    return body;
  },
  async downloadFile(url, destinationUri, headers) {
    try {
      await File.downloadFileAsync(url, new File(destinationUri), { headers, idempotent: true });
    } catch (error) {
      // Android writes to the destination directly, so an interrupted download leaves a part.
      removePath(destinationUri);
      throw error;
    }
  },
};
