import type { RenderedImage } from '@resvg/resvg-js';
import { crc32, deflateSync } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;
const FILTER_NONE = 0;
const RGBA_BYTES = 4;
const ALPHA_INDEX = 3;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), content, encodeUint32(crc32(content))]);
}

/** The App Store rejects an icon with an alpha channel, and resvg always writes one. */
export function encodeOpaquePng({ width, height, pixels }: RenderedImage): Buffer {
  const rowBytes = width * RGBA_BYTES;
  const rows = Array.from({ length: height }, (_, rowIndex) => {
    const rgba = pixels.subarray(rowIndex * rowBytes, (rowIndex + 1) * rowBytes);
    const rgb = rgba.filter((_byte, index) => index % RGBA_BYTES !== ALPHA_INDEX);
    return Buffer.from([FILTER_NONE, ...rgb]);
  });
  // The zeros select the only compression and filter methods, and no interlacing.
  const format = Buffer.from([BIT_DEPTH, COLOR_TYPE_RGB, 0, 0, 0]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeUint32(width), encodeUint32(height), format])),
    encodeChunk('IDAT', deflateSync(Buffer.concat(rows))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
