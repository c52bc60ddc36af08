import type { ServerStatus } from '../control-protocol';
import type { InstallRequest } from '../install-request';
import { mdiPlay } from '@mdi/js';
import { Fragment } from 'react';
import { TEST_SECRET } from '../../mock-server/test-login';
import { Icon, Section } from './panel-parts';

type SetupSectionProps = { status: ServerStatus; defaultPageId: number; onInstall: (request: InstallRequest) => void };

export function SetupSection({ status: { mock, proxyPort, upstreamHost }, defaultPageId, onInstall }: SetupSectionProps) {
  const loginFields = { Host: 'localhost', Port: proxyPort, ...mock && { 'API key': TEST_SECRET, 'Default page ID': defaultPageId } };

  return (
    <Section title={mock ? 'Test login' : 'Your server'}>
      {!mock && <p className="muted">{`This address forwards to ${upstreamHost}. Enter it in Setup with your own secret and page.`}</p>}
      <dl>
        {Object.entries(loginFields).map(([label, value]) => (
          <Fragment key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </Fragment>
        ))}
      </dl>
      <div className="buttons">
        {mock && (
          <button type="button" className="primary" onClick={() => onInstall({ demoSetup: { port: proxyPort, settings: { server: { defaultPageId } } } })}>
            <Icon path={mdiPlay} />
            Load demo setup
          </button>
        )}
        <button type="button" onClick={() => onInstall({})}>Reset to first run</button>
      </div>
    </Section>
  );
}
