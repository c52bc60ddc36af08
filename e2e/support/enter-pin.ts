import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

/** Types `pin` on the keypad, and presses the key named `submitLabel` if one is given. */
export async function enterPin(page: Page, pin: string, submitLabel?: string): Promise<void> {
  for (const name of submitLabel ? [...pin, submitLabel] : pin)
    await page.getByRole('button', { name, exact: true }).click();
}

/** Sets the first PIN from the Security section or from Setup. */
export async function setPin(page: Page, pin: string): Promise<void> {
  await page.getByRole('button', { name: 'Set a PIN', exact: true }).click();
  await enterPin(page, pin, 'Continue');
  await enterPin(page, pin, 'Save PIN');
  await expect(page.getByRole('dialog', { name: 'Set a PIN' })).toBeHidden();
}
