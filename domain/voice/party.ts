/** Which saved party a sentence is about. A blank is always better than the wrong person. */
import type {Language} from '../languages';
import {
  findNames,
  idsOf,
  isSameWord,
  isWhole,
  longestAt,
  type Match,
  type Named,
} from './names';
import {lengthOf, type Piece} from './pieces';
import {is, isDigits, roleOf, type Word} from './sentence';
import {tokensOf} from './spelling';
import {ALSO_FIRST_NAMES} from './words/synonyms';

const FIRST_NAMES = new Set(tokensOf(ALSO_FIRST_NAMES));
const NAME_WORDS = ['unknown', 'common', 'party'] as const;
const VERBS = [
  'give',
  'take',
  'gives',
  'takes',
  'repay',
  'weGave',
  'weTook',
  'theyGave',
  'theyTook',
  'credit',
  'deposit',
] as const;

/** It has a word that could be nothing but a name. */
function isPlainName(match: Match, words: Word[]): boolean {
  return words
    .slice(match.from, match.to)
    .some(word => is(word, 'unknown') || word.guessed);
}

/** "Diya 200 udhaar" has a direction without "diya", and "Das paid 500" an amount without "das". */
function canSpare(words: Word[], at: number, language: Language): boolean {
  const [word, next] = [words[at], words[at + 1]];
  const others = words.filter(other => other !== word);
  if (is(word, 'number'))
    return (
      others.some(other => is(other, 'number')) &&
      !is(next, 'scale', 'unit', 'rupees', 'paise', 'goods', 'point', 'extra')
    );
  if (is(word, 'credit'))
    return is(next, 'gives', 'takes') || is(words[at - 1], 'gives');
  if (is(word, ...VERBS))
    return language === 'en' || others.some(other => is(other, ...VERBS));
  return is(word, 'title', 'common');
}

/** Diya, Das and Baki are also "gave", "ten" and "owing". They are people only where they stand as people do. */
function standsAsName(
  match: Match,
  words: Word[],
  language: Language,
): boolean {
  const {from, to} = match;
  const namesAnother = words.some(
    (word, at) =>
      is(word, 'unknown') && (at < from || at === to || roleOf(words, at)),
  );
  if (!isWhole(match) || namesAnother || words.slice(from, to).every(isDigits))
    return false;
  if (lengthOf(match) > 1 || roleOf(words, from) || is(words[to], 'title'))
    return true;
  return (
    (from === 0 || is(words[from - 1], 'gives')) &&
    canSpare(words, from, language)
  );
}

/** Every run of words that may name a party. */
export function findParties(
  words: Word[],
  heard: Piece[],
  parties: readonly Named[],
  language: Language,
): Match[] {
  const all = findNames(heard, parties, isSameWord);
  const plain = all.filter(match => isPlainName(match, words));
  const matches =
    plain.length > 0
      ? plain
      : all.filter(match => standsAsName(match, words, language));
  const longest = longestAt(matches, words);
  return matches.filter(match =>
    longest
      .slice(match.from, match.to)
      .every(length => length === lengthOf(match)),
  );
}

/** Whether the word before a name may be more of it, as in "Diya Sharma". */
function isFirstName(words: Word[], at: number): boolean {
  const opens =
    at === 0 || is(words[at - 1], 'gives', 'toNext', 'byNext', 'fromNext');
  return (
    is(words[at], ...NAME_WORDS) || (opens && FIRST_NAMES.has(words[at].text))
  );
}

/** Whether the word after a name may be more of it, as in "Tapan Das ko". */
function isSurname(words: Word[], at: number): boolean {
  return (
    is(words[at], ...NAME_WORDS) ||
    (is(words[at], 'number', 'unit', 'credit') &&
      is(words[at + 1], 'to', 'by', 'from'))
  );
}

/** "Ali Akbar ko" is not Ali Raza, and "Rajesh Kumar" is not Ramesh Kumar. */
function isSomeoneElse(
  {from, to, lacksStart, lacksEnd}: Match,
  words: Word[],
): boolean {
  return (
    (lacksStart && isFirstName(words, from - 1)) ||
    (lacksEnd &&
      isSurname(words, to) &&
      (roleOf(words, to) !== undefined || is(words[to + 1], 'gives', 'takes')))
  );
}

export function chooseParty(
  matches: Match[],
  words: Word[],
): {partyId: string | null; candidates: string[]} {
  const fitting = matches.filter(match => !isSomeoneElse(match, words));
  const ids = idsOf([...fitting.filter(isWhole), ...fitting]);
  // "Bilal Ahmed" may be the Bilal in the book, but only the shopkeeper knows.
  const isSure =
    ids.length === 1 &&
    fitting.some(
      ({from, to}) => !isFirstName(words, from - 1) && !isSurname(words, to),
    );
  return isSure
    ? {partyId: ids[0], candidates: []}
    : {partyId: null, candidates: ids};
}
