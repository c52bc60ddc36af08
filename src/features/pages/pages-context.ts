import type { PageLoader } from './loading/page-loader';
import type { PageViews } from './views/page-views';
import type { ControllerContext } from '@/stores/controller';

/** What the parts of the pages controller share. */
export type PagesContext = ControllerContext & { pageViews: PageViews; loader: PageLoader };
