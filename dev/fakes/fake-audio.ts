import type { FakeFileSystem } from './fake-file-system';
import type { AudioStatus, DeviceServices, SoundSource, SpeechRequest } from '@/platform/platform-services';

/** A fake file decodes as audio when it starts with this text. */
export const AUDIO_FILE_HEADER = 'ID3';
export const FAKE_DURATION_MS = 1500;

export type FakePlayer = {
  source: SoundSource;
  isPlaying: boolean;
  emitStatus: (status: AudioStatus) => void;
};

export type FakeAudio = DeviceServices['audio'] & {
  /** The players that are not released. */
  players: Set<FakePlayer>;
  playedSounds: { id: number; volume: number }[];
};

export function createFakeAudio(fileSystem: FakeFileSystem): FakeAudio {
  const players = new Set<FakePlayer>();
  const playedSounds: FakeAudio['playedSounds'] = [];

  function isDecodable({ file }: SoundSource): boolean {
    return typeof file === 'number' || new TextDecoder().decode(fileSystem.files.get(file)?.slice(0, AUDIO_FILE_HEADER.length)) === AUDIO_FILE_HEADER;
  }

  return {
    players,
    playedSounds,
    initialize: async () => {},
    createPlayer: (source, onStatus) => {
      const player: FakePlayer = {
        source,
        isPlaying: false,
        emitStatus: (status) => {
          player.isPlaying &&= status.type === 'loaded';
          onStatus(status);
        },
      };
      players.add(player);
      const status: AudioStatus = isDecodable(source)
        ? { type: 'loaded', durationMs: FAKE_DURATION_MS }
        : { type: 'failed', message: `Sound ${source.id} cannot be decoded.` };
      void Promise.resolve().then(() => players.has(player) && player.emitStatus(status));

      return {
        play: async (volume) => {
          player.isPlaying = true;
          playedSounds.push({ id: source.id, volume });
        },
        stop: () => {
          player.isPlaying = false;
        },
        release: () => {
          player.isPlaying = false;
          players.delete(player);
        },
      };
    },
  };
}

export type FakeSpeech = DeviceServices['speech'] & {
  spokenTexts: string[];
  /** The utterance in progress, followed by those that wait. */
  queue: SpeechRequest[];
};

export function createFakeSpeech(): FakeSpeech {
  const spokenTexts: string[] = [];
  const queue: SpeechRequest[] = [];
  return {
    spokenTexts,
    queue,
    initialize: async () => {},
    speak: (request) => {
      spokenTexts.push(request.text);
      queue.push(request);
    },
    stop: async () => queue.splice(0).forEach(request => request.onEnd()),
  };
}
