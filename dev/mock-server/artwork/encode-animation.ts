import type { Bitmap } from './raster';
import { Buffer } from 'node:buffer';
import { crc32 } from 'node:zlib';
import { applyPalette, GIFEncoder, quantize } from 'gifenc';
import { encodePng } from './raster';

const PNG_SIGNATURE_LENGTH = 8;
/** The length, type and CRC fields around a chunk's data. */
const CHUNK_OVERHEAD = 12;
const IHDR_DATA_LENGTH = 13;

function encodeUint32(...values: number[]): Buffer {
  const buffer = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => buffer.writeUInt32BE(value, index * 4));
  return buffer;
}

function encodeChunk(type: string, ...fields: Buffer[]): Buffer {
  const content = Buffer.concat([Buffer.from(type), ...fields]);
  return Buffer.concat([encodeUint32(content.length - type.length), content, encodeUint32(crc32(content))]);
}

function extractImageData(png: Buffer): Buffer {
  const parts: Buffer[] = [];
  for (let offset = PNG_SIGNATURE_LENGTH; offset < png.length; offset += png.readUInt32BE(offset) + CHUNK_OVERHEAD) {
    if (png.toString('latin1', offset + 4, offset + 8) === 'IDAT') {
      parts.push(png.subarray(offset + 8, offset + 8 + png.readUInt32BE(offset)));
    }
  }
  return Buffer.concat(parts);
}

/** Encodes an animated PNG that loops forever. */
export function encodeApng(frames: Bitmap[], frameDurationMs: number): Buffer {
  // A 16-bit numerator and denominator, in seconds.
  const delay = encodeUint32(frameDurationMs * 0x10000 + 1000);
  const disposeAndBlendOperations = Buffer.alloc(2);
  let sequenceNumber = 0;
  const chunks = frames.flatMap((frame, index) => {
    const png = encodePng(frame);
    const control = encodeChunk('fcTL', encodeUint32(sequenceNumber++, frame.width, frame.height, 0, 0), delay, disposeAndBlendOperations);
    if (index > 0) {
      return [control, encodeChunk('fdAT', encodeUint32(sequenceNumber++), extractImageData(png))];
    }
    const header = png.subarray(0, PNG_SIGNATURE_LENGTH + CHUNK_OVERHEAD + IHDR_DATA_LENGTH);
    return [header, encodeChunk('acTL', encodeUint32(frames.length, 0)), control, encodeChunk('IDAT', extractImageData(png))];
  });
  return Buffer.concat([...chunks, encodeChunk('IEND')]);
}

/** Encodes a GIF that loops forever. */
export function encodeGif(frames: Bitmap[], frameDurationMs: number): Buffer {
  const encoder = GIFEncoder();
  for (const { data, width, height } of frames) {
    // gifenc reads the whole underlying ArrayBuffer, which a Buffer can share with others.
    const pixels = new Uint8Array(data);
    const palette = quantize(pixels, 256);
    encoder.writeFrame(applyPalette(pixels, palette), width, height, { palette, delay: frameDurationMs });
  }
  encoder.finish();
  return Buffer.from(encoder.bytes());
}
