import UPNG from 'upng-js';

import {
  readJob,
  type Printed,
  type PrintedBand,
  type PrintedText,
} from './escPos';

/** In dots, as in a printer's usual font. */
const LETTER = {width: 12, height: 24};
const LINE_GAP = 6;
const EDGE = 32;

function sizeOf(printed: Printed): {width: number; height: number} {
  if ('dots' in printed) return printed;
  return {
    width: printed.text.length * LETTER.width,
    height: LETTER.height * (printed.tall ? 2 : 1) + LINE_GAP,
  };
}

function drawText({text, bold, tall}: PrintedText): string {
  const places = [...text].map((_, at) => at * LETTER.width).join(' ');
  const escaped = text.replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`);
  return `<text xml:space="preserve" x="${places}" y="19" font-weight="${bold ? 700 : 400}" transform="scale(1 ${tall ? 2 : 1})">${escaped}</text>`;
}

function drawBand({width, height, dots}: PrintedBand): string {
  const pixels = Uint32Array.from({length: width * height}, (_, at) =>
    dots[at >> 3] & (0x80 >> (at % 8)) ? 0xff000000 : 0xffffffff,
  );
  const png = Buffer.from(UPNG.encode([pixels.buffer], width, height, 0));
  return `<image width="${width}" height="${height}" href="data:image/png;base64,${png.toString('base64')}"/>`;
}

/** The paper that a job would give, with a pixel to each dot. */
export function paperSvg(job: Uint8Array): string {
  let widest = 0;
  let top = EDGE;
  let marks = '';
  for (const printed of readJob(job)) {
    const mark = 'dots' in printed ? drawBand(printed) : drawText(printed);
    marks += `<g transform="translate(${EDGE} ${top})">${mark}</g>`;
    widest = Math.max(widest, sizeOf(printed).width);
    top += sizeOf(printed).height;
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${widest + 2 * EDGE}" height="${top}" font-family="monospace" font-size="20"><rect width="100%" height="100%" fill="white"/>${marks}</svg>`;
}
