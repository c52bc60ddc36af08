export { DiagnosticsSection } from './components/diagnostics-section';
export { useDiagnosticsSummary } from './hooks/use-diagnostics-summary';
