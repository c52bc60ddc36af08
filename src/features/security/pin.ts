import type { ControllerContext } from '@/stores/controller';
import { z } from 'zod';
import { parseJson } from '@/lib/parse-json';
import { SECURE_STORAGE_KEYS } from '@/stores/credentials';
import { NO_FAILED_ATTEMPTS, recordFailedAttempt, refreshLockout } from './lockout';

export const PIN_LENGTH = { min: 4, max: 8 } as const;

const pinSchema = z.string().regex(/^\d+$/).min(PIN_LENGTH.min).max(PIN_LENGTH.max);
const pinHashSchema = z.object({ salt: z.string(), digest: z.string() });

type PinHash = z.infer<typeof pinHashSchema>;

/** `unreadable`: a PIN is or may be set, and secure storage does not return it. */
export type PinStatus = 'notSet' | 'set' | 'unreadable';
export type PinCheckResult = 'accepted' | 'refused' | 'lockedOut' | 'unreadable';

export function isValidPin(text: string): boolean {
  return pinSchema.safeParse(text).success;
}

function computeDigest({ platform }: ControllerContext, salt: string, pin: string): Promise<string> {
  return platform.crypto.computeSha256(`${salt}:${pin}`);
}

/** Resolves with null when nothing is stored. Rejects when the read fails or the stored value is damaged. */
async function readPinHash({ platform }: ControllerContext): Promise<PinHash | null> {
  const text = await platform.secureStorage.getItem(SECURE_STORAGE_KEYS.pinHash);
  if (text === null)
    return null;
  const pinHash = pinHashSchema.safeParse(parseJson(text)).data;
  if (!pinHash)
    throw new Error('The stored pinHash has an invalid format.');
  return pinHash;
}

/** MMKV and secure storage can each lose their data, so `notSet` requires both to agree. A stored hash restores `hasPin`. */
export async function loadPinStatus(context: ControllerContext): Promise<PinStatus> {
  const { runtime } = context.stores;
  try {
    if (await readPinHash(context) === null)
      return runtime.getState().hasPin ? 'unreadable' : 'notSet';
    runtime.setState({ hasPin: true });
    return 'set';
  }
  catch (error) {
    context.stores.logDeviceError(error);
    return 'unreadable';
  }
}

/** Only `refused` counts as a failed attempt. */
export async function verifyPin(context: ControllerContext, pin: string): Promise<PinCheckResult> {
  const { runtime } = context.stores;
  if (refreshLockout(runtime) > 0)
    return 'lockedOut';

  try {
    const pinHash = await readPinHash(context);
    if (pinHash === null)
      return 'unreadable';
    if (await computeDigest(context, pinHash.salt, pin) !== pinHash.digest) {
      recordFailedAttempt(runtime);
      return 'refused';
    }
    runtime.setState(NO_FAILED_ATTEMPTS);
    return 'accepted';
  }
  catch (error) {
    context.stores.logDeviceError(error);
    return 'unreadable';
  }
}

/** Sets or replaces the PIN. Resolves with false, and changes nothing, when secure storage fails. */
export async function savePin(context: ControllerContext, pin: string): Promise<boolean> {
  if (!isValidPin(pin))
    throw new RangeError(`pin must consist of ${PIN_LENGTH.min} to ${PIN_LENGTH.max} digits.`);

  try {
    const salt = context.platform.crypto.createRandomId();
    const pinHash: PinHash = { salt, digest: await computeDigest(context, salt, pin) };
    await context.platform.secureStorage.setItem(SECURE_STORAGE_KEYS.pinHash, JSON.stringify(pinHash));
    context.stores.runtime.setState({ hasPin: true, ...NO_FAILED_ATTEMPTS });
    return true;
  }
  catch (error) {
    context.stores.logDeviceError(error);
    return false;
  }
}

/** Resolves with false, and changes nothing, when secure storage fails. */
export async function clearPin(context: ControllerContext): Promise<boolean> {
  try {
    await context.platform.secureStorage.deleteItem(SECURE_STORAGE_KEYS.pinHash);
    // On iOS, expo-secure-store resolves even when the keychain refuses the deletion.
    if (await readPinHash(context).catch(() => null))
      throw new Error('pinHash is still stored after deleteItem.');
    context.stores.runtime.setState({ hasPin: false, ...NO_FAILED_ATTEMPTS });
    return true;
  }
  catch (error) {
    context.stores.logDeviceError(error);
    return false;
  }
}
