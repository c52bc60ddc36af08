import { getPageElements, hasBackgroundImage, isOutOfFlow } from './dom/elements';
import { waitForImage } from './dom/images';
import { observeMutations } from './dom/mutations';
import { waitWithTimeout } from './dom/timeout';

/** A stream can delay `load` forever. */
const LOAD_TIMEOUT_MS = 1500;
const CONTENT_TIMEOUT_MS = 3000;

const CONTENT_SELECTOR = 'img,iframe,video,canvas,svg,object,embed,input,button,select';

function waitForReadyState(isReached: () => boolean): Promise<void> {
  return new Promise((resolve) => {
    const resolveIfReached = () => isReached() && resolve();
    resolveIfReached();
    document.addEventListener('readystatechange', resolveIfReached);
  });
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
  await waitWithTimeout(waitForReadyState(() => document.readyState === 'complete'), LOAD_TIMEOUT_MS);
  if (hasContent())
    return true;

  // A script may still render the page. If none does, a background image alone is a valid page.
  if (!await waitWithTimeout(waitForContent(), CONTENT_TIMEOUT_MS))
    return [...document.querySelectorAll('body, body *')].some(hasBackgroundImage);
  await waitWithTimeout(Promise.all([...document.images].map(waitForImage)), LOAD_TIMEOUT_MS);
  return true;
}
