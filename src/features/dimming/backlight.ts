import type { ControllerContext } from '@/stores/controller';
import { getBackoffDelay } from '@/lib/backoff';

/** Controls the device's brightness, and keeps the system level for restoring. */
export function createBacklight({ stores, platform }: ControllerContext) {
  let targetLevel: number | null = null;
  /** The level from before the app took control. It is kept until it has been restored. */
  let systemLevel: number | null = null;
  let isReadingSystemLevel = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeTargetLevel(): Promise<void> {
    clearTimeout(retryTimer);
    const level = targetLevel;
    if (level === null || isReadingSystemLevel)
      return;
    try {
      await platform.brightness.setLevel(level);
      failureCount = 0;
    }
    catch (error) {
      stores.logDeviceError(error);
      if (level === targetLevel) {
        clearTimeout(retryTimer);
        retryTimer = setTimeout(writeTargetLevel, getBackoffDelay(failureCount++));
      }
    }
  }

  async function takeControl(): Promise<void> {
    isReadingSystemLevel = true;
    try {
      const level = await platform.brightness.getLevel();
      systemLevel = targetLevel === null ? null : level;
    }
    catch (error) {
      stores.logDeviceError(error);
    }
    isReadingSystemLevel = false;
    await writeTargetLevel();
  }

  function setLevel(level: number): void {
    if (level === targetLevel)
      return;
    const needsSystemLevel = targetLevel === null && systemLevel === null && !isReadingSystemLevel;
    targetLevel = level;
    void (needsSystemLevel ? takeControl() : writeTargetLevel());
  }

  async function restoreSystemLevel(): Promise<void> {
    const hadControl = targetLevel !== null;
    targetLevel = null;
    clearTimeout(retryTimer);
    if (!hadControl || systemLevel === null)
      return;
    try {
      await platform.brightness.restoreLevel(systemLevel);
      if (targetLevel === null)
        systemLevel = null;
    }
    catch (error) {
      stores.logDeviceError(error);
    }
  }

  return { setLevel, restoreSystemLevel };
}
