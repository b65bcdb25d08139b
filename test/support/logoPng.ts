import UPNG from 'upng-js';

/** A PNG that is grey and half transparent. */
export function logoPng(width, height) {
  const pixels = new Uint8Array(width * height * 4).fill(128);
  return Buffer.from(UPNG.encode([pixels.buffer], width, height, 0));
}
