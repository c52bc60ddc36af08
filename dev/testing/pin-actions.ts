import type { TestSetup } from './test-context';
import { savePin } from '@/features/security/pin';
import { launchApp, pressButton } from './render-app';
import { createTestContext } from './test-context';

export const TEST_PIN = '2580';

/** Launches an app that has completed Setup and has `TEST_PIN` set. */
export async function renderKioskWithPin(setup?: TestSetup) {
  const context = await createTestContext(setup);
  await savePin(context, TEST_PIN);
  return launchApp(context.device, context.server);
}

/** Types `pin` on the keypad, and presses the key named `submitLabel` if one is given. */
export async function enterPin(pin: string, submitLabel?: string): Promise<void> {
  for (const name of submitLabel ? [...pin, submitLabel] : pin)
    await pressButton(name);
}
