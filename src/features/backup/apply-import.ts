import type { ControllerContext } from '@/stores/controller';
import type { Settings } from '@/stores/settings-schema';
import { fetchVariables } from '@/lib/indigo/http-client';
import { getServerOrigin } from '@/lib/indigo/server-access';
import { saveServerConnection } from '@/stores/credentials';

/**
 * Applies all of `settings` or, when it rejects, none. `secret` is null when the saved secret belongs to `settings.server`.
 * A new secret must be accepted by the server first; otherwise this rejects with an `IndigoError`.
 */
export async function applyImport(context: ControllerContext, settings: Settings, { secret, signal }: { secret: string | null; signal: AbortSignal }): Promise<void> {
  if (secret === null) {
    context.stores.settings.setState(settings);
  }
  else {
    await fetchVariables(context.platform, { origin: getServerOrigin(settings.server), secret }, signal);
    await saveServerConnection(context, { ...settings, server: { ...settings.server, lastVerifiedAt: Date.now() } }, secret);
  }
  context.stores.runtime.setState({ configured: true });
}
