import type { EventFormatters } from './describe-event';
import type { ControllerContext } from '@/stores/controller';
import type { SocketEvent } from '@/stores/event-log';
import { formatTimestamp } from '@/lib/dates';
import { redactSecret } from '@/lib/indigo/redact-secret';
import { getServerOrigin } from '@/lib/indigo/server-access';
import { getSecretToMask } from '@/stores/credentials';
import { describeEvent } from './describe-event';

const LOG_FILE_NAME = 'sconce-log.txt';

function formatEvent(event: SocketEvent, formatters: EventFormatters): string {
  const { title, description } = describeEvent(event, formatters);
  const { code, pageId, variableId, count, firstAt } = event;
  const identifiers = [code, pageId && `pageId=${pageId}`, variableId && `variableId=${variableId}`].filter(Boolean).join(' ');
  const repeats = count > 1 ? formatters.t('diagnostics.repeats', { count, time: formatTimestamp(firstAt) }) : null;
  return [`${formatTimestamp(event.at)}  ${title} [${identifiers}]`, description, repeats].filter(Boolean).join('\n  ');
}

function formatLog({ stores, platform }: ControllerContext, formatters: EventFormatters): string {
  const { t } = formatters;
  const header = t('diagnostics.share.header', {
    version: platform.appVersion,
    system: t(`diagnostics.systems.${platform.operatingSystem}`),
    time: formatTimestamp(Date.now()),
    server: getServerOrigin(stores.settings.getState().server),
    connection: t(`diagnostics.connection.${stores.session.getState().connectionState}`),
  });
  const text = [header, ...stores.eventLog.getState().events.map(event => formatEvent(event, formatters))].join('\n\n');
  // `logEvent` masks only the secret that was loaded at the time, and no page or variable name.
  return `${redactSecret(text, getSecretToMask(stores))}\n`;
}

/** Opens the system's share sheet with the log as a text file. Resolves with false when that fails. */
export async function shareLog(context: ControllerContext, formatters: EventFormatters): Promise<boolean> {
  const { fileSystem, sharing } = context.platform;
  try {
    await sharing.shareFile(fileSystem.writeCacheFile(LOG_FILE_NAME, formatLog(context, formatters)), 'text/plain');
    return true;
  }
  catch (error) {
    context.stores.logDeviceError(error);
    return false;
  }
}
