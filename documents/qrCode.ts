import {encode} from 'uqr';

/** The blank modules that a scanner needs around a code. */
const QUIET_ZONE = 4;

/** A QR code as an SVG path, in a square of `size` units. */
export function qrCode(text: string): {size: number; path: string} {
  const {size, data} = encode(text, {ecc: 'M', border: QUIET_ZONE});
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return {size, path: squares.join('')};
}
