import type { FailureReason } from '@/lib/indigo/indigo-error';
import type { ControllerContext } from '@/stores/controller';
import { checkSecret } from '@/lib/indigo/http-client';
import { getServerOrigin } from '@/lib/indigo/server-access';
import { getServerAccess, saveServerConnection } from '@/stores/credentials';
import { NO_FAILED_ATTEMPTS, recordFailedAttempt, refreshLockout } from './lockout';
import { clearPin } from './pin';

/** `authDisabled`: the server accepts any secret. */
type SecretVerdict = 'accepted' | 'authDisabled' | Exclude<FailureReason, 'redirected' | 'pageNotFound'>;

export type RecoveryResult
  = | { isAccepted: true; isPinCleared: boolean }
    | { isAccepted: false; reason: 'lockedOut' | Exclude<SecretVerdict, 'accepted'> };

async function submitToServer({ stores, platform }: ControllerContext, secret: string): Promise<SecretVerdict> {
  const verdict = await checkSecret(platform, { origin: getServerOrigin(stores.settings.getState().server), secret });
  return verdict === 'redirected' || verdict === 'pageNotFound' ? 'unexpectedReply' : verdict;
}

async function verifySecret(context: ControllerContext, secret: string): Promise<SecretVerdict> {
  const verdict = await submitToServer(context, secret);
  if (verdict !== 'accepted' || secret === getServerAccess(context.stores)?.secret)
    return verdict;

  // Acceptance proves nothing unless the server also refuses a random secret.
  const controlVerdict = await submitToServer(context, context.platform.crypto.createRandomId());
  if (controlVerdict === 'authRefused')
    return 'accepted';
  return controlVerdict === 'accepted' ? 'authDisabled' : controlVerdict;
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
 * An accepted secret admits the owner even when the PIN cannot be cleared, so that broken secure storage is not a permanent lockout.
 */
export async function recoverAccess(context: ControllerContext, secret: string): Promise<RecoveryResult> {
  const { runtime } = context.stores;
  if (refreshLockout(runtime) > 0)
    return { isAccepted: false, reason: 'lockedOut' };

  const verdict = await verifySecret(context, secret);
  if (verdict === 'authRefused' || verdict === 'authDisabled')
    recordFailedAttempt(runtime);
  if (verdict !== 'accepted')
    return { isAccepted: false, reason: verdict };

  runtime.setState(NO_FAILED_ATTEMPTS);
  await restoreLostSecret(context, secret);
  return { isAccepted: true, isPinCleared: await clearPin(context) };
}
