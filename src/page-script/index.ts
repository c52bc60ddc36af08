import type { PageScriptOptions } from '@/lib/page-bridge/page-commands';
import { COMMAND_RECEIVER_NAME } from '@/lib/page-bridge/page-commands';
import { startControlPage } from './control-page';
import { hideDocument } from './guard/hide-document';
import { createPostMessage } from './post-message';
import { isRequestedPage } from './urls';

/** It can run at any stage of the load, even before the document element exists. A second call has no effect. */
export function installPageScript(options: PageScriptOptions): void {
  // A new web view holds about:blank until its first load commits.
  if (Object.prototype.hasOwnProperty.call(window, COMMAND_RECEIVER_NAME) || location.href === 'about:blank')
    return;

  const postMessage = createPostMessage(options.token);
  if (isRequestedPage(new URL(location.href), options)) {
    Object.defineProperty(window, COMMAND_RECEIVER_NAME, { value: startControlPage(options, postMessage) });
  }
  else {
    Object.defineProperty(window, COMMAND_RECEIVER_NAME, { value: undefined });
    hideDocument();
    postMessage({ type: 'unexpectedDocument', url: location.href });
  }
}
