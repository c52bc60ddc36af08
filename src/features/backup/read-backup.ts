import type { Backup } from './backup-schema';
import type { DeviceServices } from '@/platform/platform-services';
import { parseJson } from '@/lib/parse-json';
import { FORMAT_VERSION } from '@/stores/persisted-store';
import { backupHeaderSchema, backupSchema } from './backup-schema';

export const MAX_BACKUP_BYTES = 1024 * 1024;

export type BackupFailure = {
  cause: 'tooLarge' | 'empty' | 'notUtf8' | 'notJson' | 'notBackup' | 'newerVersion' | 'invalidValue';
  /** For `invalidValue`: the dotted path of the value in the file. */
  path?: string;
};

export type BackupResult = { backup: Backup } | { failure: BackupFailure };
export type PickedBackup = BackupResult & { fileName: string };

/** Returns null when `bytes` is not UTF-8. `TextDecoder` removes a byte order mark. */
function decodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  }
  catch {
    return null;
  }
}

export function parseBackup(bytes: Uint8Array): BackupResult {
  const text = decodeText(bytes);
  if (text === null)
    return { failure: { cause: 'notUtf8' } };
  if (text.trim() === '')
    return { failure: { cause: 'empty' } };

  const document = parseJson(text);
  if (document === undefined)
    return { failure: { cause: 'notJson' } };

  const header = backupHeaderSchema.safeParse(document).data;
  if (!header)
    return { failure: { cause: 'notBackup' } };
  if (header.formatVersion > FORMAT_VERSION)
    return { failure: { cause: 'newerVersion' } };

  const { data: backup, error } = backupSchema.safeParse(document);
  return backup ? { backup } : { failure: { cause: 'invalidValue', path: error.issues[0]?.path.join('.') } };
}

/** Resolves with null when the picker is cancelled, and rejects when the picked file cannot be read. */
export async function pickBackup({ documentPicker, fileSystem }: DeviceServices): Promise<PickedBackup | null> {
  // Mail apps and cloud drives give a JSON file various MIME types.
  const [file] = await documentPicker.pickFiles({ mimeType: '*/*', multiple: false });
  if (!file)
    return null;
  try {
    const isTooLarge = (fileSystem.getSize(file.uri) ?? 0) > MAX_BACKUP_BYTES;
    return { fileName: file.name, ...(isTooLarge ? { failure: { cause: 'tooLarge' } } : parseBackup(await fileSystem.readBytes(file.uri))) };
  }
  finally {
    fileSystem.deleteFile(file.uri);
  }
}
