import type { DeviceServices, PickedFile } from '@/platform/platform-services';
import { readFile, writeCacheBytes } from './file-system';

async function copyToCache(file: File): Promise<PickedFile> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { name: file.name, uri: writeCacheBytes(`${crypto.randomUUID()}/${encodeURIComponent(file.name)}`, bytes) };
}

export const documentPicker: DeviceServices['documentPicker'] = {
  pickFiles: async ({ mimeType, multiple }) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: mimeType, multiple, hidden: true });
    document.body.append(input);
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    input.remove();
    return Promise.all(Array.from(input.files ?? [], copyToCache));
  },
};

export const sharing: DeviceServices['sharing'] = {
  shareFile: async (uri, mimeType) => {
    const href = URL.createObjectURL(new Blob([readFile(uri)], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: uri.slice(uri.lastIndexOf('/') + 1) }).click();
    URL.revokeObjectURL(href);
  },
};
