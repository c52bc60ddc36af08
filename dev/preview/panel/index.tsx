import { createRoot } from 'react-dom/client';
import { ControlPanel } from './control-panel';

const container = document.getElementById('panel');
if (container)
  createRoot(container).render(<ControlPanel />);
