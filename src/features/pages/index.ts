export { PageLayer } from './components/page-layer';
export { usePagesSummary } from './hooks/use-pages-summary';
export { createPagesController, type PagesController } from './pages-controller';
export { PagesSection } from './settings/pages-section';
