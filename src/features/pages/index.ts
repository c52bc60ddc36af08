export { PageLayer } from './components/page-layer';
export { createPagesController, type PagesController } from './pages-controller';
