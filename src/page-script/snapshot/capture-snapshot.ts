import type { PageScaler } from '../layout/page-scaler';
import type { PageMedia } from '../media/page-media';
import type { PageContext } from '../page-context';
import type { CopyOptions } from './copy-document';
import { getErrorMessage } from '@/lib/get-error-message';
import { isSameRectangle } from '@/lib/page-bridge/geometry';
import { MAX_SNAPSHOT_BYTES } from '@/lib/page-bridge/page-commands';
import { VIEWPORT_CONTENT } from '@/lib/page-bridge/page-styles';
import { getDesignRectangle } from '../press/press-animation';
import { copyCss, copyElement, copyStyleSheet } from './copy-document';
import { embedImages } from './embed-images';

const CONTENT_SECURITY_POLICY = 'default-src \'none\'; img-src data:; style-src \'unsafe-inline\'; form-action \'none\'; base-uri \'none\'';
const INERT_CSS = '*{pointer-events:none!important;-webkit-user-select:none!important;user-select:none!important;-webkit-text-size-adjust:100%}';

type SnapshotSources = { context: PageContext; scaler: PageScaler; media: PageMedia };

function isCameraImage(image: HTMLImageElement, { context, media }: SnapshotSources): boolean {
  const { frameBox } = context.getConfiguration();
  return media.isLiveImage(image)
    || (frameBox !== null && isSameRectangle(getDesignRectangle(image, context.getTransform()), frameBox));
}

function formatDocument(css: string, bodyHtml: string): string {
  // The copy must be laid out in the same mode as the page.
  const doctype = document.compatMode === 'CSS1Compat' ? '<!DOCTYPE html>' : '';
  return `${doctype}<html><head><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`
    + `<meta name="viewport" content="${VIEWPORT_CONTENT}"><style>${css}</style></head>${bodyHtml}</html>`;
}

async function createSnapshotHtml(sources: SnapshotSources): Promise<string> {
  await sources.media.refreshingImages.probeImages();

  // Each image is embedded once, as a custom property.
  const imageUrls: string[] = [];
  const options: CopyOptions = {
    secret: sources.context.secret,
    isExcluded: image => isCameraImage(image, sources),
    getImageValue(url) {
      if (!imageUrls.includes(url))
        imageUrls.push(url);
      return `var(--sconce-image-${imageUrls.indexOf(url)})`;
    },
  };
  const body = copyElement(document.body, document.implementation.createHTMLDocument(), options);
  body.setAttribute('inert', '');
  const bodyHtml = body.outerHTML;
  const pageCss = [...document.styleSheets].map(styleSheet => copyStyleSheet(styleSheet, options)).join('\n')
    + copyCss(sources.scaler.getCanvasCss(), document.baseURI, options);

  const formatSnapshot = (dataUrls: Map<string, string>) => {
    const properties = imageUrls.map((url, index) => `--sconce-image-${index}:url("${dataUrls.get(url) ?? 'data:,'}")`);
    return formatDocument(`:root{${properties.join(';')}}${pageCss}${INERT_CSS}`, bodyHtml);
  };
  const markupBytes = new Blob([formatSnapshot(new Map())]).size;
  if (markupBytes > MAX_SNAPSHOT_BYTES)
    throw new Error(`The markup has ${markupBytes} bytes, and the limit is ${MAX_SNAPSHOT_BYTES}.`);
  return formatSnapshot(await embedImages(imageUrls, MAX_SNAPSHOT_BYTES - markupBytes));
}

/** Posts an inert, self-contained copy of the page that holds no secret and no camera image. */
export async function captureSnapshot(sources: SnapshotSources): Promise<void> {
  const { postMessage } = sources.context;
  try {
    postMessage({ type: 'snapshot', html: await createSnapshotHtml(sources), detectedSize: sources.scaler.getDetectedSize() });
  }
  catch (error) {
    postMessage({ type: 'snapshotFailed', reason: getErrorMessage(error) });
  }
}
