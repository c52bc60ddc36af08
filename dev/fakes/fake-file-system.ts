import type { FileSystem } from '@/platform/platform-services';

export type FakeFileSystem = FileSystem & {
  /** File contents by URI. */
  files: Map<string, Uint8Array>;
};

export function createFakeFileSystem(): FakeFileSystem {
  const files = new Map<string, Uint8Array>();

  async function readBytes(uri: string): Promise<Uint8Array> {
    const bytes = files.get(uri);
    if (!bytes)
      throw new Error(`No file exists at uri ${uri}.`);
    return bytes;
  }

  return {
    files,
    readBytes,
    getDocumentUri: relativePath => `file:///documents/${relativePath}`,
    getSize: uri => files.get(uri)?.length ?? null,
    copyFile: async (sourceUri, destinationUri) => void files.set(destinationUri, await readBytes(sourceUri)),
    deleteFile: uri => void files.delete(uri),
    writeCacheFile: (fileName, text) => {
      const uri = `file:///cache/${fileName}`;
      files.set(uri, new TextEncoder().encode(text));
      return uri;
    },
  };
}
