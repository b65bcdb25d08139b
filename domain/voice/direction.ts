/** Whether the shop gave or got, by the sentence's grammar. */
import type {GaveOrGot} from '../dealings';
import {is, roleOf, type Role, type Word} from './sentence';

const SAID_OUTRIGHT: Partial<Record<Word['kind'], GaveOrGot>> = {
  weGave: 'gave',
  theyTook: 'gave',
  weTook: 'got',
  theyGave: 'got',
};

/** Where the other person is named, whether or not they are in the book. */
function findPerson(words: Word[]): number | undefined {
  return [
    words.findIndex(word => is(word, 'party')),
    words.findIndex(
      (word, at) => is(word, 'unknown', 'title', 'common') && roleOf(words, at),
    ),
    words.findIndex((_, at) => is(words[at + 1], 'by')),
    words.findIndex(word => is(word, 'unknown', 'title')),
  ].find(at => at >= 0);
}

/** "Ali paid 500" has its subject before the verb. "Paid Ali 500" has none. */
function isSubject(words: Word[], person: number, verb: Word): boolean {
  return is(verb, 'gives', 'takes') && person < words.indexOf(verb);
}

function partysRole(words: Word[], verb: Word): Role | undefined {
  const person = findPerson(words);
  const marked = person === undefined ? undefined : roleOf(words, person);
  if (marked || words.some(word => is(word, 'we'))) return marked;
  const didIt =
    words.some(word => is(word, 'they')) ||
    (person !== undefined && isSubject(words, person, verb));
  return didIt ? 'by' : undefined;
}

function byVerb(words: Word[], verb: Word): GaveOrGot | null {
  const role = partysRole(words, verb);
  if (role === 'to') return 'gave';
  if (role === 'from') return 'got';
  const isTaking = is(verb, 'take', 'takes');
  if (role === 'by') return isTaking ? 'gave' : 'got';
  // "Ali 500 wapas" does not say who returned it.
  if (is(verb, 'repay') && !words.some(word => is(word, 'we'))) return null;
  return isTaking ? 'got' : 'gave';
}

/** In "jama kar diye" the last verb only rounds off the first, and "Ali ke liye" is "for Ali". */
function isMainVerb(word: Word, at: number, words: Word[]): boolean {
  const meansFor =
    is(word, 'take') &&
    is(words[at - 1], 'of') &&
    !is(words[at - 2], 'number', 'scale', 'rupees');
  return (
    is(word, 'give', 'take', 'gives', 'takes') &&
    !meansFor &&
    !is(words[at - 1], 'do')
  );
}

export function directionIn(words: Word[]): GaveOrGot | null {
  if (words.some(word => is(word, 'not'))) return null;
  const outright = words.map(word => SAID_OUTRIGHT[word.kind]).find(Boolean);
  if (outright) return outright;
  const verb = words.find(isMainVerb) ?? words.find(word => is(word, 'repay'));
  if (verb) return byVerb(words, verb);
  if (words.some(word => is(word, 'deposit'))) return 'got';
  if (
    words.some(word => is(word, 'came')) &&
    words.some(word => is(word, 'from'))
  )
    return 'got';
  return words.some(word => is(word, 'credit')) ? 'gave' : null;
}
