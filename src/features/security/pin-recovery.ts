import type { FailureReason } from '@/lib/indigo/indigo-error';
import type { ControllerContext } from '@/stores/controller';
import { checkSecret } from '@/lib/indigo/http-client';
import { getServerOrigin } from '@/lib/indigo/server-access';
import { getServerAccess, saveServerConnection } from '@/stores/credentials';
import { NO_FAILED_ATTEMPTS, recordFailedAttempt, refreshLockout } from './lockout';
import { clearPin } from './pin';

/** `authDisabled`: the server accepts any secret. */
type SecretCheckResult = 'accepted' | 'authDisabled' | Exclude<FailureReason, 'redirected' | 'pageNotFound'>;

export type RecoveryResult
  = | { isAccepted: true; isPinCleared: boolean }
    | { isAccepted: false; reason: 'lockedOut' | Exclude<SecretCheckResult, 'accepted'> };

async function submitToServer({ stores, platform }: ControllerContext, secret: string): Promise<SecretCheckResult> {
  const result = await checkSecret(platform, { origin: getServerOrigin(stores.settings.getState().server), secret });
  return result === 'redirected' || result === 'pageNotFound' ? 'unexpectedReply' : result;
}

async function verifySecret(context: ControllerContext, secret: string): Promise<SecretCheckResult> {
  const result = await submitToServer(context, secret);
  if (result !== 'accepted' || secret === getServerAccess(context.stores)?.secret)
    return result;

  // Acceptance proves nothing unless the server also refuses a random secret.
  const randomSecretResult = await submitToServer(context, context.platform.crypto.createRandomId());
  if (randomSecretResult === 'authRefused')
    return 'accepted';
  return randomSecretResult === 'accepted' ? 'authDisabled' : randomSecretResult;
}

/** A failure leaves the secret missing, which Settings then reports. */
async function restoreLostSecret(context: ControllerContext, secret: string): Promise<void> {
  if (getServerAccess(context.stores))
    return;
  await saveServerConnection(context, { server: context.stores.settings.getState().server }, secret)
    .catch(context.stores.logDeviceError);
}

/**
 * Clears the PIN when the configured server accepts `secret`. Only a wrong secret counts as a failed attempt.
 * An accepted secret opens Settings even when the PIN cannot be cleared, so that broken secure storage is not a permanent lockout.
 */
export async function recoverAccess(context: ControllerContext, secret: string): Promise<RecoveryResult> {
  const { runtime } = context.stores;
  if (refreshLockout(runtime) > 0)
    return { isAccepted: false, reason: 'lockedOut' };

  const result = await verifySecret(context, secret);
  if (result === 'authRefused' || result === 'authDisabled')
    recordFailedAttempt(runtime);
  if (result !== 'accepted')
    return { isAccepted: false, reason: result };

  runtime.setState(NO_FAILED_ATTEMPTS);
  await restoreLostSecret(context, secret);
  return { isAccepted: true, isPinCleared: await clearPin(context) };
}
