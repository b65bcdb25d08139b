import {asciiDigits, withoutInvisibles} from './text';

export type DecimalProblem =
  'empty' | 'notNumber' | 'negative' | 'ambiguousComma' | 'tooPrecise';
export type DecimalReading = {value: number} | {problem: DecimalProblem};

const NUMBER = /^([\d, ]*)(?:\.(\d*))?$/;
const BY_THOUSANDS = /^[1-9]\d{0,2}([, ]\d{3})+$/;
const BY_LAKHS = /^[1-9]\d?([, ]\d{2})*[, ]\d{3}$/;

/** Reads a number as people type it, into a whole count of its last place: 12.5 to 2 places is 1250. */
export function readDecimal(typed: string, places: number): DecimalReading {
  const text = asciiDigits(withoutInvisibles(typed))
    .replace(/[٫۔]/g, '.')
    .replace(/[٬،]/g, ',')
    .replace(/\s+/g, ' ')
    .trim();
  if (text === '') return {problem: 'empty'};
  if (/^[-−] ?[\d.]/.test(text)) return {problem: 'negative'};

  const parts = NUMBER.exec(text);
  if (!parts || !/\d/.test(text)) return {problem: 'notNumber'};
  const [, whole, fraction = ''] = parts;
  if (/\D/.test(whole) && !BY_THOUSANDS.test(whole) && !BY_LAKHS.test(whole)) {
    return {problem: whole.includes(',') ? 'ambiguousComma' : 'notNumber'};
  }
  if (fraction.length > places) return {problem: 'tooPrecise'};
  return {
    value: Number(
      whole.replace(/\D/g, '') + fraction.slice(0, places).padEnd(places, '0'),
    ),
  };
}

/** a × b ÷ divisor, rounded half up. The product can pass 2^53, so it is a BigInt. All three are whole and not negative. */
export function scale(a: number, b: number, divisor: number): number {
  const by = BigInt(divisor);
  return Number((2n * BigInt(a) * BigInt(b) + by) / (2n * by));
}

export function sumOf<T>(
  list: readonly T[],
  amountOf: (each: T) => number,
): number {
  return list.reduce((sum, each) => sum + amountOf(each), 0);
}
