import type { FileSystem } from '@/platform/platform-services';

const DOCUMENTS_URI = 'file:///documents/';
const STORE_NAME = 'files';

type FileBytes = Uint8Array<ArrayBuffer>;
type StoredFile = { uri: string; bytes: FileBytes };

/** Every file by URI. Part of `FileSystem` is synchronous, so IndexedDB only backs the documents directory. */
const files = new Map<string, FileBytes>();
const assetSizes = new Map<string, number | null>();

const databasePromise = new Promise<IDBDatabase>((resolve, reject) => {
  const request = indexedDB.open('fileSystem');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME, { keyPath: 'uri' });
  request.onsuccess = () => resolve(request.result);
  request.onerror = () => reject(request.error);
});

async function runTransaction<Result>(createRequest: (store: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
  const transaction = (await databasePromise).transaction(STORE_NAME, 'readwrite');
  const request = createRequest(transaction.objectStore(STORE_NAME));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

export async function loadStoredFiles(): Promise<void> {
  const storedFiles = await runTransaction<StoredFile[]>(store => store.getAll());
  storedFiles.forEach(({ uri, bytes }) => files.set(uri, bytes));
}

export async function deleteStoredFiles(): Promise<void> {
  await runTransaction(store => store.clear());
}

export function readFile(uri: string): FileBytes {
  const bytes = files.get(uri);
  if (!bytes)
    throw new Error(`The file ${uri} does not exist.`);
  return bytes;
}

export function writeCacheBytes(relativePath: string, bytes: FileBytes): string {
  const uri = `file:///cache/${relativePath}`;
  files.set(uri, bytes);
  return uri;
}

/** Metro's web build represents a bundled asset by its URL, which the app cannot tell from a file URI. */
export function isBundledAsset(uri: string): boolean {
  return !uri.startsWith('file:');
}

/** `getSize` is synchronous, so the request is too. It is sent once per asset. */
function getAssetSize(url: string): number | null {
  if (!assetSizes.has(url)) {
    const request = new XMLHttpRequest();
    request.open('HEAD', url, false);
    request.send();
    assetSizes.set(url, request.status === 200 ? Number(request.getResponseHeader('Content-Length')) : null);
  }
  return assetSizes.get(url) ?? null;
}

export const fileSystem: FileSystem = {
  getDocumentUri: relativePath => DOCUMENTS_URI + relativePath,
  getSize: uri => isBundledAsset(uri) ? getAssetSize(uri) : files.get(uri)?.length ?? null,
  copyFile: async (sourceUri, destinationUri) => {
    const bytes = readFile(sourceUri);
    if (destinationUri.startsWith(DOCUMENTS_URI))
      await runTransaction(store => store.put({ uri: destinationUri, bytes } satisfies StoredFile));
    files.set(destinationUri, bytes);
  },
  deleteFile: (uri) => {
    files.delete(uri);
    void runTransaction(store => store.delete(uri));
  },
  readBytes: async uri => readFile(uri),
  writeCacheFile: (fileName, text) => writeCacheBytes(fileName, new TextEncoder().encode(text)),
};
