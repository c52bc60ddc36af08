import type { ServerVariables } from './server-variables';
import type { StatusRole } from './variable-roles';
import type { Controller, ControllerContext } from '@/stores/controller';
import { combineSubscriptions } from '@/lib/signal';
import { findRole, getVariableId } from './variable-roles';

/** Android reports battery changes only at its low and okay thresholds. */
const BATTERY_POLL_INTERVAL_MS = 60_000;

type StatusWriter = Controller & {
  /** Writes the current value even if it was sent before. */
  resendStatus: (role: StatusRole) => void;
};

/** Writes the battery percentage and the visible page's ID to the status variables. */
export function createStatusWriter({ stores, platform }: ControllerContext, serverVariables: ServerVariables): StatusWriter {
  const sentValues = new Map<StatusRole, number>();

  async function readBatteryPercentage(): Promise<number | null> {
    try {
      const level = await platform.battery.getLevel();
      return level === null ? null : Math.round(level * 100);
    }
    catch (error) {
      stores.logDeviceError(error);
      return null;
    }
  }

  function writeOnChange(role: StatusRole, value: number | null): void {
    const settings = stores.settings.getState();
    const variableId = getVariableId(settings, role);
    if (value === null || value === sentValues.get(role) || variableId === null || findRole(settings, variableId) !== role)
      return;
    if (serverVariables.writeVariable(variableId, String(value)))
      sentValues.set(role, value);
  }

  async function updateBattery(): Promise<void> {
    if (stores.settings.getState().statusVariables.batteryVarId !== null)
      writeOnChange('battery', await readBatteryPercentage());
  }

  function updateCurrentPage(): void {
    writeOnChange('currentPage', stores.session.getState().visiblePage?.pageId ?? null);
  }

  return {
    resendStatus: (role) => {
      sentValues.delete(role);
      if (role === 'battery')
        void updateBattery();
      else
        updateCurrentPage();
    },
    start: () => {
      const pollTimer = setInterval(updateBattery, BATTERY_POLL_INTERVAL_MS);
      return combineSubscriptions([
        () => clearInterval(pollTimer),
        stores.session.subscribe(session => session.visiblePage?.pageId, updateCurrentPage),
      ]);
    },
  };
}
