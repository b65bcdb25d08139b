/** Reads a job as a receipt printer would. It knows only the commands that a receipt needs, and refuses any other. */

export interface PrintedText {
  text: string;
  bold: boolean;
  tall: boolean;
}

export interface PrintedBand {
  width: number;
  height: number;
  /** Eight dots to a byte, row by row. A set bit is black. */
  dots: Uint8Array;
}

export type Printed = PrintedText | PrintedBand;

const LINE_FEED = 0x0a;
const PREFIXES: Record<number, string> = {0x1b: 'ESC', 0x1c: 'FS', 0x1d: 'GS'};

/** Each command's length in bytes, not counting a band's dots. */
const LENGTHS: Record<string, number> = {
  'ESC @': 2, // Reset
  'FS .': 2, // One byte to a letter
  'ESC M': 3, // Font
  'ESC t': 3, // Code page
  'ESC E': 3, // Bold
  'GS !': 3, // Size
  'GS V': 3, // Cut
  'GS v': 8, // A band of dots
};

export function readJob(job: Uint8Array): Printed[] {
  const bytes = Buffer.from(job);
  const paper: Printed[] = [];
  const style = {bold: false, tall: false};
  let line: PrintedText = {text: '', ...style};

  /** Gives the number of bytes that the command took. */
  function obey(at: number): number {
    const command = `${PREFIXES[bytes[at]]} ${String.fromCharCode(bytes[at + 1])}`;
    const length = LENGTHS[command];
    if (!length)
      throw new Error(
        `Unknown command ${bytes.toString('hex', at, at + 2)} at byte ${at}`,
      );
    if (command === 'ESC E') style.bold = bytes[at + 2] === 1;
    if (command === 'GS !') style.tall = bytes[at + 2] === 1;
    if (command !== 'GS v') return length;

    const across = bytes.readUInt16LE(at + 4);
    const height = bytes.readUInt16LE(at + 6);
    const dots = bytes.subarray(at + length, at + length + across * height);
    paper.push({width: across * 8, height, dots});
    return length + dots.length;
  }

  for (let at = 0; at < bytes.length;) {
    if (bytes[at] === LINE_FEED) {
      paper.push(line);
      line = {text: '', bold: false, tall: false};
      at++;
    } else if (bytes[at] >= 0x20 && bytes[at] < 0x7f) {
      line = {text: line.text + String.fromCharCode(bytes[at++]), ...style};
    } else {
      at += obey(at);
    }
  }
  return paper;
}

/** The lines of text on a job's paper, without the blank ones. */
export function linesOn(job: Uint8Array): string[] {
  return readJob(job).flatMap(each =>
    'text' in each && each.text ? [each.text] : [],
  );
}

export function bandsOn(job: Uint8Array): PrintedBand[] {
  return readJob(job).filter(each => 'dots' in each);
}
