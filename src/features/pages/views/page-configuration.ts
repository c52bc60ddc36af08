import type { PageViews } from './page-views';
import type { PageLoad } from './reduce-page-views';
import type { PageConfiguration } from '@/lib/page-bridge/page-commands';
import type { PageLayout } from '@/lib/page-bridge/page-transform';
import type { Unsubscribe } from '@/lib/signal';
import type { DisplaySettings } from '@/stores/settings-schema';
import type { Stores } from '@/stores/stores';
import { combineSubscriptions } from '@/lib/signal';

function getPageLayout({ width, height, fitMode, scale, offsetX, offsetY }: DisplaySettings): PageLayout {
  return { width, height, fitMode, scale, offsetX, offsetY };
}

export function getPageConfiguration({ settings, runtime, session }: Stores, pageId: number): PageConfiguration {
  const { display, pressFeedback } = settings.getState();
  return {
    layout: session.getState().layoutDraft ?? getPageLayout(display),
    feedSize: runtime.getState().knownPages[pageId]?.size ?? null,
    pressFeedback,
    frameBox: display.frameBoxes.find(box => box.pageId === pageId)?.rectangle ?? null,
  };
}

/** Sends `configure` to each loaded page whose configuration differs from the one that it has. */
export function syncPageConfigurations(stores: Stores, pageViews: PageViews): Unsubscribe {
  const sentConfigurations = new WeakMap<PageLoad, PageConfiguration>();

  function sendChanges(): void {
    // A loading page may not have the page script yet. It gets the changes when it is ready.
    for (const { key, pageId, load } of pageViews.store.getState().views.filter(view => view.status !== 'loading')) {
      const configuration = getPageConfiguration(stores, pageId);
      const previousConfiguration = sentConfigurations.get(load) ?? load.scriptOptions.configuration;
      if (JSON.stringify(configuration) !== JSON.stringify(previousConfiguration)) {
        sentConfigurations.set(load, configuration);
        pageViews.sendCommand(key, { type: 'configure', configuration });
      }
    }
  }

  return combineSubscriptions([
    pageViews.store.subscribe(sendChanges),
    stores.settings.subscribe(sendChanges),
    stores.runtime.subscribe(runtime => runtime.knownPages, sendChanges),
    stores.session.subscribe(session => session.layoutDraft, sendChanges),
  ]);
}
