export { PageLayer } from './components/page-layer';
export { PagesSection } from './components/pages-section';
export { usePagesSummary } from './hooks/use-pages-summary';
export { createPagesController, type PagesController } from './pages-controller';
