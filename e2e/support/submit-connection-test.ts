import type { Page } from '@playwright/test';
import { PAGE_IDS } from '../../dev/mock-server/demo-ids';
import { TEST_SECRET } from '../../dev/mock-server/test-login';

type SetupValues = { port: number; secret?: string; pageId?: number };

/** Fills in the connection form for the proxy on `port`, and presses "Test connection". */
export async function submitConnectionTest(page: Page, { port, secret = TEST_SECRET, pageId = PAGE_IDS.hallway }: SetupValues): Promise<void> {
  await page.getByLabel('Host', { exact: true }).fill('localhost');
  await page.getByLabel('Port', { exact: true }).fill(String(port));
  await page.getByRole('textbox', { name: /^(API key|Local secret)$/ }).fill(secret);
  await page.getByLabel('Default page ID').fill(String(pageId));
  await page.getByRole('button', { name: 'Test connection' }).click();
}
