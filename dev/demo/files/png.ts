import { crc32, deflateSync } from 'node:zlib';

export type Rgb = readonly [red: number, green: number, blue: number];

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
/** Bit depth 8, RGB, deflate, adaptive filtering, no interlace. */
const RGB_FORMAT = Buffer.from([8, 2, 0, 0, 0]);

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

export function encodePng(
  width: number,
  height: number,
  getPixel: (x: number, y: number) => Rgb,
): Buffer {
  // Each scanline starts with its filter type, which stays 0 (none).
  const scanlineLength = 1 + width * 3;
  const scanlines = Buffer.alloc(scanlineLength * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) scanlines.set(getPixel(x, y), y * scanlineLength + 1 + x * 3);
  }
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeUint32(width), encodeUint32(height), RGB_FORMAT])),
    encodeChunk('IDAT', deflateSync(scanlines)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
