import type { RuntimeState } from '@/stores/runtime-schema';
import type { Settings } from '@/stores/settings-schema';

/** Returns the default page and the allowed pages, each once. */
export function getAllowlist({ server, pages }: Settings): number[] {
  return [...new Set([server.defaultPageId, ...pages.allowedPageIds])].filter(pageId => pageId !== null);
}

/** Whether `pageId` is on the allowlist, or is the pushed page that is displayed. */
export function isPagePermitted(pageId: number, settings: Settings, runtime: RuntimeState): boolean {
  return pageId === runtime.lastServerPageId || getAllowlist(settings).includes(pageId);
}
