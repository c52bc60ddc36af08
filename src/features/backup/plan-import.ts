import type { Backup } from './backup-schema';
import type { SoundMove } from './merge-sounds';
import type { Settings } from '@/stores/settings-schema';
import { getServerOrigin } from '@/lib/indigo/server-access';
import { mergeSounds } from './merge-sounds';
import { listInputVariableIds } from './variable-ids';

export type ImportOptions = {
  /** Two panels must not write the same status variables, so they are imported only on request. */
  includesStatusVariables: boolean;
  /** For a server whose address has changed since the export. */
  keepsServerAddress: boolean;
};

export type ImportPlan = { settings: Settings; soundMoves: SoundMove[] };

/** Returns the complete settings that importing `backup` over `current` gives. */
export function planImport(current: Settings, { settings: imported }: Backup, options: ImportOptions): ImportPlan {
  const server = options.keepsServerAddress
    ? { ...current.server, defaultPageId: imported.server.defaultPageId }
    : { ...imported.server, lastVerifiedAt: current.server.lastVerifiedAt };

  const isSameServer = getServerOrigin(server) === getServerOrigin(current.server);
  const inputIds = listInputVariableIds(imported);
  const keepStatusId = (variableId: number | null) => isSameServer && !inputIds.includes(variableId) ? variableId : null;
  const statusVariables = options.includesStatusVariables
    ? imported.statusVariables
    : { batteryVarId: keepStatusId(current.statusVariables.batteryVarId), currentPageVarId: keepStatusId(current.statusVariables.currentPageVarId) };

  const { sounds, soundMoves } = mergeSounds(current.sounds, imported.sounds);
  return { settings: { ...imported, server, statusVariables, sounds }, soundMoves };
}
