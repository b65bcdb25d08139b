/** Whether two words, in any of the scripts, could be said alike. */
import Sanscript from 'sanscript';

import {scriptOf, type Script} from './spelling';
import {
  BENGALI_ACCENT,
  BENGALI_LETTERS,
  HINDI_LETTERS,
  ROMAN_LETTERS,
  URDU_LETTERS,
  type Letters,
} from './words/letters';

/** A word's sounds in order, written as in `words/letters`. */
export type Sounds = string[];

const UNWRITTEN_VOWEL = 'aiu?';
/** Krishna and Subrata keep the last vowel that Ramesh and Kamal drop. */
const KEEPS_LAST_VOWEL = /(?:\u094D.|\u09CD.|\u094Dरत|\u09CDরত)$/;

function readerOf(letters: Letters): (word: string) => Sounds {
  const longestFirst = Object.keys(letters).sort((a, b) => b.length - a.length);
  const letter = new RegExp(`${longestFirst.join('|')}|[^<>]`, 'g');
  return word =>
    (`<${word}>`.match(letter) ?? [])
      .map(each => letters[each] ?? each)
      .join(' ')
      .match(/\S+/g) ?? [];
}

const READERS: Record<Script, (word: string) => Sounds> = {
  roman: readerOf(ROMAN_LETTERS),
  urdu: readerOf(URDU_LETTERS),
  devanagari: readerOf(HINDI_LETTERS),
  bengali: readerOf(BENGALI_LETTERS),
};

function withoutDoubles(sounds: Sounds): Sounds {
  return sounds.filter((sound, at) => sound !== sounds[at - 1]);
}

export function soundsOf(word: string): Sounds {
  const script = scriptOf(word);
  const read = READERS[script];
  if (script === 'roman') return withoutDoubles(read(word));
  if (script === 'urdu')
    return read(word)
      .flatMap(sound => [UNWRITTEN_VOWEL, sound])
      .slice(1);
  const sounds = withoutDoubles(read(Sanscript.t(word, script, 'iast')));
  return KEEPS_LAST_VOWEL.test(word) ? [...sounds, 'a?'] : sounds;
}

export function withBengaliAccent(sounds: Sounds): Sounds {
  return sounds.map(sound =>
    sound.replace(/./g, each => BENGALI_ACCENT[each] ?? each),
  );
}

function overlap(a: string, b: string): boolean {
  for (const each of a) if (each !== '?' && b.includes(each)) return true;
  return false;
}

/** Every sound must find its like, vowels too: Jamal is not Jamil, and Shahid is not Shahida. */
export function soundAlike(a: Sounds, b: Sounds): boolean {
  // A place is how far each word has been matched, as one number. A set's loop also visits what is added to it.
  const width = b.length + 1;
  const reached = new Set([0]);
  for (const place of reached) {
    const first = a[Math.floor(place / width)] ?? '';
    const second = b[place % width] ?? '';
    if (first === '' && second === '') return true;
    if (overlap(first, second)) reached.add(place + width + 1);
    if (first.endsWith('?')) reached.add(place + width);
    if (second.endsWith('?')) reached.add(place + 1);
  }
  return false;
}

const FIRM_CONSONANTS: Letters = {
  k: 'k',
  g: 'g',
  t: 't',
  d: 'r',
  r: 'r',
  l: 'l',
  p: 'p',
  f: 'p',
  s: 's',
  S: 's',
  c: 's',
  j: 's',
  z: 's',
};

/** The consonants that no spelling drops. Words that sound alike share them, so few need comparing. */
export function outlineOf(sounds: Sounds): string {
  let outline = '';
  for (const sound of sounds) {
    const consonant = FIRM_CONSONANTS[sound[0]];
    if (consonant && !outline.endsWith(consonant)) outline += consonant;
  }
  return outline;
}

/** The likeliest way to say a word, without what may be silent. */
export function plainly(sounds: Sounds): string {
  return sounds
    .map(sound => (sound.endsWith('?') ? '' : sound[0]))
    .join('')
    .toLowerCase();
}
