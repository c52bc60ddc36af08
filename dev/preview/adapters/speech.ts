import type { DeviceServices, SpeechRequest } from '@/platform/platform-services';
import { recordDeviceEvent } from './simulated-device';

const SILENT_MS_PER_CHARACTER = 60;

const silentUtterances = new Set<() => void>();

function speakAloud({ text, volume, onEnd, onError }: SpeechRequest): void {
  const utterance = new SpeechSynthesisUtterance(text);
  utterance.volume = volume;
  utterance.onend = () => onEnd();
  utterance.onerror = ({ error }) => error === 'interrupted' || error === 'canceled' ? onEnd() : onError(error);
  speechSynthesis.speak(utterance);
}

/** Headless Chromium and many Linux desktops have no voice. The utterance then only takes its time. */
function speakSilently({ text, onEnd }: SpeechRequest): void {
  const timer = setTimeout(endUtterance, text.length * SILENT_MS_PER_CHARACTER);
  function endUtterance(): void {
    clearTimeout(timer);
    silentUtterances.delete(endUtterance);
    onEnd();
  }
  silentUtterances.add(endUtterance);
}

export const speech: DeviceServices['speech'] = {
  // The first call starts loading the voices.
  initialize: async () => void speechSynthesis.getVoices(),
  speak: (request) => {
    recordDeviceEvent({ type: 'speech', value: request.text });
    if (speechSynthesis.getVoices().length > 0)
      speakAloud(request);
    else
      speakSilently(request);
  },
  stop: async () => {
    speechSynthesis.cancel();
    [...silentUtterances].forEach(endUtterance => endUtterance());
  },
};
