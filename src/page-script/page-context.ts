import type { PostMessage } from './post-message';
import type { PageConfiguration } from '@/lib/page-bridge/page-commands';
import type { PageTransform } from '@/lib/page-bridge/page-transform';

/** What the parts of the page script share. */
export type PageContext = {
  pageId: number;
  /** The `api-key` of the page's URL. It is known only so that it can be kept out of snapshots. */
  secret: string | undefined;
  postMessage: PostMessage;
  getConfiguration: () => PageConfiguration;
  getTransform: () => PageTransform;
};
