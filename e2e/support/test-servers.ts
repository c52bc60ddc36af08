import type { MockServer, MockServerOptions } from '../../dev/mock-server';
import type { PreviewServers } from '../../dev/preview/server/start-preview-servers';
import { startMockServer } from '../../dev/mock-server';
import { getPreviewDirectory } from '../../dev/preview/preview-directory';
import { createStaticAppHost } from '../../dev/preview/server/app-host';
import { startPreviewServers } from '../../dev/preview/server/start-preview-servers';

export type TestServers = PreviewServers & { mock: MockServer };

/** Starts a mock server, its proxy and the static preview on ephemeral ports. */
export async function startTestServers(mockOptions?: MockServerOptions): Promise<TestServers> {
  const appHost = createStaticAppHost(getPreviewDirectory());
  const mock = await startMockServer(mockOptions);
  const servers = await startPreviewServers({ appHost, upstream: mock });
  return { ...servers, mock, close: async () => void await Promise.all([servers.close(), mock.close()]) };
}
