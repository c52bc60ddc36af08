import type { InstallRequest } from '../install-request';
import type { DeviceModel } from './device-frame';
import { mdiLock, mdiRefresh, mdiScreenRotation } from '@mdi/js';
import { useRef, useState } from 'react';
import { PAGE_IDS } from '../../mock-server/demo-ids';
import { storeInstallRequest } from '../install-request';
import { APP_PATH, DeviceFrame } from './device-frame';
import { DeviceSection } from './device-section';
import { EventsSection } from './events-section';
import { Icon, Segments } from './panel-parts';
import { ServerSection } from './server-section';
import { SetupSection } from './setup-section';
import { useDevice } from './use-device';
import { useServer } from './use-server';

const MODEL_OPTIONS: { value: DeviceModel; label: string }[] = [{ value: 'tablet', label: 'Tablet' }, { value: 'phone', label: 'Phone' }];

export function ControlPanel() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [model, setModel] = useState<DeviceModel>('tablet');
  const [isHeldLandscape, setIsHeldLandscape] = useState(true);
  const { status, hasFailed, sendCommand } = useServer();
  const device = useDevice(frameRef);
  const lockedOrientation = device?.state.lockedOrientation ?? null;

  function selectModel(newModel: DeviceModel): void {
    setModel(newModel);
    setIsHeldLandscape(newModel === 'tablet');
  }

  function relaunchApp(): void {
    frameRef.current?.setAttribute('src', APP_PATH);
  }

  function installApp(request: InstallRequest): void {
    storeInstallRequest({ ...request, device: device ? { operatingSystem: device.state.operatingSystem } : {} });
    relaunchApp();
  }

  return (
    <>
      <main>
        <header>
          <img src="/preview/images/logo.png" alt="" />
          <h1>
            {'Sconce '}
            <span>preview</span>
          </h1>
          <Segments label="Device" options={MODEL_OPTIONS} value={model} onChange={selectModel} />
          <button type="button" disabled={lockedOrientation !== null} onClick={() => setIsHeldLandscape(!isHeldLandscape)}>
            <Icon path={lockedOrientation ? mdiLock : mdiScreenRotation} />
            {lockedOrientation ? 'Rotation locked' : 'Rotate'}
          </button>
          <button type="button" onClick={relaunchApp}>
            <Icon path={mdiRefresh} />
            Relaunch
          </button>
        </header>
        <DeviceFrame model={model} isLandscape={lockedOrientation?.startsWith('landscape') ?? isHeldLandscape} frameRef={frameRef} />
        <footer className="muted">
          {'To open Settings, click the screen’s top-right corner five times within 3 seconds. '}
          <a href={APP_PATH}>Show the app alone</a>
        </footer>
      </main>
      <aside aria-label="Controls">
        {hasFailed && <p role="alert">The development server is not answering. Check the terminal, and run “npm run dev” again if it has stopped.</p>}
        {status && <SetupSection status={status} defaultPageId={model === 'phone' ? PAGE_IDS.phone : PAGE_IDS.hallway} onInstall={installApp} />}
        {status?.mock && <ServerSection mock={status.mock} sendCommand={sendCommand} />}
        <EventsSection events={device?.events ?? []} />
        <DeviceSection device={device} onRelaunch={relaunchApp} />
      </aside>
    </>
  );
}
