/** Saved names and heard words, in the form in which they are compared. */
import type {Language} from '../languages';
import {englishNumber, lexiconOf, synonymOf} from './lexicon';
import {remembered} from './remembered';
import {is, type Word} from './sentence';
import {outlineOf, soundsOf, withBengaliAccent, type Sounds} from './sounds';
import {scriptOf, tokensOf} from './spelling';

/** A run of words: its first, and the one after its last. */
export interface Span {
  from: number;
  to: number;
}

/** One word, or two run together, since "Hazari Lal" is also written "Hazarilal". */
export interface Piece extends Span {
  text: string;
  sounds: Sounds;
  outline: string;
  /** What it shares with its synonyms, or its value as a number. */
  sense?: string;
}

export function lengthOf({from, to}: Span): number {
  return to - from;
}

function pieceOf(
  text: string,
  at: number,
  sounds: Sounds,
  value?: number,
): Piece {
  return {
    text,
    from: at,
    to: at + 1,
    sounds,
    outline: outlineOf(sounds),
    sense: value?.toString() ?? synonymOf(text),
  };
}

function pairsOf(pieces: Piece[]): Piece[] {
  return pieces.flatMap(first =>
    pieces
      .filter(second => second.from === first.to)
      .map(second => {
        const sounds = [...first.sounds, 'aiu?', ...second.sounds];
        return {
          text: first.text + second.text,
          from: first.from,
          to: second.to,
          sounds,
          outline: outlineOf(sounds),
        };
      }),
  );
}

/** A listed Urdu word takes its unwritten vowels from its Roman spelling. */
function saidAs(text: string): Sounds {
  return soundsOf(scriptOf(text) === 'urdu' ? (synonymOf(text) ?? text) : text);
}

const savedSounds = remembered(saidAs);

/** Reading a name costs far more than matching it, so each is read once. */
export const readName = remembered((name: string) => {
  const tokens = tokensOf(name);
  const {meanings} = lexiconOf('en');
  const singles = tokens.map((text, at) =>
    /\d/.test(text)
      ? pieceOf(text, at, [], Number(text))
      : pieceOf(text, at, savedSounds(text), englishNumber(text)),
  );
  const telling = singles.filter(
    ({text}) => !['title', 'common'].includes(meanings.get(text)?.kind ?? ''),
  );
  const own = telling.length > 0 ? telling : singles;
  return {
    pieces: [
      ...singles,
      ...pairsOf(singles.filter(piece => piece.sounds.length > 0)),
    ],
    from: own[0]?.from ?? 0,
    to: own[own.length - 1]?.to ?? 0,
  };
});

/** Monir is "Moni's" only where the sentence has room for a possessive. */
function formsOf(words: Word[], at: number): string[] {
  const {text, stems} = words[at];
  const isSubject =
    is(words[at + 1], 'title', 'to') ||
    words.some(word => is(word, 'theyGave', 'theyTook', 'they'));
  const likely = stems.filter(
    stem => !(isSubject && stem.text.length === text.length - 1),
  );
  return [text, ...likely.map(stem => stem.text)];
}

export function heardPieces(words: Word[], language: Language): Piece[] {
  const singles = words.flatMap((word, at) =>
    formsOf(words, at).map(text => {
      const sounds = saidAs(text);
      const hasAccent = language === 'bn' && scriptOf(text) === 'roman';
      return pieceOf(
        text,
        at,
        hasAccent ? withBengaliAccent(sounds) : sounds,
        word.guessed ? undefined : word.value,
      );
    }),
  );
  return [
    ...singles,
    ...pairsOf(
      singles.filter(piece => is(words[piece.from], 'unknown', 'common')),
    ),
  ];
}
