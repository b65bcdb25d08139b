/** Which of a sentence's numbers is the money. */
import {LIMITS} from '../limits';
import type {Paisa} from '../money';
import {figuresIn, type Figure} from './figures';
import type {Lexicon} from './lexicon';
import {is, type Word} from './sentence';

/** "12 ande" counts eggs, but "200 cheeni" is 200 rupees' worth of sugar. */
export const LARGEST_COUNT = 49;

function isQuantity({value, to}: Figure, words: Word[]): boolean {
  return (
    is(words[to], 'unit') ||
    (is(words[to], 'item', 'goods') && value <= LARGEST_COUNT)
  );
}

/** "160 rupaye kilo", "160 per kg", "20 each". */
function isPerUnit({to}: Figure, words: Word[]): boolean {
  return is(
    words[is(words[to], 'rupees') ? to + 1 : to],
    'per',
    'each',
    'unit',
  );
}

/** "Rehne do", or someone called Das who is not in the book. */
function isOtherWord(
  {from, to}: Figure,
  words: Word[],
  lexicon: Lexicon,
): boolean {
  if (to - from > 1 || words.length === 1 || is(words[to], 'rupees', 'paise'))
    return false;
  if (
    is(words[from], 'scale') &&
    is(words[to], 'give', 'take', 'credit', 'deposit', 'of')
  )
    return false;
  return lexicon.lookalikes.has(words[from].text) || is(words[to], 'to', 'by');
}

/** "Das rupaye pachas paise" is one sum. In "500 paise diye" the word means only money. */
function withPaise(figures: Figure[], words: Word[]): Figure[] {
  const sums: Figure[] = [];
  for (const figure of figures) {
    const rupees = sums[sums.length - 1];
    if (!is(words[figure.to], 'paise') || figure.value >= 100)
      sums.push({...figure});
    else if (
      rupees &&
      words
        .slice(rupees.to, figure.from)
        .every(word => is(word, 'rupees', 'and'))
    )
      rupees.value += figure.value / 100;
    else sums.push({...figure, value: figure.value / 100});
  }
  return sums;
}

/** The signs that a number is money, the surest first. */
const SIGNS: ((figure: Figure, words: Word[]) => boolean)[] = [
  ({from, to}, words) =>
    is(words[to], 'rupees', 'paise') || is(words[from - 1], 'rupees'),
  ({from, to}, words) =>
    is(words[to], 'of', 'for') || is(words[from - 1], 'for'),
  ({to}, words) => !is(words[to], 'item', 'goods', 'unknown'),
  ({value}) => value > LARGEST_COUNT,
];

function inPaisa(rupees: number): Paisa | null {
  const paisa = Math.round(rupees * 100);
  const isWhole = Math.abs(paisa - rupees * 100) < 0.001;
  return isWhole && paisa > 0 && paisa <= LIMITS.amount ? paisa : null;
}

/** Null also when two numbers have an equal claim. */
export function amountIn(words: Word[], lexicon: Lexicon): Paisa | null {
  let likely = withPaise(figuresIn(words), words).filter(
    figure =>
      !Number.isNaN(figure.value) &&
      !isOtherWord(figure, words, lexicon) &&
      !isPerUnit(figure, words) &&
      (is(words[figure.from - 1], 'rupees') || !isQuantity(figure, words)),
  );
  for (const hasSign of SIGNS) {
    const signed = likely.filter(figure => hasSign(figure, words));
    if (signed.length > 0) likely = signed;
  }
  return likely.length === 1 ? inPaisa(likely[0].value) : null;
}
