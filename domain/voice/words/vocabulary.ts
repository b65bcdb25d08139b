/** What a word does in a sentence. */
export type Kind =
  // "Saadhe" is a `shift` of the number after it, and "and a half" an `extra` to the one before.
  | 'number'
  | 'scale'
  | 'shift'
  | 'extra'
  | 'point'
  | 'and'
  // What tells a price from a quantity or a rate.
  | 'rupees'
  | 'paise'
  | 'unit'
  | 'for'
  | 'per'
  | 'each'
  // Verbs that leave open who did it. English ones are `gives` and `takes`: their subject comes first.
  | 'give'
  | 'take'
  | 'gives'
  | 'takes'
  | 'repay'
  // "Aaye" tells of money only with "se". After a `do`, such as "kar", a verb tells nothing.
  | 'came'
  | 'do'
  // Verbs that say who did it, and other words that do.
  | 'weGave'
  | 'weTook'
  | 'theyGave'
  | 'theyTook'
  | 'we'
  | 'they'
  | 'not'
  // "Udhaar" and "jama".
  | 'credit'
  | 'deposit'
  // Case markers: after a name, and in English before it.
  | 'to'
  | 'by'
  | 'from'
  | 'of'
  | 'toNext'
  | 'byNext'
  | 'fromNext'
  // A `common` word, such as "Muhammad" or "Traders", is in too many names to stand for one.
  | 'title'
  | 'common'
  | 'goods'
  | 'filler';

/** Words with spaces between them. An underscore joins the words of a phrase. */
export type WordList = string;

export interface Vocabulary {
  /** The numbers from zero up. A slash parts the spellings of one number. */
  counting: WordList;
  numbers: Record<number, WordList>;
  scales: Record<number, WordList>;
  shifts?: Record<number, WordList>;
  extras?: Record<number, WordList>;
  words: Partial<Record<Kind, WordList>>;
  /** What is written joined to the end of a name. */
  endings?: Partial<Record<Kind, WordList>>;
  /** Numbers that are everyday words too, as "do" is in "rehne do". */
  lookalikes: WordList;
}

export function listed(words: WordList): string[] {
  return words.trim().split(/\s+/);
}

export function countTo99(spell: (value: number) => string): WordList {
  return Array.from({length: 100}, (_, value) => spell(value)).join(' ');
}
