import type { PlaybackChannel, PlaybackOptions } from './playback-channel';
import type { Controller, ControllerContext } from '@/stores/controller';
import { combineSubscriptions } from '@/lib/signal';
import { createPlaybackChannel } from './playback-channel';
import { deleteSoundFile } from './sound-files';
import { createSoundOutput } from './sound-output';
import { createSpeechOutput } from './speech-output';

export type SoundsController = Controller & {
  playbackStore: PlaybackChannel['store'];
  /** True for every sound in the library, also one whose file is missing on this device. */
  hasSound: (soundId: number) => boolean;
  playAnnouncement: (soundId: number) => void;
  speakText: (text: string) => void;
  /** Does nothing during an announcement. */
  playPressSound: (soundId: number) => void;
  previewSound: (soundId: number, onError?: () => void) => void;
  previewSpeech: (text: string, onError: () => void) => void;
  stopPreview: () => void;
  /** Deletes the files of imported sounds, for a reset. */
  deleteImportedFiles: () => void;
};

export function createSoundsController(context: ControllerContext): SoundsController {
  const { settings } = context.stores;
  const channel = createPlaybackChannel();
  const soundOutput = createSoundOutput(context, channel);
  const speechOutput = createSpeechOutput(context, channel);
  const getSoundSettings = () => settings.getState().sounds;

  function createOptions(purpose: PlaybackOptions['purpose'], onError?: () => void): PlaybackOptions {
    const { pressVolume, announcementVolume } = getSoundSettings();
    return { purpose, volume: purpose === 'press' ? pressVolume : announcementVolume, onError };
  }

  return {
    playbackStore: channel.store,
    hasSound: soundOutput.hasSound,
    playAnnouncement: soundId => void soundOutput.playSound(soundId, createOptions('announcement')),
    speakText: text => void speechOutput.speakText(text, createOptions('announcement')),
    playPressSound: (soundId) => {
      if (channel.getPlayback()?.purpose !== 'announcement')
        void soundOutput.playSound(soundId, createOptions('press'));
    },
    previewSound: (soundId, onError) => void soundOutput.playSound(soundId, createOptions('preview', onError)),
    previewSpeech: (text, onError) => void speechOutput.speakText(text, createOptions('preview', onError)),
    stopPreview: () => {
      if (channel.getPlayback()?.purpose === 'preview')
        channel.stopPlayback();
    },
    deleteImportedFiles: () => getSoundSettings().imported.forEach(sound => deleteSoundFile(context, sound.fileUri)),
    start: () => {
      void speechOutput.initialize();
      void soundOutput.initialize();
      soundOutput.refreshPlayers();
      return combineSubscriptions([
        settings.subscribe(state => state.pressFeedback, soundOutput.refreshPlayers),
        settings.subscribe(state => state.sounds.imported, soundOutput.refreshPlayers),
        channel.stopPlayback,
        soundOutput.releasePlayers,
      ]);
    },
  };
}
