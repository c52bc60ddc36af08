// WebKitGTK plays media through GStreamer and an audio device, which say nothing about iOS.
import { Buffer } from 'node:buffer';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';

const SAMPLE_RATE = 8000;

/** Returns the first minute of an endless, silent, 8-bit mono WAV stream. */
function createWavStream(): Buffer {
  const header = Buffer.from('RIFF\xFF\xFF\xFF\x7FWAVEfmt \x10\0\0\0\x01\0\x01\0\0\0\0\0\0\0\0\0\x01\0\x08\0data\xFF\xFF\xFF\x7F', 'latin1');
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE, 28);
  return Buffer.concat([header, Buffer.alloc(SAMPLE_RATE * 60, 128)]);
}

test.beforeEach(async ({ view }) => {
  view.proxy.setFile('/radio.wav', { body: createWavStream(), headers: { 'Content-Type': 'audio/wav', 'Cache-Control': 'no-store' }, isEndless: true });
  await view.openContent('<audio id="radio" autoplay><source src="/radio.wav"></audio>');
  await view.waitUntil('!radio.paused');
  await view.sendCommand({ type: 'setRetained', isRetained: true });
});

test('a retained page closes its audio stream', async ({ view }) => {
  await expect.poll(() => view.proxy.getOpenResponseCount('/radio.wav')).toBe(0);
});

test('a revealed page plays its audio stream again', async ({ view }) => {
  await view.sendCommand({ type: 'setRetained', isRetained: false });
  await expect.poll(() => view.evaluate('!radio.paused && radio.currentTime > 0')).toBe(true);
});
