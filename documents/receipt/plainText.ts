/** A receipt in the printer's own letters, which are ASCII and all of one width. */
import type {Receipt, Row, Weight, WordsRow} from './rows';

const NO_BREAK = '\u00A0';

/** The signs that `Format` writes, and the punctuation that keyboards put in by themselves. */
const PLAIN_FORMS: Record<string, string> = {
  '₹': `Rs${NO_BREAK}`,
  '৳': `Tk${NO_BREAK}`,
  '×': 'x',
  '·': '-',
  '−': '-',
  '–': '-',
  '—': '-',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const SIGN = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');
const PRINTABLE = /^[ -~\u00A0]*$/;

export interface TextLine {
  text: string;
  weight: Weight;
}

function plain(text: string): string {
  return text.replace(SIGN, sign => PLAIN_FORMS[sign]);
}

/** Null if any of it has no plain form, as an item named in Urdu has none. */
export function inPlainText({language, rows}: Receipt): Receipt | null {
  const plainRows = rows.map(row =>
    row === 'rule'
      ? row
      : {...row, words: plain(row.words), figure: plain(row.figure)},
  );
  return plainRows.every(
    row => row === 'rule' || PRINTABLE.test(row.words + row.figure),
  )
    ? {language, rows: plainRows}
    : null;
}

/** Breaks at spaces. Only a word longer than a whole line is cut, and no amount is that long. */
function wrap(text: string, columns: number): string[] {
  const lines: string[] = [];
  for (const word of text.match(new RegExp(`[^ ]{1,${columns}}`, 'g')) ?? []) {
    const last = lines.at(-1);
    if (last && last.length + 1 + word.length <= columns)
      lines[lines.length - 1] = `${last} ${word}`;
    else lines.push(word);
  }
  return lines;
}

function setRow({words, figure, centred}: WordsRow, columns: number): string[] {
  const lines = wrap(words, columns);
  if (centred)
    return lines.map(line =>
      line.padStart(Math.floor((columns + line.length) / 2)),
    );
  if (figure === '') return lines;

  const last = lines.pop() ?? '';
  return last.length + 1 + figure.length <= columns
    ? [...lines, last + figure.padStart(columns - last.length)]
    : [...lines, last, figure.padStart(columns)];
}

export function textLines(rows: Row[], columns: number): TextLine[] {
  return rows.flatMap(row =>
    row === 'rule'
      ? {text: '-'.repeat(columns), weight: 'plain'}
      : setRow(row, columns).map(line => ({
          text: line.replaceAll(NO_BREAK, ' '),
          weight: row.weight,
        })),
  );
}
