/** A transcript as a list of words, each with what it means. */
import {guessNumber} from './guessNumber';
import type {Lexicon, Meaning} from './lexicon';
import {looseSpelling} from './spelling';
import type {Kind} from './words/vocabulary';

export interface Word {
  text: string;
  /** An `unknown` word may be a name. Those that are become `party` and `item`. */
  kind: Kind | 'unknown' | 'party' | 'item';
  value?: number;
  /** What is left without each ending that the word may have. */
  stems: Stem[];
  /** It was taken for a number by its likeness to one, so a name has the better claim to it. */
  guessed?: boolean;
}

interface Stem {
  text: string;
  ending: Kind;
}

const LONGEST_PHRASE = 3;
const FIGURE = /^(\d*|\d{1,3}(,\d{2,3})*,\d{3})(\.\d+)?$/;

export function is(word: Word | undefined, ...kinds: Word['kind'][]): boolean {
  return word !== undefined && kinds.includes(word.kind);
}

export function isDigits(word: Word | undefined): boolean {
  return /\d/.test(word?.text ?? '');
}

function lookUp(text: string, lexicon: Lexicon): Meaning | undefined {
  return (
    lexicon.meanings.get(text) ?? lexicon.looseMeanings.get(looseSpelling(text))
  );
}

function withoutEnding(text: string, lexicon: Lexicon): Stem[] {
  return lexicon.endings
    .filter(
      ([ending]) => text.endsWith(ending) && text.length > ending.length + 1,
    )
    .map(([ending, {kind}]) => ({
      text: text.slice(0, -ending.length),
      ending: kind,
    }));
}

/** A title can come before the case ending, as in "Subrata-da-ke". */
function stemsOf(text: string, lexicon: Lexicon): Stem[] {
  return withoutEnding(text, lexicon).flatMap(stem => [
    stem,
    ...withoutEnding(stem.text, lexicon)
      .filter(inner => inner.ending === 'title')
      .map(inner => ({...stem, text: inner.text})),
  ]);
}

/** A number written as one word with its scale or counter: "panchsho", "দুটো". */
function splitNumber(text: string, lexicon: Lexicon): Word[] | undefined {
  for (let at = text.length - 1; at > 0; at--) {
    const [head, tail] = [text.slice(0, at), text.slice(at)];
    const after = lexicon.meanings.get(tail);
    // In Roman letters these would cut up names such as Ekta and Barak.
    const isSafe =
      after?.kind === 'scale'
        ? tail !== 'k'
        : after?.kind === 'unit' && !/[a-z]/.test(tail);
    if (!after || !isSafe) continue;
    const value =
      lookUp(head, lexicon)?.value ??
      (after.kind === 'scale' && tail.length > 1
        ? guessNumber(head, lexicon)
        : undefined);
    if (value !== undefined)
      return [
        {
          text: head,
          kind: 'number',
          value,
          ...lookUp(head, lexicon),
          stems: [],
        },
        {text: tail, ...after, stems: []},
      ];
  }
  return undefined;
}

function readToken(text: string, lexicon: Lexicon): Word[] {
  if (/\d/.test(text)) {
    // A date, a time or a badly grouped figure is a number with no value.
    const value = FIGURE.test(text) ? Number(text.replace(/,/g, '')) : NaN;
    return [{text, kind: 'number', value, stems: []}];
  }
  const stems = stemsOf(text, lexicon);
  const meaning =
    lookUp(text, lexicon) ??
    stems
      .map(stem => lexicon.meanings.get(stem.text))
      .find(
        each =>
          each && ['title', 'common', 'goods', 'scale'].includes(each.kind),
      );
  if (meaning) return [{text, ...meaning, stems}];
  return splitNumber(text, lexicon) ?? [{text, kind: 'unknown', stems}];
}

/** Joins the tokens of each listed phrase, such as "le gaya". */
function withPhrases(tokens: string[], lexicon: Lexicon): string[] {
  const joined: string[] = [];
  for (let at = 0; at < tokens.length;) {
    const phrase = (length: number): string =>
      tokens.slice(at, at + length).join(' ');
    let length = LONGEST_PHRASE;
    while (length > 1 && !lexicon.meanings.has(phrase(length))) length--;
    joined.push(phrase(length));
    at += length;
  }
  return joined;
}

function standsWhereNumbersDo(words: Word[], at: number): boolean {
  const [before, after] = [words[at - 1], words[at + 1]];
  if (is(after, 'to', 'by', 'from', 'title')) return false;
  return (
    words.length === 1 ||
    is(after, 'scale', 'paise', 'point', 'unit') ||
    (is(after, 'rupees') && !isDigits(words[at + 2])) ||
    is(before, 'scale', 'shift', 'point') ||
    (is(before, 'to', 'by', 'from') &&
      !words.some(word => is(word, 'number', 'scale')))
  );
}

export function readSentence(tokens: string[], lexicon: Lexicon): Word[] {
  return withPhrases(tokens, lexicon)
    .flatMap(token => readToken(token, lexicon))
    .map((word, at, words) => {
      const value =
        is(word, 'unknown') && standsWhereNumbersDo(words, at)
          ? guessNumber(word.text, lexicon)
          : undefined;
      return value === undefined
        ? word
        : {...word, kind: 'number', value, guessed: true};
    });
}

export type Role = 'to' | 'by' | 'from';

const ROLE_AFTER: Partial<Record<Word['kind'], Role>> = {
  to: 'to',
  by: 'by',
  from: 'from',
};
const ROLE_BEFORE: Partial<Record<Word['kind'], Role>> = {
  toNext: 'to',
  byNext: 'by',
  fromNext: 'from',
};

/** The case that a marker or an ending gives a word, past any titles: "Ali bhai ko", "from Mr Ali". */
export function roleOf(words: Word[], at: number): Role | undefined {
  let [first, last] = [at, at];
  while (is(words[first - 1], 'title', 'common', 'party')) first--;
  while (is(words[last + 1], 'title', 'common', 'party')) last++;
  return (
    ROLE_AFTER[words[last + 1]?.kind] ??
    ROLE_BEFORE[words[first - 1]?.kind] ??
    words[last].stems.map(stem => ROLE_AFTER[stem.ending]).find(Boolean)
  );
}
