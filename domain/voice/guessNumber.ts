import {distance} from 'fastest-levenshtein';

import type {Lexicon} from './lexicon';
import {remembered} from './remembered';
import {outlineOf, plainly, soundAlike, soundsOf, type Sounds} from './sounds';
import {scriptOf} from './spelling';

/** Shorter words are too much like one another. */
const SHORTEST = 4;
const NASAL = /(?!^)(n|ن|ں|\u0902|\u0981)/g;

interface Spelling {
  text: string;
  script: string;
  sounds: Sounds;
  outline: string;
  plain: string;
}

function spellingOf(text: string): Spelling {
  const sounds = soundsOf(text);
  return {
    text,
    script: scriptOf(text),
    sounds,
    outline: outlineOf(sounds),
    plain: plainly(sounds),
  };
}

const numbersIn = remembered((lexicon: Lexicon) =>
  [...lexicon.meanings]
    .filter(
      ([text, {kind, value = 0}]) =>
        kind === 'number' && value > 10 && !text.includes(' '),
    )
    .map(([text, {value}]) => ({...spellingOf(text), value})),
);

function saidAlike(a: Spelling, b: Spelling): boolean {
  return a.outline === b.outline && soundAlike(a.sounds, b.sounds);
}

/** The ways in which two spellings can be of one word, the surest first. */
const LIKENESSES: ((a: Spelling, b: Spelling) => boolean)[] = [
  (a, b) => a.text.replace(NASAL, '') === b.text.replace(NASAL, ''),
  (a, b) => a.script === b.script && a.plain === b.plain,
  (a, b) => a.script === b.script && saidAlike(a, b),
  (a, b) => b.script !== 'urdu' && saidAlike(a, b),
  (a, b) => distance(a.text, b.text) === 1,
  (a, b) => a.script === b.script && distance(a.plain, b.plain) === 1,
];

/** The number that an unlisted spelling stands for, unless it is as close to another. */
export function guessNumber(
  text: string,
  lexicon: Lexicon,
): number | undefined {
  if (text.length < SHORTEST) return undefined;
  const heard = spellingOf(text);
  for (const isLike of LIKENESSES) {
    const [first, ...others] = numbersIn(lexicon).filter(known =>
      isLike(heard, known),
    );
    if (first)
      return others.every(other => other.value === first.value)
        ? first.value
        : undefined;
  }
  return undefined;
}
