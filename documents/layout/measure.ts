/** Judges the room that text needs with no font at hand. It errs on the wide side, since phones' fonts differ. */
const SPARE = 1.15;

/** Widths in ems, from bold Roboto and the Noto fonts. The first match counts. */
const WIDTHS: [RegExp, number][] = [
  [/\p{Cf}/u, 0],
  [/[\s.,:;'!|ijlI·]/, 0.28],
  [/[frt()/-]/, 0.4],
  [/[mwMW@%]/, 0.9],
  [/[A-Z&#]/, 0.69],
  [/[ -~×–−]/, 0.58],
  [/\p{Mn}/u, 0.1],
  [/\p{Mc}/u, 0.45],
  [/[سشصضکگے]/, 0.9],
  [/[\u0600-\u06FF]/, 0.55],
  [/[\u0900-\u09FF]/, 0.78],
  // The whole Bismillah is one character.
  [/\uFDFD/, 12],
];
const ANY_OTHER = 1.3;

const known = new Map<string, number>();

function emsOf(letter: string): number {
  let ems = known.get(letter);
  if (ems === undefined) {
    ems = WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? ANY_OTHER;
    known.set(letter, ems);
  }
  return ems;
}

export function textWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (const letter of text) ems += emsOf(letter);
  return Math.ceil(ems * fontSize * SPARE);
}

/** Lines break between words, and inside a word that is longer than a line. */
export function lineCount(
  text: string,
  fontSize: number,
  width: number,
): number {
  if (textWidth(text, fontSize) <= width) return 1;
  let lines = 0;
  let room = 0;
  for (const word of text.split(' ')) {
    const needed = textWidth(word, fontSize);
    if (needed > room) {
      const added = Math.ceil(needed / width);
      lines += added;
      room = added * width;
    }
    room -= needed + textWidth(' ', fontSize);
  }
  return lines;
}
