import type {Language} from '@domain/languages';

/** What fits across each roll, by its width in millimetres. */
export const ROLLS = {
  58: {columns: 32, dots: 384},
  80: {columns: 48, dots: 576},
} as const;

export type RollWidth = keyof typeof ROLLS;

/** `large` is bold too. */
export type Weight = 'plain' | 'bold' | 'large';

export interface WordsRow {
  words: string;
  /** An amount or a date at the end of the row. It is never split. */
  figure: string;
  centred: boolean;
  weight: Weight;
}

export type Row = WordsRow | 'rule';

export interface Receipt {
  language: Language;
  rows: Row[];
}

/** Every row is made here, so no control character in a name can reach a printer as a command. */
export function row(
  words: string,
  figure = '',
  weight: Weight = 'plain',
): WordsRow {
  return {
    words: words.replace(/\p{Cc}+/gu, ' '),
    figure,
    centred: false,
    weight,
  };
}

export function centred(words: string, weight?: Weight): WordsRow {
  return {...row(words, '', weight), centred: true};
}
