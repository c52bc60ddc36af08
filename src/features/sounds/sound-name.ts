import { truncateCodeUnits } from '@/lib/truncate-code-units';
import { SETTING_RANGES } from '@/stores/settings-schema';

/** `extension` is in lower case, without its dot. */
export function splitFileName(fileName: string): { baseName: string; extension: string } {
  const dotIndex = fileName.lastIndexOf('.');
  if (dotIndex === -1)
    return { baseName: fileName, extension: '' };
  return { baseName: fileName.slice(0, dotIndex), extension: fileName.slice(dotIndex + 1).trim().toLowerCase() };
}

/** Derives a valid sound name from `fileName`. */
export function createSoundName(fileName: string): string {
  // Apple's file systems report accents as separate combining characters.
  const name = (splitFileName(fileName).baseName.trim() || fileName.trim()).normalize('NFC');
  return truncateCodeUnits(name, SETTING_RANGES.soundNameLength.max).trimEnd();
}
