import type { TFunction } from 'i18next';
import type { ServerAccess } from '@/lib/indigo/server-access';
import type { ServerConfig } from '@/stores/settings-schema';
import { z } from 'zod';
import { parseObjectId } from '@/lib/indigo/object-id';
import { parseHost } from '@/lib/indigo/parse-host';
import { parseSecret } from '@/lib/indigo/parse-secret';
import { getServerOrigin } from '@/lib/indigo/server-access';
import { SETTING_RANGES, settingsSchema } from '@/stores/settings-schema';

const serverShape = settingsSchema.shape.server.shape;

export type ConnectionFormValues = Pick<ServerConfig, 'useHttps' | 'authType'> & Record<'host' | 'port' | 'secret' | 'pageId', string>;

/** The secret starts empty, since a saved one is never put on the screen. */
export function getFormValues({ host, port, useHttps, authType, defaultPageId }: ServerConfig): ConnectionFormValues {
  return { host, port: String(port), useHttps, authType, secret: '', pageId: String(defaultPageId ?? '') };
}

function parsePort(text: string): number | null {
  return /^\s*\d+\s*$/.test(text) ? serverShape.port.safeParse(Number(text)).data ?? null : null;
}

function getFormOrigin(values: ConnectionFormValues): string | null {
  const host = parseHost(values.host);
  const port = parsePort(values.port);
  return host === null || port === null ? null : getServerOrigin({ host, port, useHttps: values.useHttps });
}

/** Returns the saved secret only while the form names the server that it was saved for. */
export function getReusableSecret(values: ConnectionFormValues, savedAccess: ServerAccess | null): string | null {
  return savedAccess?.origin === getFormOrigin(values) ? savedAccess.secret : null;
}

function resolveSecret(values: ConnectionFormValues, savedAccess: ServerAccess | null): string | null {
  return values.secret === '' ? getReusableSecret(values, savedAccess) : parseSecret(values.secret);
}

/** Returns null while the host, the port or the secret is invalid. */
export function getFormAccess(values: ConnectionFormValues, savedAccess: ServerAccess | null): ServerAccess | null {
  const origin = getFormOrigin(values);
  const secret = resolveSecret(values, savedAccess);
  return origin === null || secret === null ? null : { origin, secret };
}

/** A text field that `parseText` converts. It reports `messages.missing` when blank, and `messages.invalid` otherwise. */
function createTextSchema<Value>(parseText: (text: string) => Value | null, messages: { missing: string; invalid: string }) {
  return z.string().transform((text, context) => {
    const value = parseText(text);
    if (value === null)
      context.addIssue(text.trim() === '' ? messages.missing : messages.invalid);
    return value ?? z.NEVER;
  });
}

/** Returns the schema for the form in the state `values`, on which the rule for the secret depends. */
export function createConnectionFormSchema(values: ConnectionFormValues, savedAccess: ServerAccess | null, t: TFunction) {
  const portMessage = t('connection.errors.port', SETTING_RANGES.port);
  return z.object({
    host: createTextSchema(parseHost, { missing: t('connection.errors.hostMissing'), invalid: t('connection.errors.hostInvalid') }),
    port: createTextSchema(parsePort, { missing: portMessage, invalid: portMessage }),
    useHttps: serverShape.useHttps,
    authType: serverShape.authType,
    secret: createTextSchema(() => resolveSecret(values, savedAccess), {
      missing: t(`connection.errors.${values.authType}Missing`),
      invalid: t('connection.errors.secretInvalid'),
    }),
    pageId: createTextSchema(parseObjectId, { missing: t('connection.errors.pageIdMissing'), invalid: t('common.invalidId') }),
  });
}

export type ValidConnection = z.output<ReturnType<typeof createConnectionFormSchema>>;
