/** A file's name holds 255 bytes, and a letter can take four. */
const MOST_LETTERS = 62;
const KEPT_AT_END = 24;

/** The end of a long name is kept too, because that is where its date or number is. */
function shortened(name: string): string {
  const letters = [...name];
  if (letters.length <= MOST_LETTERS) return name;
  const start = letters.slice(0, MOST_LETTERS - KEPT_AT_END - 1).join('');
  return `${start}…${letters.slice(-KEPT_AT_END).join('')}`;
}

/** A PDF's name in any script, without the signs that a file system or a file URI trips on. */
export function tidyPdfName(name: string): string {
  const words = name
    .replace(/\.pdf$/, '')
    .replace(/[\p{Cf}'’]/gu, '')
    .replace(/[^\p{L}\p{M}\p{N}&()_-]+/gu, ' ')
    .trim();
  return `${shortened(words) || 'Jamabaki'}.pdf`;
}
