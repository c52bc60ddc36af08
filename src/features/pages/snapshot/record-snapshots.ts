import type { PagesContext } from '../pages-context';
import type { PageMessage, VisiblePageBridge } from '@/lib/page-bridge/page-messages';
import type { Unsubscribe } from '@/lib/signal';
import { getErrorMessage } from '@/lib/get-error-message';
import { getServerOrigin } from '@/lib/indigo/server-access';
import { MAX_SNAPSHOT_BYTES } from '@/lib/page-bridge/page-commands';
import { combineSubscriptions } from '@/lib/signal';
import { containsSecret } from '../contains-secret';
import { getAllowlist } from '../page-policy';
import { deleteSnapshot, readSnapshotMetadata, writeSnapshot } from './snapshot-storage';

const SNAPSHOT_INTERVAL_MS = 600_000;
/** A page is captured only after it has been visible for this long, so that the capture does not slow a page change. */
const CAPTURE_DELAY_MS = 2000;
const CHECK_INTERVAL_MS = 60_000;

function validateHtml(html: string, secret: string): void {
  const byteCount = new TextEncoder().encode(html).length;
  if (byteCount > MAX_SNAPSHOT_BYTES)
    throw new Error(`The snapshot has ${byteCount} bytes, and the limit is ${MAX_SNAPSHOT_BYTES}.`);
  // Megabytes of Base64 image data would contain a short secret by chance.
  if (containsSecret(html.replace(/;base64,[\w+/=]+/g, ''), secret))
    throw new Error('The snapshot contains the secret.');
}

/** Saves a snapshot of the visible page at most every ten minutes, and deletes it when the server changes. */
export function recordSnapshots({ stores, platform: { storage }, pageViews }: PagesContext, bridge: VisiblePageBridge): Unsubscribe {
  // A failed capture counts too, since repeating it at once would fail again.
  let lastResultAt = readSnapshotMetadata(storage)?.savedAt ?? -Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const isDue = () => Math.abs(Date.now() - lastResultAt) >= SNAPSHOT_INTERVAL_MS;

  function scheduleCapture(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      // During an outage the page shows old states, which must not get a new time.
      if (isDue() && stores.session.getState().connectionState === 'connected' && !pageViews.getVisibleView()?.isStale)
        bridge.sendCommand({ type: 'captureSnapshot' });
      scheduleCapture(CHECK_INTERVAL_MS);
    }, delayMs);
  }

  function handleMessage(message: PageMessage): void {
    const view = pageViews.getVisibleView();
    if ((message.type !== 'snapshot' && message.type !== 'snapshotFailed') || !view || !isDue())
      return;
    const { pageId, load: { access } } = view;
    lastResultAt = Date.now();
    if (message.type === 'snapshotFailed')
      return stores.logEvent({ code: 'snapshotFailed', pageId, value: message.reason });
    try {
      validateHtml(message.html, access.secret);
      writeSnapshot(storage, { origin: access.origin, pageId, savedAt: lastResultAt, detectedSize: message.detectedSize, html: message.html });
    }
    catch (error) {
      stores.logEvent({ code: 'snapshotFailed', pageId, value: getErrorMessage(error) });
    }
  }

  return combineSubscriptions([
    bridge.onMessage(handleMessage),
    stores.session.subscribe(session => session.visiblePage, (visiblePage) => {
      // The snapshot of a page outside the allowlist is useless once it is left, so a doorbell's page must not replace a good one.
      const isAllowed = visiblePage !== null && getAllowlist(stores.settings.getState()).includes(visiblePage.pageId);
      scheduleCapture(isAllowed ? CAPTURE_DELAY_MS : SNAPSHOT_INTERVAL_MS);
    }),
    // A reset of the app changes the origin too.
    stores.settings.subscribe(settings => getServerOrigin(settings.server), () => {
      deleteSnapshot(storage);
      lastResultAt = -Infinity;
    }),
    () => clearTimeout(timer),
  ]);
}
