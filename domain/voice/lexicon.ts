import type {Language} from '../languages';
import {remembered} from './remembered';
import {looseSpelling, tokensOf} from './spelling';
import {BENGALI} from './words/bengali';
import {BORROWED} from './words/borrowed';
import {ENGLISH} from './words/english';
import {HINDI} from './words/hindi';
import {ROMAN_BENGALI} from './words/romanBengali';
import {ROMAN_HINDUSTANI} from './words/romanHindustani';
import {COMMON_NAME_WORDS, GOODS, NAMES} from './words/synonyms';
import {URDU} from './words/urdu';
import {listed, type Kind, type Vocabulary} from './words/vocabulary';

export interface Meaning {
  kind: Kind;
  /** Of a number, or of a word that makes part of one. */
  value?: number;
}

export interface Lexicon {
  meanings: Map<string, Meaning>;
  /** The same by `looseSpelling`, less the small words that would swallow names such as Butt and Deen. */
  looseMeanings: Map<string, Meaning>;
  endings: [string, Meaning][];
  lookalikes: Set<string>;
}

/** Languages get mixed. Where two spell different words alike, the later in the list wins. */
const VOCABULARIES: Record<Language, Vocabulary[]> = {
  ur: [BORROWED, URDU, HINDI, BENGALI, ENGLISH, ROMAN_HINDUSTANI],
  hi: [BORROWED, URDU, HINDI, BENGALI, ENGLISH, ROMAN_HINDUSTANI],
  bn: [
    BORROWED,
    URDU,
    HINDI,
    BENGALI,
    ROMAN_HINDUSTANI,
    ENGLISH,
    ROMAN_BENGALI,
  ],
  en: [
    BORROWED,
    URDU,
    HINDI,
    BENGALI,
    ROMAN_BENGALI,
    ROMAN_HINDUSTANI,
    ENGLISH,
  ],
};

function spelled(phrase: string): string {
  return tokensOf(phrase).join(' ');
}

function meaning(words: string[], meant: Meaning): [string, Meaning][] {
  return words.map(word => [spelled(word), meant]);
}

function byKind(lists: Vocabulary['words'] = {}): [string, Meaning][] {
  return Object.entries(lists).flatMap(([kind, words]) =>
    meaning(listed(words), {kind: kind as Kind}),
  );
}

function byValue(
  kind: Kind,
  lists: Vocabulary['numbers'] = {},
): [string, Meaning][] {
  return Object.entries(lists).flatMap(([value, words]) =>
    meaning(listed(words), {kind, value: Number(value)}),
  );
}

const meaningsIn = remembered((vocabulary: Vocabulary) => [
  ...byKind(vocabulary.words),
  ...listed(vocabulary.counting).flatMap((spellings, value) =>
    meaning(spellings.split('/'), {kind: 'number', value}),
  ),
  ...byValue('number', vocabulary.numbers),
  ...byValue('scale', vocabulary.scales),
  ...byValue('shift', vocabulary.shifts),
  ...byValue('extra', vocabulary.extras),
]);

export const lexiconOf = remembered((language: Language): Lexicon => {
  const vocabularies = VOCABULARIES[language];
  const meanings = [
    ...byKind({goods: GOODS, common: COMMON_NAME_WORDS}),
    ...vocabularies.flatMap(meaningsIn),
  ];
  return {
    meanings: new Map(meanings),
    looseMeanings: new Map(
      meanings
        .filter(([, {kind}]) => kind !== 'filler' && kind !== 'unit')
        .map(([word, meant]) => [looseSpelling(word), meant]),
    ),
    endings: vocabularies.flatMap(each => byKind(each.endings)),
    lookalikes: new Set(
      vocabularies.flatMap(each => tokensOf(each.lookalikes)),
    ),
  };
});

const ENGLISH_NUMBERS = new Map(
  listed(ENGLISH.counting).map((word, value) => [spelled(word), value]),
);

export function englishNumber(word: string): number | undefined {
  return ENGLISH_NUMBERS.get(word);
}

const SYNONYMS = new Map(
  `${GOODS}${COMMON_NAME_WORDS}${NAMES}`
    .split('\n')
    .map(tokensOf)
    .flatMap(words => words.map(word => [word, words[0]] as const)),
);

/** "sugar" for "cheeni", and "muhammad" for "md". */
export function synonymOf(word: string): string | undefined {
  return SYNONYMS.get(word);
}
