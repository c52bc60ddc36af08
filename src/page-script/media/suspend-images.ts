import { isAttributeOverridden, overrideAttribute, restoreAttribute } from '../dom/attribute-override';
import { createBlankImageUrl } from '../dom/images';

/**
 * WebKit keeps an image's stream open after the image has changed its source. Only `window.stop()` closes it, which
 * would also abort the page's own requests.
 */
export const CAN_CLOSE_IMAGE_STREAMS = !navigator.vendor.startsWith('Apple');

// A page that requests the next picture when one has loaded would otherwise loop on the blank image.
function stopEvent(event: Event): void {
  event.stopImmediatePropagation();
}

/** `srcset` takes precedence over `src`, so the page can keep setting `src` without starting a download. */
export function setImageSuspended(image: HTMLImageElement, isSuspended: boolean): void {
  if (isSuspended === isAttributeOverridden(image, 'srcset'))
    return;
  if (isSuspended) {
    image.addEventListener('load', stopEvent, true);
    overrideAttribute(image, 'srcset', createBlankImageUrl(image.naturalWidth || image.width, image.naturalHeight || image.height));
  }
  else {
    image.removeEventListener('load', stopEvent, true);
    restoreAttribute(image, 'srcset');
  }
}
