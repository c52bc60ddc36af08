import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { nativeDocumentPicker, nativeFileSystem, nativeSharing } from './native-files';

jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// jest-expo backs expo-file-system with an in-memory implementation.
describe('nativeFileSystem', () => {
  it('reads back a cache file as UTF-8', async () => {
    const uri = nativeFileSystem.writeCacheFile('log.txt', 'Tür');

    expect([...await nativeFileSystem.readBytes(uri)]).toEqual([0x54, 0xC3, 0xBC, 0x72]);
  });

  it('replaces a cache file of the same name', () => {
    nativeFileSystem.writeCacheFile('backup.json', 'first version');

    expect(nativeFileSystem.getSize(nativeFileSystem.writeCacheFile('backup.json', 'new'))).toBe(3);
  });

  it('copies into a directory that does not exist yet', async () => {
    const destinationUri = nativeFileSystem.getDocumentUri('sounds/100.mp3');

    await nativeFileSystem.copyFile(nativeFileSystem.writeCacheFile('bell.mp3', 'audio'), destinationUri);

    expect(nativeFileSystem.getSize(destinationUri)).toBe(5);
  });

  it('copies over an existing file', async () => {
    const destinationUri = nativeFileSystem.getDocumentUri('sounds/101.mp3');
    await nativeFileSystem.copyFile(nativeFileSystem.writeCacheFile('long.mp3', 'long audio'), destinationUri);

    await nativeFileSystem.copyFile(nativeFileSystem.writeCacheFile('short.mp3', 'audio'), destinationUri);

    expect(nativeFileSystem.getSize(destinationUri)).toBe(5);
  });

  it('reports no size for a deleted file', () => {
    const uri = nativeFileSystem.writeCacheFile('deleted.txt', 'text');

    nativeFileSystem.deleteFile(uri);

    expect(nativeFileSystem.getSize(uri)).toBeNull();
  });

  it('accepts the deletion of a missing file', () => {
    expect(() => nativeFileSystem.deleteFile(nativeFileSystem.getDocumentUri('missing.mp3'))).not.toThrow();
  });
});

describe('nativeDocumentPicker', () => {
  it('returns readable copies of the picked files', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'Bell.MP3', uri: 'file:///cache/1.MP3', mimeType: 'audio/mpeg' }] });

    const files = await nativeDocumentPicker.pickFiles({ mimeType: 'audio/*', multiple: true });

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: 'audio/*', multiple: true, copyToCacheDirectory: true });
    expect(files).toEqual([{ name: 'Bell.MP3', uri: 'file:///cache/1.MP3' }]);
  });

  it('returns no files when it is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeDocumentPicker.pickFiles({ mimeType: '*/*', multiple: false })).toEqual([]);
  });
});

it('shares a file with its MIME type', async () => {
  await nativeSharing.shareFile('file:///cache/log.txt', 'text/plain');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/log.txt', { mimeType: 'text/plain' });
});
