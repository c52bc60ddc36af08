import type { PickedFile } from '@/platform/platform-services';
import type { ControllerContext } from '@/stores/controller';
import { splitFileName } from './sound-name';

export const MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024;
export const DECODE_TIMEOUT_MS = 10_000;
const SUPPORTED_EXTENSIONS = ['mp3', 'm4a', 'wav'];
/** A file has no sound ID until it has been decoded. */
const UNASSIGNED_SOUND_ID = 0;

export type ImportFailureCause = 'unsupportedFormat' | 'empty' | 'tooLarge' | 'undecodable' | 'copyFailed';
export type StoredFile = { fileUri: string; durationMs: number };

/** A failure is logged, since it only leaves an unused file. */
function deleteFile({ stores, platform }: ControllerContext, uri: string): void {
  try {
    platform.fileSystem.deleteFile(uri);
  }
  catch (error) {
    stores.logDeviceError(error);
  }
}

/** `fileUri` is relative to the documents directory. */
export function deleteSoundFile(context: ControllerContext, fileUri: string | null): void {
  if (fileUri !== null)
    deleteFile(context, context.platform.fileSystem.getDocumentUri(fileUri));
}

/** Resolves with null when the file at `uri` does not decode as audio within the timeout. */
function readDuration({ platform }: ControllerContext, uri: string): Promise<number | null> {
  return new Promise((resolve) => {
    const player = platform.audio.createPlayer({ id: UNASSIGNED_SOUND_ID, file: uri }, (status) => {
      const isDecoded = status.type === 'loaded' && Number.isFinite(status.durationMs) && status.durationMs > 0;
      resolveAndRelease(isDecoded ? Math.ceil(status.durationMs) : null);
    });
    const timer = setTimeout(resolveAndRelease, DECODE_TIMEOUT_MS, null);

    function resolveAndRelease(durationMs: number | null): void {
      clearTimeout(timer);
      resolve(durationMs);
      player.release();
    }
  });
}

async function copyAndDecode(context: ControllerContext, sourceUri: string, fileUri: string): Promise<StoredFile | ImportFailureCause> {
  const { fileSystem } = context.platform;
  const size = fileSystem.getSize(sourceUri);
  if (size === null)
    return 'copyFailed';
  if (size === 0)
    return 'empty';
  if (size > MAX_FILE_SIZE_BYTES)
    return 'tooLarge';

  const destinationUri = fileSystem.getDocumentUri(fileUri);
  await fileSystem.copyFile(sourceUri, destinationUri);
  const durationMs = await readDuration(context, destinationUri).catch(() => null);
  return durationMs === null ? 'undecodable' : { fileUri, durationMs };
}

/** Moves a valid `file` into the documents directory. Otherwise resolves with the cause and leaves no file behind. */
export async function storeSoundFile(context: ControllerContext, file: PickedFile): Promise<StoredFile | ImportFailureCause> {
  const { extension } = splitFileName(file.name);
  if (!SUPPORTED_EXTENSIONS.includes(extension)) {
    deleteFile(context, file.uri);
    return 'unsupportedFormat';
  }

  // iOS selects the decoder by the extension. The rest of the owner's file name would need URI escaping.
  const fileUri = `sounds/${context.platform.crypto.createRandomId()}.${extension}`;
  const result = await copyAndDecode(context, file.uri, fileUri).catch(() => 'copyFailed' as const);
  deleteFile(context, file.uri);
  if (typeof result === 'string')
    deleteSoundFile(context, fileUri);
  return result;
}
