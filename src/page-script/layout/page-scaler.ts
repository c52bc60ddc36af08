import type { Size } from '@/lib/page-bridge/geometry';
import type { PageConfiguration } from '@/lib/page-bridge/page-commands';
import type { PageTransform } from '@/lib/page-bridge/page-transform';
import { createTransformCss, VIEWPORT_CONTENT } from '@/lib/page-bridge/page-styles';
import { computePageTransform } from '@/lib/page-bridge/page-transform';
import { hasBackgroundColor } from '../dom/elements';
import { enforceMetaTag } from '../dom/meta-tags';
import { observeMutationsPerFrame, observeMutationsThrottled } from '../dom/mutations';
import { adoptStyleSheet } from '../dom/style-sheet';
import { waitWithTimeout } from '../dom/timeout';
import { addWindowListener } from '../dom/window-listeners';
import { exposeDesignCoordinates } from './design-coordinates';
import { detectSize } from './detect-size';
import { getViewportSize } from './screen-geometry';

const FIRST_DETECTION_TIMEOUT_MS = 1500;
const DETECTION_INTERVAL_MS = 250;

export type PageScaler = {
  /** Call it when the page has loaded. Resolves when the page is scaled to its final size, and follows later changes. */
  start: () => Promise<void>;
  applyTransform: () => void;
  getTransform: () => PageTransform;
  getDetectedSize: () => Size;
  /** Returns the rules that make the root element black and draw its own background beneath `body`. */
  getCanvasCss: () => string;
};

type PageScalerOptions = {
  getConfiguration: () => PageConfiguration;
  onTransformChange: () => void;
};

function createCanvasCss(): string {
  const root = document.documentElement;
  const { backgroundColor, backgroundImage, backgroundRepeat } = getComputedStyle(root);
  // A root element without a background would take that of `body`, and draw it unscaled.
  return `html{background:#000!important}html::before{background:${hasBackgroundColor(root) ? backgroundColor : '#fff'} ${backgroundImage} ${backgroundRepeat}}`;
}

export function createPageScaler({ getConfiguration, onTransformChange }: PageScalerOptions): PageScaler {
  const transformSheet = adoptStyleSheet();
  const canvasSheet = adoptStyleSheet();
  let markupSize: Size | null = null;
  let transform: PageTransform | null = null;
  let canvasCss: string | null = null;

  const getDetectedSize = () => getConfiguration().feedSize ?? markupSize ?? getViewportSize();
  const getTransform = () => transform ?? { x: 0, y: 0, scale: 1, designSize: getViewportSize() };

  function applyTransform(): void {
    if (canvasCss === null)
      return;
    const nextTransform = computePageTransform(getConfiguration().layout, getDetectedSize(), getViewportSize());
    if (JSON.stringify(nextTransform) !== JSON.stringify(transform)) {
      transform = nextTransform;
      transformSheet.replaceSync(createTransformCss(transform));
    }
    onTransformChange();
  }

  async function updateMarkupSize(): Promise<void> {
    // The last size stays in force while the page is rebuilding its DOM.
    markupSize = await detectSize() ?? markupSize;
    applyTransform();
  }

  function updateCanvas(): void {
    // The previous rules would hide the root element's own background from `createCanvasCss`.
    canvasSheet.replaceSync('');
    canvasCss = createCanvasCss();
    canvasSheet.replaceSync(canvasCss);
  }

  // A native view can be revealed before its next frame, so the frames that it paints while loading are scaled too.
  const stopScalingWhileLoading = observeMutationsPerFrame(() => {
    if (canvasCss === null)
      updateCanvas();
    void updateMarkupSize();
  });

  async function start(): Promise<void> {
    stopScalingWhileLoading();
    // A size from the incomplete document may be that of a placeholder.
    markupSize = null;
    await waitWithTimeout(updateMarkupSize(), FIRST_DETECTION_TIMEOUT_MS);
    updateCanvas();
    applyTransform();
    observeMutationsThrottled(updateMarkupSize, DETECTION_INTERVAL_MS);
    // A slow style sheet can set the size without a mutation.
    if (document.readyState !== 'complete')
      addWindowListener('load', updateMarkupSize);
  }

  enforceMetaTag('viewport', VIEWPORT_CONTENT);
  exposeDesignCoordinates(getTransform);
  addWindowListener('resize', applyTransform);

  return { start, applyTransform, getTransform, getDetectedSize, getCanvasCss: () => canvasCss ?? '' };
}
