/** The numbers of a sentence, each put together from its words. */
import {sumOf} from '../decimals';
import {englishNumber} from './lexicon';
import {is, type Word} from './sentence';

export interface Figure {
  value: number;
  /** Its first word, and the one after its last. */
  from: number;
  to: number;
}

function valueOf(word: Word): number {
  return word.value ?? NaN;
}

/** In English alone, "two fifty" is 250. */
function isShortHundreds(first: Word, second: Word | undefined): boolean {
  return (
    englishNumber(first.text) !== undefined &&
    is(second, 'number') &&
    (englishNumber(second?.text ?? '') ?? 0) >= 10
  );
}

/** What a scale can multiply: "25", "saadhe teen", "two and a half", "one point five". */
function readCount(words: Word[], from: number): Figure | undefined {
  let to = from;
  let value = 0;
  if (is(words[to], 'shift')) {
    value = valueOf(words[to++]);
    if (!is(words[to], 'number')) value += 1;
  }
  if (is(words[to], 'number')) {
    value += valueOf(words[to++]);
    if (isShortHundreds(words[to - 1], words[to]))
      value = value * 100 + valueOf(words[to++]);
    if (is(words[to], 'extra')) value += valueOf(words[to++]);
  }
  if (is(words[to], 'point') && is(words[to + 1], 'number')) {
    let decimals = '0.';
    for (to++; is(words[to], 'number'); to++) decimals += valueOf(words[to]);
    value += Number(decimals);
  }
  return to > from ? {value, from, to} : undefined;
}

function readFigure(words: Word[], from: number): Figure | undefined {
  let terms: {value: number; scale: number}[] = [];
  let to = from;
  for (;;) {
    const lastScale = terms[terms.length - 1]?.scale ?? Infinity;
    const start = to > from && is(words[to], 'and') ? to + 1 : to;
    const count = readCount(words, start);
    const end = count?.to ?? start;
    if (!is(words[end], 'scale')) {
      if (count && !(count.value >= lastScale)) {
        terms.push({value: count.value, scale: 1});
        to = end;
      }
      break;
    }
    const scale = valueOf(words[end]);
    if (scale === lastScale) break;
    // A larger scale takes in the smaller ones before it: "two hundred fifty thousand".
    const smaller = terms.filter(term => term.scale < scale);
    const times =
      sumOf(smaller, term => term.value) +
      (count?.value ?? (smaller.length > 0 ? 0 : 1));
    terms = [
      ...terms.filter(term => term.scale >= scale),
      {value: times * scale, scale},
    ];
    to = end + 1;
  }
  return to > from
    ? {value: sumOf(terms, term => term.value), from, to}
    : undefined;
}

export function figuresIn(words: Word[]): Figure[] {
  const figures: Figure[] = [];
  for (let at = 0; at < words.length;) {
    const figure = readFigure(words, at);
    if (figure) figures.push(figure);
    at = figure?.to ?? at + 1;
  }
  return figures;
}
