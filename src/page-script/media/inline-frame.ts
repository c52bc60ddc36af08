import type { PageContext } from '../page-context';
import type { RefreshingImages } from './refreshing-images';
import type { Point, Rectangle } from '@/lib/page-bridge/geometry';
import type { PageTransform } from '@/lib/page-bridge/page-transform';
import { getDistance, intersectRectangles, isSameRectangle } from '@/lib/page-bridge/geometry';
import { formatImportantDeclarations } from '@/lib/page-bridge/page-styles';
import { toScreenRectangle } from '@/lib/page-bridge/page-transform';
import { isHttpUrl } from '@/lib/parse-url';
import { observeMutationsThrottled } from '../dom/mutations';
import { adoptStyleSheet, MAX_Z_INDEX } from '../dom/style-sheet';
import { getDesignRectangle } from '../press/press-animation';
import { isServerUrl, resolveUrl } from '../urls';
import { getSandboxTokens } from './embedded-frames';
import { createFrameClipPath } from './frame-clip';

const FRAME_ATTRIBUTE = 'data-sconce-frame';
const CONTAINER_TAG_NAME = 'sconce-frame';
const LAYOUT_INTERVAL_MS = 16;

export type InlineFrame = {
  /** Shows `url` in the frame box nearest to the design point `origin`, and posts the reply. */
  open: (url: string, origin: Point | null) => Promise<void>;
  close: () => void;
  updateLayout: () => void;
  isCovering: (image: HTMLImageElement) => boolean;
};

type InlineFrameOptions = PageContext & { refreshingImages: RefreshingImages; onChange: () => void };

type FrameShape = { box: Rectangle; borderRadius: string };

function createFrameCss({ box, borderRadius }: FrameShape, transform: PageTransform): string {
  const { x, y } = toScreenRectangle(box, transform);
  const size = { width: `${box.width}px`, height: `${box.height}px` };
  // WebKit does not paint an iframe that has a `clip-path` of its own.
  const container = formatImportantDeclarations({
    ...size,
    'position': 'fixed',
    'left': 0,
    'top': 0,
    'z-index': MAX_Z_INDEX,
    'transform-origin': '0 0',
    'transform': `translate(${x}px,${y}px) scale(${transform.scale})`,
    'clip-path': createFrameClipPath(box, transform),
  });
  const frame = formatImportantDeclarations({ 'all': 'initial', ...size, 'display': 'block', 'border-radius': borderRadius });
  return `${CONTAINER_TAG_NAME}{${container}}${CONTAINER_TAG_NAME}>iframe{${frame}}`;
}

function createFrameElement(url: URL): HTMLIFrameElement {
  const element = document.createElement('iframe');
  element.setAttribute(FRAME_ATTRIBUTE, '');
  element.setAttribute('sandbox', getSandboxTokens(isServerUrl(url.href)).join(' '));
  // The allowlist `*` includes an opaque origin and the target of a redirect.
  element.allow = 'autoplay *; fullscreen \'none\'; picture-in-picture \'none\'';
  element.referrerPolicy = 'no-referrer';
  element.title = url.hostname;
  element.src = url.href;
  return element;
}

/** Whether an external document has redirected `element` to the server, where it has the session and can read its parent. */
function hasServerDocument(element: HTMLIFrameElement): boolean {
  return element.contentDocument?.location.protocol.startsWith('http') ?? false;
}

/** The frame lies outside `body`, so that it keeps playing when the page replaces its content. */
export function createInlineFrame(options: InlineFrameOptions): InlineFrame {
  const { postMessage, getConfiguration, getTransform, refreshingImages, onChange } = options;
  const styleSheet = adoptStyleSheet();
  const container = document.createElement(CONTAINER_TAG_NAME);
  let frame: FrameShape | null = null;
  let requestCount = 0;

  const getImageBox = (image: Element) => getDesignRectangle(image, getTransform());
  const isCovering = (image: HTMLImageElement) => frame !== null && isSameRectangle(getImageBox(image), frame.box);

  function findNearestBox(origin: Point): Rectangle | undefined {
    const page = { x: 0, y: 0, ...getTransform().designSize };
    return [...document.images]
      .filter(refreshingImages.isRefreshing)
      .map(getImageBox)
      .filter(box => intersectRectangles(box, page))
      .sort((first, second) => getDistance(origin, first) - getDistance(origin, second))[0];
  }

  function updateLayout(): void {
    if (!frame)
      return;
    styleSheet.replaceSync(createFrameCss(frame, getTransform()));
    if (!container.isConnected)
      document.documentElement.append(container);
  }

  function close(): void {
    requestCount++;
    container.remove();
    frame = null;
    onChange();
  }

  function showFrame(url: URL, box: Rectangle): void {
    const element = createFrameElement(url);
    element.addEventListener('load', () => hasServerDocument(element) && close());
    const image = [...document.images].find(candidate => isSameRectangle(getImageBox(candidate), box));
    container.textContent = '';
    container.append(element);
    frame = { box, borderRadius: image ? getComputedStyle(image).borderRadius : '0' };
    updateLayout();
    onChange();
  }

  async function open(url: string, origin: Point | null): Promise<void> {
    const requestNumber = ++requestCount;
    await refreshingImages.probeImages();
    if (requestNumber !== requestCount)
      return;
    const parsedUrl = resolveUrl(url);
    const box = getConfiguration().frameBox ?? findNearestBox(origin ?? { x: 0, y: 0 });
    if (box && parsedUrl && isHttpUrl(parsedUrl)) {
      showFrame(parsedUrl, box);
      postMessage({ type: 'frameOpened' });
    }
    else {
      postMessage({ type: 'frameBoxMissing', url });
    }
  }

  observeMutationsThrottled(updateLayout, LAYOUT_INTERVAL_MS);
  return { open, close, updateLayout, isCovering };
}
