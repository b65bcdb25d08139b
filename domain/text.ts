/** Arabic-Indic, Urdu, Devanagari and Bengali digits, each set from zero to nine. */
const NATIVE_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯';
const NATIVE_DIGIT = new RegExp(`[${NATIVE_DIGITS}]`, 'g');

/** Letters that Arabic and Urdu keyboards encode differently, with the Urdu form of each. */
const URDU_FORMS: Record<string, string> = {
  '\u064A': '\u06CC',
  '\u0649': '\u06CC',
  '\u0643': '\u06A9',
  '\u0647': '\u06C1',
  '\u0629': '\u06C3',
};
const ARABIC_FORM = new RegExp(`[${Object.keys(URDU_FORMS).join('')}]`, 'g');

/** Direction marks and overrides. The joiners that Urdu, Hindi and Bengali spell with are not here. */
const DIRECTION_MARKS =
  /[\u200B\u200E\u200F\u061C\u202A-\u202E\u2066-\u2069\uFEFF]/g;

export function asciiDigits(text: string): string {
  return text.replace(NATIVE_DIGIT, digit =>
    String(NATIVE_DIGITS.indexOf(digit) % 10),
  );
}

/** Drops the unseen characters that come along with text pasted from a chat or a contact. */
export function withoutInvisibles(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

/** One line of text as it should be stored or printed: no control characters or stray spaces. */
export function tidyLine(text: string): string {
  return text
    .replace(DIRECTION_MARKS, '')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim();
}

/** The form in which text is compared, so that case, digits' script and encoding don't matter. */
export function searchKey(text: string): string {
  return tidyLine(asciiDigits(withoutInvisibles(text).normalize('NFKC')))
    .replace(ARABIC_FORM, letter => URDU_FORMS[letter])
    .toLowerCase();
}

/** Up to two letters that stand for a name. Only Latin names get two: other scripts would join them into a word. */
export function initials(name: string): string {
  const letters = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  const pair = letters.slice(0, 2).join('');
  return (/^[a-z0-9]+$/i.test(pair) ? pair : (letters[0] ?? '#')).toUpperCase();
}

/** Orders by code unit, as SQLite and PostgreSQL's C collation do, and the same on every phone. */
export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
