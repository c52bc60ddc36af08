import type { Playback, PlaybackChannel, PlaybackOptions } from './playback-channel';
import type { ControllerContext } from '@/stores/controller';
import { getErrorMessage } from '@/lib/get-error-message';
import { createInitializer } from './create-initializer';

/** About half the usual speaking rate, since the device's rate is adjustable. */
const MAX_MS_PER_CHARACTER = 150;

export function createSpeechOutput({ stores, platform }: ControllerContext, channel: PlaybackChannel) {
  const logFailure = (error: unknown) => stores.logEvent({ code: 'speechFailed', value: getErrorMessage(error) });
  const initialize = createInitializer(() => platform.speech.initialize(), logFailure);
  const stopSpeech = () => platform.speech.stop().catch(logFailure);

  async function speakText(text: string, options: PlaybackOptions): Promise<void> {
    const playback: Playback = { ...options, soundId: null, expectedDurationMs: text.length * MAX_MS_PER_CHARACTER, stop: stopSpeech };

    function handleFailure(error: unknown): void {
      logFailure(error);
      channel.endPlayback(playback);
      options.onError?.();
    }

    channel.beginPlayback(playback);
    void initialize();
    // The engine queues utterances, and a stop that is still pending would also cancel the new one.
    await stopSpeech();
    if (channel.getPlayback() !== playback)
      return;
    try {
      platform.speech.speak({ text, volume: options.volume, onEnd: () => channel.endPlayback(playback), onError: handleFailure });
    }
    catch (error) {
      handleFailure(error);
    }
  }

  return { initialize, speakText };
}
