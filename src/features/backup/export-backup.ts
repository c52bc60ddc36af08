import type { ControllerContext } from '@/stores/controller';
import type { Stores } from '@/stores/stores';
import { formatTimestamp } from '@/lib/dates';
import { redactSecret } from '@/lib/indigo/redact-secret';
import { getSecretToMask } from '@/stores/credentials';
import { FORMAT_VERSION } from '@/stores/persisted-store';
import { BACKUP_FORMAT_NAME } from './backup-schema';
import { listVariableIds } from './variable-ids';

/** Returns the text of a backup file. The secret and the PIN are not part of the settings, so they cannot be in it. */
export function serializeBackup(stores: Stores): string {
  const settings = stores.settings.getState();
  const { knownPages, variableNames } = stores.runtime.getState();
  const { lastVerifiedAt, ...server } = settings.server;

  function collectNames(ids: (number | null)[], findName: (id: number) => string | undefined): Record<string, string> {
    return Object.fromEntries(ids.flatMap((id) => {
      const name = id === null ? undefined : findName(id);
      return name === undefined ? [] : [[id, redactSecret(name, getSecretToMask(stores))]];
    }));
  }

  const backup = {
    format: BACKUP_FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    settings: {
      ...settings,
      server,
      sounds: { ...settings.sounds, imported: settings.sounds.imported.map(({ fileUri, ...sound }) => sound) },
    },
    pageNames: collectNames([server.defaultPageId, ...settings.pages.allowedPageIds], id => knownPages[id]?.name),
    variableNames: collectNames(listVariableIds(settings), id => variableNames[id]),
  };
  return `${JSON.stringify(backup, null, 2)}\n`;
}

/** Opens the system's share sheet with a backup file. */
export async function exportBackup({ stores, platform }: ControllerContext): Promise<void> {
  const fileName = `sconce-backup-${formatTimestamp(Date.now()).slice(0, 10)}.json`;
  await platform.sharing.shareFile(platform.fileSystem.writeCacheFile(fileName, serializeBackup(stores)), 'application/json');
}
