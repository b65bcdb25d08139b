import {searchKey} from '../text';

/** Letters that writers and recognisers use for one another, with the one that we keep. */
const SAME_LETTERS: Record<string, string> = {
  'ँ': 'ं',
  'ॉ': 'ो',
  ऑ: 'ओ',
  'ॅ': 'े',
  'ू': 'ु',
  ऊ: 'उ',
  'ী': 'ি',
  ঈ: 'ই',
  'ূ': 'ু',
  ঊ: 'উ',
  ণ: 'ন',
  ৎ: 'ত',
  তিরিশ: 'ত্রিশ',
  ۃ: 'ہ',
  '٫': '.',
  '٬': ',',
};
const SAME_LETTER = new RegExp(Object.keys(SAME_LETTERS).join('|'), 'g');

/** Urdu's vowel marks, the dot under a Hindi or Bengali letter, and apostrophes. */
const OFTEN_LEFT_OUT =
  /[\u064B-\u0652]|\u0670|\u0640|\u093C|\u09BC|['’]s\b|['’ʼ]/g;
/** Without its dot, this Bengali letter is a j. */
const Y_SAID_AS_J = /(^|[^\u09CD])য(?!\u09BC)/g;
/** As at the end of Mustafa. */
const YE_SAID_AS_ALIF = /\u06CC\u0670|\u0670\u06CC/g;
/** The stop of "Rs.50" is no decimal point. */
const STOP_AFTER_LETTER = /([^\d\s])\./g;
const TOKEN = /\.?\d+(?:[.,:/\u2044]\d+)*|[\p{L}\p{M}]+|[₹৳]/gu;

/** The words and figures of a text, each in one spelling. */
export function tokensOf(text: string): string[] {
  return (
    searchKey(text)
      .replace(YE_SAID_AS_ALIF, 'ا')
      .replace(Y_SAID_AS_J, '$1জ')
      .replace(OFTEN_LEFT_OUT, '')
      .replace(SAME_LETTER, letter => SAME_LETTERS[letter])
      .replace(STOP_AFTER_LETTER, '$1 ')
      .match(TOKEN) ?? []
  );
}

export type Script = 'roman' | 'urdu' | 'devanagari' | 'bengali';

export function scriptOf(word: string): Script {
  if (/^[\u0600-\u06FF]/.test(word)) return 'urdu';
  if (/^[\u0900-\u097F]/.test(word)) return 'devanagari';
  return /^[\u0980-\u09FF]/.test(word) ? 'bengali' : 'roman';
}

/** Writers differ over long vowels, doubled letters and Urdu's two h's: "hazaar" is "hazar", and "pachees" is "pachis". */
export function looseSpelling(word: string): string {
  return word
    .replace(/ee/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/w/g, 'v')
    .replace(/ھ/g, 'ہ')
    .replace(/ई/g, 'इ')
    .replace(/[टठ]्ठ/g, 'ठ')
    .replace(/([a-z])\1/g, '$1');
}
