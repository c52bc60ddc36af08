import type { PageLoad, PageView, PageViewAction, RetentionPolicy } from './reduce-page-views';
import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '@/stores/settings-schema';
import { findViewByStatus, reducePageViews } from './reduce-page-views';

const POLICY: RetentionPolicy = { isEnabled: true, defaultPageId: 101, allowlist: [101, 102, 103, 104] };
const SIZE = { width: 1024, height: 704 };
let loadCount = 0;

function createRequest(pageId: number, isPushed = false): PageViewAction {
  const configuration = { layout: DEFAULT_SETTINGS.display, feedSize: null, pressFeedback: DEFAULT_SETTINGS.pressFeedback, frameBox: null };
  const load: PageLoad = {
    access: { origin: 'http://indigo.test', secret: 'secret' },
    scriptOptions: { token: `load-${++loadCount}`, serverOrigin: 'http://indigo.test', pageId, revalidateImages: false, configuration },
  };
  return { type: 'request', load, isPushed };
}

function finishLoad(views: PageView[], policy = POLICY): PageView[] {
  return reducePageViews(views, { type: 'ready', key: findViewByStatus(views, 'loading')?.key ?? '', detectedSize: SIZE }, policy);
}

/** Shows each page in turn. `{ push }` stands for a page that the server pushes. */
function showPages(steps: (number | { push: number })[], policy = POLICY): PageView[] {
  return steps.reduce<PageView[]>((views, step) => {
    const request = typeof step === 'number' ? createRequest(step) : createRequest(step.push, true);
    return finishLoad(reducePageViews(views, request, policy), policy);
  }, []);
}

function describeViews(views: PageView[]): string[] {
  return views.map(view => `${view.pageId} ${view.status}`);
}

describe('loading', () => {
  it('loads beneath the visible view', () => {
    expect(describeViews(reducePageViews(showPages([101]), createRequest(102), POLICY))).toEqual(['101 visible', '102 loading']);
  });

  it('swaps when the page is ready', () => {
    expect(describeViews(showPages([101, 102]))).toEqual(['101 retained', '102 visible']);
  });

  it('replaces an unfinished load with the next request', () => {
    const views = reducePageViews(showPages([101]), createRequest(102), POLICY);

    expect(describeViews(reducePageViews(views, createRequest(103), POLICY))).toEqual(['101 visible', '103 loading']);
  });

  it('cancels an unfinished load when the visible page is requested', () => {
    const views = reducePageViews(showPages([101]), createRequest(102), POLICY);

    expect(describeViews(reducePageViews(views, createRequest(101), POLICY))).toEqual(['101 visible']);
  });

  it('ignores "ready" from a retained view', () => {
    const views = showPages([101, 102]);

    expect(reducePageViews(views, { type: 'ready', key: views[0]?.key ?? '', detectedSize: SIZE }, POLICY)).toEqual(views);
  });

  it('shows a stale view only until its replacement is ready', () => {
    const staleViews = reducePageViews(showPages([102, 101]), { type: 'invalidate' }, POLICY);
    const reloadingViews = reducePageViews(staleViews, createRequest(101), POLICY);

    expect(describeViews(reloadingViews)).toEqual(['101 visible', '101 loading']);
    expect(finishLoad(reloadingViews).map(view => view.key)).toEqual([reloadingViews[1]?.key]);
  });
});

describe('retention', () => {
  it('reveals a retained view in place', () => {
    expect(describeViews(reducePageViews(showPages([101, 102, 103]), createRequest(101), POLICY))).toEqual(['101 visible', '102 retained', '103 retained']);
  });

  it('evicts before it loads, and prefers the default page', () => {
    expect(describeViews(reducePageViews(showPages([101, 102, 103]), createRequest(104), POLICY))).toEqual(['101 retained', '103 visible', '104 loading']);
  });

  it('prefers the last pushed page to a more recent one', () => {
    expect(describeViews(showPages([{ push: 102 }, 103, 104, 101]))).toEqual(['102 retained', '104 retained', '101 visible']);
  });

  it('otherwise prefers the most recent page', () => {
    expect(describeViews(showPages([102, 103, 102, 104, 101]))).toEqual(['102 retained', '104 retained', '101 visible']);
  });

  it('retains only the last of the pushed pages that are not allowed', () => {
    expect(describeViews(showPages([{ push: 201 }, { push: 202 }, 101]))).toEqual(['202 retained', '101 visible']);
  });

  it('retains no other page that is not allowed', () => {
    expect(describeViews(showPages([201, 101]))).toEqual(['101 visible']);
  });

  it('retains nothing while it is disabled', () => {
    expect(describeViews(showPages([101, 102], { ...POLICY, isEnabled: false }))).toEqual(['102 visible']);
  });
});

it('keeps at most three views, one visible and one loading, in mount order, for any sequence of actions', () => {
  const stepArbitrary = fc.oneof(
    fc.record({ pageId: fc.integer({ min: 101, max: 106 }), isPushed: fc.boolean() }),
    fc.constantFrom('ready' as const, 'ready' as const, 'invalidate' as const),
  );

  fc.assert(fc.property(fc.array(stepArbitrary, { minLength: 30, maxLength: 60 }), (steps) => {
    let views: PageView[] = [];
    for (const step of steps) {
      const previousKeys = views.map(view => view.key);
      views = step === 'ready'
        ? finishLoad(views)
        : reducePageViews(views, step === 'invalidate' ? { type: step } : createRequest(step.pageId, step.isPushed), POLICY);
      const keys = views.map(view => view.key);

      expect(views.length).toBeLessThanOrEqual(3);
      expect(views.filter(view => view.status === 'visible').length).toBeLessThanOrEqual(1);
      expect(views.filter(view => view.status === 'loading').length).toBeLessThanOrEqual(1);
      expect(keys).toEqual([...previousKeys.filter(key => keys.includes(key)), ...keys.filter(key => !previousKeys.includes(key))]);
    }
  }), { seed: 8176 });
});
