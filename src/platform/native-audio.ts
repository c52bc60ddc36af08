import type { AudioStatus as ExpoAudioStatus } from 'expo-audio';
import type { AudioStatus, DeviceServices } from './platform-services';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

function convertStatus(status: ExpoAudioStatus): AudioStatus | null {
  if (status.error)
    return { type: 'failed', message: status.error };
  if (status.didJustFinish)
    return { type: 'finished' };
  return status.isLoaded && status.duration > 0 ? { type: 'loaded', durationMs: Math.round(status.duration * 1000) } : null;
}

export const nativeAudio: DeviceServices['audio'] = {
  initialize: () => setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),
  createPlayer: ({ file }, onStatus) => {
    // Without keepAudioSessionActive, iOS deactivates the session after each sound, which silences a camera in the page.
    const player = createAudioPlayer(file, { keepAudioSessionActive: true });
    let hasReportedLoad = false;
    let isPlayRequested = false;

    const subscription = player.addListener('playbackStatusUpdate', (expoStatus) => {
      const status = convertStatus(expoStatus);
      // Every progress update repeats isLoaded.
      if (!status || (status.type === 'loaded' && hasReportedLoad))
        return;
      hasReportedLoad ||= status.type === 'loaded';
      onStatus(status);
    });

    return {
      play: async (volume) => {
        isPlayRequested = true;
        player.volume = volume;
        // play() does not rewind. A player that has not loaded is at its start, and AVPlayer may never complete its seek.
        // On Android, isLoaded is false again after the sound has ended.
        if (hasReportedLoad || player.isLoaded)
          await player.seekTo(0);
        if (isPlayRequested)
          player.play();
      },
      stop: () => {
        isPlayRequested = false;
        player.pause();
      },
      release: () => {
        isPlayRequested = false;
        subscription.remove();
        player.remove();
        player.release();
      },
    };
  },
};

export const nativeSpeech: DeviceServices['speech'] = {
  initialize: async () => void await Speech.getAvailableVoicesAsync(),
  speak: ({ text, volume, onEnd, onError }) => Speech.speak(text, {
    volume,
    onDone: onEnd,
    onStopped: onEnd,
    onError: error => onError(error.message),
  }),
  stop: () => Speech.stop(),
};
