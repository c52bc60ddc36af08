import { getPageElements, hasBackgroundImage, isOutOfFlow } from './dom/elements';
import { waitForImage } from './dom/images';
import { observeMutations } from './dom/mutations';
import { waitWithTimeout } from './dom/timeout';

const PROGRESS_INTERVAL_MS = 750;
const CONTENT_TIMEOUT_MS = 3000;

const CONTENT_SELECTOR = 'img,iframe,video,canvas,svg,object,embed,input,button,select';

function waitForReadyState(isReached: () => boolean): Promise<void> {
  return new Promise((resolve) => {
    const resolveIfReached = () => isReached() && resolve();
    resolveIfReached();
    document.addEventListener('readystatechange', resolveIfReached);
  });
}

function countPendingImages(): number {
  return [...document.images].filter(image => !image.complete).length;
}

/** Waits for `loaded`, but stops waiting after a further interval in which no image arrived: a stream can delay it forever. */
async function waitWhileProgressing(loaded: Promise<unknown>): Promise<void> {
  const waitOneInterval = () => waitWithTimeout(loaded.then(() => true), PROGRESS_INTERVAL_MS);
  let previousCount = Infinity;
  while (!await waitOneInterval() && countPendingImages() < previousCount)
    previousCount = countPendingImages();
}

function hasText(element: Element): boolean {
  return [...element.childNodes].some(node => node instanceof Text && node.data.trim() !== '');
}

function hasContent(): boolean {
  const elements = getPageElements();
  return (document.body !== null && hasText(document.body))
    || elements.some(element => element.matches(CONTENT_SELECTOR) || hasText(element))
    || elements.some(element => isOutOfFlow(element) && hasBackgroundImage(element));
}

function waitForContent(): Promise<true> {
  return new Promise((resolve) => {
    const unsubscribe = observeMutations(() => {
      if (hasContent()) {
        unsubscribe();
        resolve(true);
      }
    });
  });
}

/** Resolves when the page can be shown: with true, or with false if the document stayed empty. */
export async function waitUntilLoaded(): Promise<boolean> {
  await waitForReadyState(() => document.readyState !== 'loading');
  await waitWhileProgressing(waitForReadyState(() => document.readyState === 'complete'));
  if (hasContent())
    return true;

  // A script may still render the page. If none does, a background image alone is a valid page.
  if (!await waitWithTimeout(waitForContent(), CONTENT_TIMEOUT_MS))
    return [...document.querySelectorAll('body, body *')].some(hasBackgroundImage);
  await waitWhileProgressing(Promise.all([...document.images].map(waitForImage)));
  return true;
}
