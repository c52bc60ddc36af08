import type { AudioPlayer, AudioStatus, DeviceServices, SoundSource } from '@/platform/platform-services';
import { Asset } from 'expo-asset';
import { fileSystem, isBundledAsset, readFile } from './file-system';
import { recordDeviceEvent } from './simulated-device';

function createSourceUrl(file: SoundSource['file']): string {
  if (typeof file === 'number' || isBundledAsset(file))
    return Asset.fromModule(file).uri;
  // A missing file becomes an empty one, which the audio element reports as a failure.
  return URL.createObjectURL(new Blob(fileSystem.getSize(file) === null ? [] : [readFile(file)]));
}

function createPlayer(source: SoundSource, onStatus: (status: AudioStatus) => void): AudioPlayer {
  const url = createSourceUrl(source.file);
  const element = new Audio(url);
  const listeners = new AbortController();
  const { signal } = listeners;
  element.addEventListener('loadeddata', () => onStatus({ type: 'loaded', durationMs: Math.round(element.duration * 1000) }), { signal, once: true });
  element.addEventListener('ended', () => onStatus({ type: 'finished' }), { signal });
  element.addEventListener('error', () => onStatus({ type: 'failed', message: element.error?.message || 'The file cannot be decoded.' }), { signal });

  return {
    play: async (volume) => {
      recordDeviceEvent({ type: 'sound', value: source.id });
      element.volume = volume;
      element.currentTime = 0;
      await element.play().catch((error: unknown) => {
        const wasStopped = error instanceof DOMException && error.name === 'AbortError';
        if (!wasStopped)
          throw error;
      });
    },
    stop: () => element.pause(),
    release: () => {
      listeners.abort();
      element.removeAttribute('src');
      element.load();
      URL.revokeObjectURL(url);
    },
  };
}

export const audio: DeviceServices['audio'] = { initialize: async () => {}, createPlayer };
