import { registerRootComponent } from 'expo';
import { App } from '@/app/app';
import { createBrowserPlatform } from './adapters/browser-platform';
import { deleteStoredFiles } from './adapters/file-system';
import { exposeDeviceControls, resetDeviceConditions } from './adapters/simulated-device';
import { loadDemoSetup } from './demo-setup';
import { takeInstallRequest } from './install-request';

async function startPreview(): Promise<void> {
  const installRequest = takeInstallRequest();
  if (installRequest) {
    localStorage.clear();
    await deleteStoredFiles();
    resetDeviceConditions(installRequest.device);
  }
  const platform = await createBrowserPlatform();
  if (installRequest?.demoSetup)
    await loadDemoSetup(platform, installRequest.demoSetup);

  exposeDeviceControls();
  registerRootComponent(() => <App platform={platform} />);
}

void startPreview();
