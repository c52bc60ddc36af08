import { Buffer } from 'node:buffer';

export const SAMPLE_RATE = 22_050;
const HEADER_LENGTH = 44;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32_767;

/** Encodes `samples` (-1 to 1) as mono 16-bit PCM. */
export function encodeWav(samples: number[]): Buffer {
  const dataLength = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_LENGTH + dataLength);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Format chunk length
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataLength, 40);
  samples.forEach((sample, index) => file.writeInt16LE(Math.round(sample * FULL_SCALE), HEADER_LENGTH + index * BYTES_PER_SAMPLE));
  return file;
}

/** Decodes a file that `encodeWav` wrote. */
export function decodeWav(file: Buffer): number[] {
  const sampleCount = (file.length - HEADER_LENGTH) / BYTES_PER_SAMPLE;
  return Array.from({ length: sampleCount }, (_, index) => file.readInt16LE(HEADER_LENGTH + index * BYTES_PER_SAMPLE) / FULL_SCALE);
}
