import { DEFAULT_SETTINGS } from '@/stores/settings-schema';
import { mergeSounds } from './merge-sounds';

const BELL = { id: 100, name: 'Bell', durationMs: 1500 };
const LOCAL_HORN = { id: 100, name: 'Horn', durationMs: 800, fileUri: 'sounds/horn.mp3' };

function mergeLists(localSounds, backupSounds, localNextSoundId = 101) {
  return mergeSounds(
    { ...DEFAULT_SETTINGS.sounds, imported: localSounds, nextSoundId: localNextSoundId },
    { ...DEFAULT_SETTINGS.sounds, imported: backupSounds, nextSoundId: 103 },
  );
}

it('keeps the ID and name of a sound that this device lacks', () => {
  expect(mergeLists([], [BELL]).sounds.imported).toEqual([{ ...BELL, fileUri: null }]);
});

it('keeps the file of a sound that was renamed after the export', () => {
  const { sounds } = mergeLists([{ ...BELL, name: 'Front door', fileUri: 'sounds/bell.mp3' }], [BELL]);

  expect(sounds.imported).toEqual([{ ...BELL, fileUri: 'sounds/bell.mp3' }]);
});

it('keeps a local sound that the backup does not list', () => {
  expect(mergeLists([LOCAL_HORN], []).sounds.imported).toEqual([LOCAL_HORN]);
});

it('moves a different local sound with the same ID to an ID that neither panel has used', () => {
  const { sounds, soundMoves } = mergeLists([LOCAL_HORN], [BELL]);

  expect(sounds).toMatchObject({ imported: [{ ...BELL, fileUri: null }, { ...LOCAL_HORN, id: 103 }], nextSoundId: 104 });
  expect(soundMoves).toEqual([{ name: 'Horn', previousId: 100, id: 103 }]);
});

it('replaces a different local sound that has no file', () => {
  expect(mergeLists([{ ...LOCAL_HORN, fileUri: null }], [BELL]).sounds.imported).toEqual([{ ...BELL, fileUri: null }]);
});

it('never lowers the next sound ID', () => {
  expect(mergeLists([], [BELL], 120).sounds.nextSoundId).toBe(120);
});
