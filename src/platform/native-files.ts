import type { DeviceServices, FileSystem } from './platform-services';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const nativeFileSystem: FileSystem = {
  getDocumentUri: relativePath => new File(Paths.document, relativePath).uri,
  getSize: (uri) => {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  copyFile: async (sourceUri, destinationUri) => {
    const destination = new File(destinationUri);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination, { overwrite: true });
  },
  deleteFile: (uri) => {
    const file = new File(uri);
    if (file.exists)
      file.delete();
  },
  readBytes: uri => new File(uri).bytes(),
  writeCacheFile: (fileName, text) => {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  },
};

export const nativeDocumentPicker: DeviceServices['documentPicker'] = {
  pickFiles: async ({ mimeType, multiple }) => {
    const { assets } = await getDocumentAsync({ type: mimeType, multiple, copyToCacheDirectory: true });
    return assets?.map(({ name, uri }) => ({ name, uri })) ?? [];
  },
};

export const nativeSharing: DeviceServices['sharing'] = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
