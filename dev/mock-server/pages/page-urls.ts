import type { Markup } from '../markup';
import type { PageImage } from './page-types';

/** What the URLs in a page depend on, besides the page itself. */
export type UrlContext = {
  markup: Markup;
  /** The `api-key` of the page URL under `subrequestAuth: 'apiKey'`, otherwise null. */
  apiKey: string | null;
  cameraOrigin: string;
};

export const PATHS = {
  controlPage: '/web/controlpage.html',
  pageList: '/web/controlpages.html',
  pageState: '/web/controlpage/state',
  pageAction: '/web/controlpage/action',
  deviceToggle: '/web/device/toggle',
  images: '/web/images/',
  refreshingImage: '/web/refreshingimage',
  neutralImage: '/web/element',
  imageStream: '/web/media',
} as const;

const REFRESHING_IMAGE_PATHS = {
  refreshUrl: PATHS.refreshingImage,
  changingQuery: PATHS.neutralImage,
  mjpeg: PATHS.imageStream,
};

export function buildUrl(path: string, query: Record<string, number>, context: UrlContext): string {
  const parameters = Object.entries(query).map(([name, value]) => `${name}=${value}`);
  if (context.apiKey !== null) {
    parameters.push(`api-key=${encodeURIComponent(context.apiKey)}`);
  }
  return parameters.length > 0 ? `${path}?${parameters.join('&')}` : path;
}

/** `encodeURI` escapes the spaces of a state image name and keeps its `+`. */
export function buildImageUrl(image: PageImage, context: UrlContext): string {
  return buildUrl(PATHS.images + encodeURI(image.name), {}, context);
}

export function buildRefreshingImageUrl(pageId: number, index: number, context: UrlContext): string {
  return buildUrl(REFRESHING_IMAGE_PATHS[context.markup.refreshingImage], { page: pageId, index }, context);
}

export function expandUrl(url: string, context: UrlContext): string {
  return url.replace('{cameraOrigin}', context.cameraOrigin);
}
