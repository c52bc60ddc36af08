import type { PostMessage } from '../post-message';
import type { PageScriptOptions } from '@/lib/page-bridge/page-commands';
import { addWindowListener, runAfterPageListeners } from '../dom/window-listeners';
import { isRequestedPage, resolveUrl } from '../urls';

type RequestNavigation = (url: string) => void;

/** Whether `target` names one of the page's own iframes, which the page may navigate. */
function isEmbeddedFrameName(target: string | null | undefined): boolean {
  return Boolean(target) && [...document.getElementsByTagName('iframe')].some(frame => frame.name === target);
}

function staysInDocument(url: URL): boolean {
  const isFragmentLink = url.href.includes('#') && url.href.split('#')[0] === location.href.split('#')[0];
  return isFragmentLink || url.protocol === 'javascript:';
}

function interceptLinks(requestNavigation: RequestNavigation): void {
  function interceptLinkClick(link: Element, event: Event): void {
    const href = link.getAttribute('href') ?? link.getAttribute('xlink:href');
    const url = href === null ? null : resolveUrl(href);
    if (event.defaultPrevented || !url)
      return;
    if (link.hasAttribute('download')) {
      event.preventDefault();
    }
    else if (!staysInDocument(url) && !isEmbeddedFrameName(link.getAttribute('target'))) {
      event.preventDefault();
      requestNavigation(url.href);
    }
  }

  // The page's handlers run first: they send the server action, and may cancel the link themselves.
  addWindowListener('click', (event) => {
    const link = event.composedPath().find((target): target is Element => target instanceof Element && target.matches('a,area'));
    if (link)
      runAfterPageListeners(event, () => interceptLinkClick(link, event));
  });

  // The click of a detached link does not reach the window.
  const { click } = HTMLElement.prototype;
  HTMLAnchorElement.prototype.click = function () {
    if (!this.isConnected)
      this.addEventListener('click', event => interceptLinkClick(this, event), { once: true });
    click.call(this);
  };
}

/** Returns the URL that submitting `form` loads, or null if the submission does not leave the document. */
function getSubmissionUrl(form: HTMLFormElement, submitter: HTMLElement | null): URL | null {
  const getAttribute = (name: string) => submitter?.getAttribute(`form${name}`) ?? form.getAttribute(name);
  const method = getAttribute('method')?.toLowerCase();
  const url = resolveUrl(getAttribute('action') || location.href);
  if (!url || url.protocol === 'javascript:' || method === 'dialog' || isEmbeddedFrameName(getAttribute('target')))
    return null;
  if (method !== 'post') {
    const parameters = new URLSearchParams();
    new FormData(form, submitter).forEach((value, name) => parameters.append(name, typeof value === 'string' ? value : value.name));
    url.search = parameters.toString();
  }
  return url;
}

function interceptForms(requestNavigation: RequestNavigation): void {
  addWindowListener('submit', event => runAfterPageListeners(event, () => {
    const url = event.target instanceof HTMLFormElement && getSubmissionUrl(event.target, event.submitter);
    if (url && !event.defaultPrevented) {
      event.preventDefault();
      requestNavigation(url.href);
    }
  }));

  const { submit } = HTMLFormElement.prototype;
  HTMLFormElement.prototype.submit = function () {
    const url = getSubmissionUrl(this, null);
    if (url)
      requestNavigation(url.href);
    else
      submit.call(this);
  };
}

/** Stands in for a new window, for a page that opens an empty one and then sets its location. */
function createWindowStub(requestNavigation: RequestNavigation): Window {
  const locationStub = Object.defineProperty({ assign: requestNavigation, replace: requestNavigation }, 'href', {
    get: () => 'about:blank',
    set: requestNavigation,
  });
  const windowStub = { closed: false, focus() {}, blur() {}, close() {} };
  return Object.defineProperty(windowStub, 'location', { get: () => locationStub, set: requestNavigation }) as Window;
}

function interceptNewWindows(requestNavigation: RequestNavigation): void {
  const openWindow = window.open.bind(window);
  window.open = (url, target) => {
    if (isEmbeddedFrameName(target))
      return openWindow(url, target);
    if (url && url !== 'about:blank')
      requestNavigation(String(url));
    return createWindowStub(requestNavigation);
  };
}

function interceptHistory(options: PageScriptOptions, requestNavigation: RequestNavigation, requestBack: () => void): void {
  const { replaceState } = History.prototype;
  // The view keeps a single history entry, so that it has nothing to traverse to.
  const updateState: History['replaceState'] = (state, unused, url) => {
    const nextUrl = resolveUrl(String(url ?? location.href));
    if (nextUrl && !isRequestedPage(nextUrl, options))
      requestNavigation(nextUrl.href);
    else
      replaceState.call(history, state, unused, url);
  };
  History.prototype.pushState = updateState;
  History.prototype.replaceState = updateState;
  History.prototype.back = requestBack;
  History.prototype.forward = () => {};
  History.prototype.go = (delta = 0) => {
    if (delta < 0)
      requestBack();
    else if (delta === 0)
      requestNavigation(location.href);
  };
}

/** `location` cannot be overridden. Without the Navigation API, only the web view's native callback sees its changes. */
function interceptLocationChanges(requestNavigation: RequestNavigation): void {
  if (!('navigation' in window))
    return;
  window.navigation.addEventListener('navigate', (event) => {
    if (event.destination.sameDocument || !event.cancelable)
      return;
    event.preventDefault();
    if (event.downloadRequest === null)
      requestNavigation(event.destination.url);
  });
}

/** Cancels every navigation that would leave the document, and reports it to the app. */
export function interceptNavigation(options: PageScriptOptions, postMessage: PostMessage): void {
  const requestNavigation: RequestNavigation = (url) => {
    const absoluteUrl = resolveUrl(url);
    if (absoluteUrl)
      postMessage({ type: 'navigate', url: absoluteUrl.href });
  };
  interceptLinks(requestNavigation);
  interceptForms(requestNavigation);
  interceptNewWindows(requestNavigation);
  interceptHistory(options, requestNavigation, () => postMessage({ type: 'back' }));
  interceptLocationChanges(requestNavigation);
}
