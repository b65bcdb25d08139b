/** The ESC/POS bytes of a receipt. */
import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import UPNG from 'upng-js';

import {textLines} from './plainText';
import {ROLLS, type Receipt, type RollWidth} from './rows';

/** Brings the last line out past the cutter, or past the edge that the paper is torn on. */
const LINES_TO_THE_EDGE = 4;
/** Of 255. Mid-grey would lose the thin strokes and dots of Urdu. */
const DARKEST_WHITE = 160;

function startJob(width: RollWidth): ReceiptPrinterEncoder {
  return new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: ROLLS[width].columns,
    imageMode: 'raster',
    newline: '\n',
    feedAfterBlock: false,
    feedBeforeCut: LINES_TO_THE_EDGE,
  }).initialize();
}

/** For a receipt from `inPlainText`. */
export function textJob({rows}: Receipt, width: RollWidth): Uint8Array {
  const job = startJob(width);
  for (const {text, weight} of textLines(rows, ROLLS[width].columns))
    job
      .bold(weight !== 'plain')
      .height(weight === 'large' ? 2 : 1)
      .line(text);
  return job.bold(false).height(1).cut().encode();
}

/** For a receipt that the phone has drawn, as PNG strips from top to bottom. */
export function bitmapJob(strips: ArrayBuffer[], width: RollWidth): Uint8Array {
  const job = startJob(width);
  for (const strip of strips) {
    const png = UPNG.decode(strip);
    const data = new Uint8Array(UPNG.toRGBA8(png)[0]);
    job.image(
      {data, width: png.width, height: png.height},
      {width: ROLLS[width].dots, height: png.height, threshold: DARKEST_WHITE},
    );
  }
  return job.cut().encode();
}
