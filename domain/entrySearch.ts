import {billNoKey} from './duplicates';
import {readAmount, type Paisa} from './money';
import type {Entry} from './records';
import {searchKey} from './text';

/** One typed word. An entry meets it by holding its text, or by having one of its amounts or bill numbers. */
export interface SearchTerm {
  text: string;
  amounts: Paisa[];
  billNoKeys: string[];
}

/** A sign at either end, as in "5%", is being looked for and is not a bill number's punctuation. */
const BILL_NUMBER = /^#?[\p{L}\p{N}](.*[\p{L}\p{M}\p{N}])?$/u;

function asAmount(phrase: string): Paisa[] {
  const reading = readAmount(phrase);
  return 'value' in reading && reading.value > 0 ? [reading.value] : [];
}

function asBillNoKey(phrase: string): string[] {
  const key = billNoKey(phrase);
  return key !== null && BILL_NUMBER.test(phrase) ? [key] : [];
}

/** An entry is found when it meets every term. */
export function searchTerms(typed: string): SearchTerm[] {
  const whole = searchKey(typed);
  if (whole === '') return [];
  const words = whole.split(' ');

  return words.map((text, at) => {
    // An amount or a number may have spaces in it, as "Rs 1,250" and "INV 007" do.
    const withPrevious = words.slice(Math.max(at - 1, 0), at + 1).join(' ');
    const withNext = words.slice(at, at + 2).join(' ');
    const phrases = [...new Set([text, withPrevious, withNext, whole])];
    return {
      text,
      amounts: phrases.flatMap(asAmount),
      billNoKeys: phrases.flatMap(asBillNoKey),
    };
  });
}

/** The entry's own words, in which a term's text is looked for. */
export function searchTextOf({billNo, lines, note}: Entry): string {
  return searchKey(
    [billNo, ...lines.map(line => line.description), note].join(' '),
  );
}
