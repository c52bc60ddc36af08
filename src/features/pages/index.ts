export { PageLayer } from './components/page-layer';
export { createPagesController, type PagesController } from './pages-controller';
export { PagesSection } from './settings/pages-section';
export { usePagesSummary } from './settings/use-pages-summary';
