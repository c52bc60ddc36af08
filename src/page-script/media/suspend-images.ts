import { setOptionalAttribute } from '../dom/elements';
import { createBlankImageUrl } from '../dom/images';

const originalSourceSets = new WeakMap<HTMLImageElement, string | null>();

// A page that requests the next picture when one has loaded would otherwise loop on the blank image.
function stopEvent(event: Event): void {
  event.stopImmediatePropagation();
}

/** `srcset` takes precedence over `src`, so the page can keep setting `src` without starting a download. */
export function setImageSuspended(image: HTMLImageElement, isSuspended: boolean): void {
  if (isSuspended === originalSourceSets.has(image))
    return;
  if (isSuspended) {
    originalSourceSets.set(image, image.getAttribute('srcset'));
    image.addEventListener('load', stopEvent, true);
    image.srcset = createBlankImageUrl(image.naturalWidth || image.width, image.naturalHeight || image.height);
  }
  else {
    image.removeEventListener('load', stopEvent, true);
    setOptionalAttribute(image, 'srcset', originalSourceSets.get(image) ?? null);
    originalSourceSets.delete(image);
  }
}
