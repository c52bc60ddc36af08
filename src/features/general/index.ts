export { GeneralSection } from './components/general-section';
