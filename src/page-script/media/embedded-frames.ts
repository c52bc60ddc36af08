import { CONTROL_PAGE_PATH, PUBLIC_PATH_PREFIX, WEB_UI_PATHS } from '@/lib/indigo/indigo-urls';
import { isAttributeOverridden, overrideAttribute, restoreAttribute } from '../dom/attribute-override';
import { isServerUrl, resolveUrl } from '../urls';

const ORIGIN_TOKEN = 'allow-same-origin';
const SANDBOX_TOKENS = ['allow-scripts', 'allow-forms'];

/** Returns the sandbox of a frame. It never allows top navigation, new windows, dialogs or downloads. */
export function getSandboxTokens(hasOpaqueOrigin: boolean): string[] {
  return hasOpaqueOrigin ? SANDBOX_TOKENS : [...SANDBOX_TOKENS, ORIGIN_TOKEN];
}

/** A sandbox applies from the next load. Reinserting the frame starts one, and adds no history entry. */
function reloadFrame(frame: HTMLIFrameElement, changeFrame?: () => void): void {
  const { parentNode, nextSibling } = frame;
  frame.remove();
  changeFrame?.();
  parentNode?.insertBefore(frame, nextSibling);
}

/** A frame without a source must not be reloaded: that would erase what the page wrote into it. */
function hasSource(frame: HTMLIFrameElement): boolean {
  return !['', 'about:blank'].includes(frame.getAttribute('src') ?? '') || frame.srcdoc !== '';
}

/** With the server's origin, such a document could read the secret from its parent. Other server paths need the session. */
function isPublicServerUrl(url: string): boolean {
  return isServerUrl(url) && (resolveUrl(url)?.pathname.startsWith(PUBLIC_PATH_PREFIX) ?? false);
}

function holdsForbiddenDocument(frame: HTMLIFrameElement): boolean {
  // Only a document on the server's origin is accessible.
  const location = frame.contentDocument?.location;
  if (!location || !isServerUrl(location.href))
    return false;
  return WEB_UI_PATHS.includes(location.pathname) || (location.pathname === CONTROL_PAGE_PATH && location.href !== frame.src);
}

/** Android does not ask the app about a frame's navigation, so a frame that reaches Indigo's own pages is sent back to its source. */
function guardFrameLoads(frame: HTMLIFrameElement): void {
  let hasPermittedSource = false;
  frame.addEventListener('load', () => {
    const isForbidden = holdsForbiddenDocument(frame);
    if (isForbidden && hasPermittedSource)
      reloadFrame(frame);
    else if (isForbidden)
      frame.remove();
    hasPermittedSource = !isForbidden;
  });
}

const pageSandboxes = new WeakMap<HTMLIFrameElement, string[] | null>();

/** Sandboxes an iframe of the page's own. A stricter sandbox that the page set stays in force. */
export function sandboxEmbeddedFrame(frame: HTMLIFrameElement): void {
  if (!pageSandboxes.has(frame)) {
    pageSandboxes.set(frame, frame.hasAttribute('sandbox') ? [...frame.sandbox] : null);
    guardFrameLoads(frame);
  }
  const pageTokens = pageSandboxes.get(frame);
  const sandbox = getSandboxTokens(isPublicServerUrl(frame.src)).filter(token => pageTokens?.includes(token) ?? true).join(' ');
  if (frame.getAttribute('sandbox') === sandbox)
    return;

  const applySandbox = () => {
    frame.setAttribute('sandbox', sandbox);
    if (frame.referrerPolicy !== 'no-referrer')
      frame.removeAttribute('referrerpolicy');
  };
  if (hasSource(frame))
    reloadFrame(frame, applySandbox);
  else
    applySandbox();
}

/** `srcdoc` takes precedence over `src`, so the page can keep setting `src` without starting a load. */
export function setFrameSuspended(frame: HTMLIFrameElement, isSuspended: boolean): void {
  if (isSuspended === isAttributeOverridden(frame, 'srcdoc'))
    return;
  if (!isSuspended)
    reloadFrame(frame, () => restoreAttribute(frame, 'srcdoc'));
  else if (hasSource(frame))
    reloadFrame(frame, () => overrideAttribute(frame, 'srcdoc', ''));
}
