import type { PageContext } from '../page-context';
import type { InlineFrame } from './inline-frame';
import type { RefreshingImages } from './refreshing-images';
import { enforceMetaTag } from '../dom/meta-tags';
import { observeMutations } from '../dom/mutations';
import { isServerUrl } from '../urls';
import { sandboxEmbeddedFrame, setFrameSuspended } from './embedded-frames';
import { createInlineFrame } from './inline-frame';
import { namesArtworkFile } from './refresh-patterns';
import { detectRefreshingImages } from './refreshing-images';
import { CAN_CLOSE_IMAGE_STREAMS, setImageSuspended } from './suspend-images';
import { blockPlayback, setPlayerSuspended } from './suspend-players';

/** A host gets six connections, and each of the three views may hold one with a long poll. */
const MAX_STREAM_COUNT_WITH_RETAINED_VIEWS = 2;

export type PageMedia = {
  inlineFrame: InlineFrame;
  refreshingImages: RefreshingImages;
  /** Whether `image` refreshes or may be a stream. */
  isLiveImage: (image: HTMLImageElement) => boolean;
  setRetained: (isRetained: boolean) => void;
};

/** Decides which of the page's images, iframes and players may load, and applies that again after each change to the DOM. */
export function managePageMedia(context: PageContext): PageMedia {
  let isRetained = false;
  let previousImages: HTMLImageElement[] = [];
  const refreshingImages = detectRefreshingImages(updateMedia);
  const inlineFrame = createInlineFrame({ ...context, refreshingImages, onChange: updateMedia });

  function isLiveImage(image: HTMLImageElement): boolean {
    return refreshingImages.isRefreshing(image) || refreshingImages.mayBeStream(image);
  }

  function updateImages(): void {
    const images = [...document.images];
    for (const image of images) {
      const shouldSuspend = isRetained ? isLiveImage(image) : inlineFrame.isCovering(image);
      const isUnstoppable = shouldSuspend && !CAN_CLOSE_IMAGE_STREAMS && refreshingImages.mayBeStream(image);
      setImageSuspended(image, shouldSuspend && !isUnstoppable);
      if (isUnstoppable && isRetained)
        context.postMessage({ type: 'retentionFailed' });
    }
    // An image that the page removed keeps its stream open until it is garbage collected.
    previousImages.filter(image => !image.isConnected && !namesArtworkFile(image.src)).forEach(image => setImageSuspended(image, true));
    previousImages = images;
  }

  function reportManyStreams(): void {
    const streams = [...document.images].filter(image => refreshingImages.mayBeStream(image) && isServerUrl(image.src));
    // Images that are all unprobed are more likely static.
    if (new Set(streams.map(image => image.src)).size > MAX_STREAM_COUNT_WITH_RETAINED_VIEWS && streams.some(refreshingImages.isRefreshing))
      context.postMessage({ type: 'manyStreams' });
  }

  function updateMedia(): void {
    updateImages();
    if (!isRetained)
      reportManyStreams();
    for (const player of document.querySelectorAll<HTMLMediaElement>('audio,video'))
      setPlayerSuspended(player, isRetained);
    for (const frame of document.querySelectorAll<HTMLIFrameElement>('body iframe')) {
      setFrameSuspended(frame, isRetained);
      sandboxEmbeddedFrame(frame);
    }
  }

  function setRetained(nextIsRetained: boolean): void {
    isRetained = nextIsRetained;
    if (isRetained)
      inlineFrame.close();
    else
      updateMedia();
  }

  // The page's URL holds the secret. Some video hosts refuse a request with no referrer, so the origin is still sent.
  enforceMetaTag('referrer', 'strict-origin');
  blockPlayback(() => isRetained);
  updateMedia();
  observeMutations(updateMedia);

  return { inlineFrame, refreshingImages, isLiveImage, setRetained };
}
