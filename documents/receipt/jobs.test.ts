import UPNG from 'upng-js';

import {bandsOn} from '@dev/printer/escPos';
import {bitmapJob} from './jobs';

/** White, with its first eight pixels across black. */
function stripedPng(width, height) {
  const pixels = Uint32Array.from({length: width * height}, (_, at) =>
    at % width < 8 ? 0xff000000 : 0xffffffff,
  );
  return UPNG.encode([pixels.buffer], width, height, 0);
}

test('what the phone drew comes out dot for dot', () => {
  const [band] = bandsOn(bitmapJob([stripedPng(384, 16)], 58));
  expect([...band.dots.subarray(0, 49)]).toEqual([
    255,
    ...Array(47).fill(0),
    255,
  ]);
});

test('a drawing that the screen rounded a pixel too wide still fits the paper', () => {
  expect(bandsOn(bitmapJob([stripedPng(577, 16)], 80))).toMatchObject([
    {width: 576, height: 16},
  ]);
});

test('all the strips of a long bill are printed', () => {
  const bands = bandsOn(
    bitmapJob([stripedPng(384, 1000), stripedPng(384, 200)], 58),
  );
  expect(bands.reduce((sum, band) => sum + band.height, 0)).toBe(1200);
});
