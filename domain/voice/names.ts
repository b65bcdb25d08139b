/** Where a sentence says a saved name, or a part of one. */
import {groupBy} from '../groupBy';
import {lengthOf, readName, type Piece, type Span} from './pieces';
import type {Word} from './sentence';
import {soundAlike} from './sounds';

export interface Named {
  id: string;
  name: string;
}

export interface Match extends Span {
  id: string;
  /** The name has words of its own before, or after, those that were said. */
  lacksStart: boolean;
  lacksEnd: boolean;
}

export type Likeness = (heard: Piece, saved: Piece) => boolean;

export const isSameWord: Likeness = (heard, saved) => {
  if (heard.sense && saved.sense) return heard.sense === saved.sense;
  return soundAlike(heard.sounds, saved.sounds);
};

interface Link {
  heard: Span;
  saved: Span;
}

/** Carries a link on for as long as the next words heard are later words of the name. */
function extended(link: Link, links: Link[]): Link {
  const next = links.find(
    ({heard, saved}) =>
      heard.from === link.heard.to && saved.from >= link.saved.to,
  );
  return next ? extended(next, links) : link;
}

export function findNames(
  heard: Piece[],
  names: readonly Named[],
  isLike: Likeness,
): Match[] {
  const byOutline = groupBy(heard, piece => piece.outline);
  const bySense = groupBy(heard, piece => piece.sense);
  const matches: Match[] = [];
  for (const {id, name} of names) {
    const {pieces, from, to} = readName(name);
    const links: Link[] = [];
    for (const saved of pieces) {
      const near =
        (saved.sense && bySense.get(saved.sense)) ||
        byOutline.get(saved.outline);
      for (const piece of near ?? []) {
        const arePairs = lengthOf(piece) > 1 && lengthOf(saved) > 1;
        if (!arePairs && isLike(piece, saved))
          links.push({heard: piece, saved});
      }
    }
    for (const first of links) {
      const last = extended(first, links);
      matches.push({
        id,
        from: first.heard.from,
        to: last.heard.to,
        lacksStart: first.saved.from > from,
        lacksEnd: last.saved.to < to,
      });
    }
  }
  return matches;
}

export function isWhole(match: Match): boolean {
  return !match.lacksStart && !match.lacksEnd;
}

/** For each word of the sentence, the length of the longest match that it is in. */
export function longestAt(matches: Match[], words: Word[]): number[] {
  const longest = words.map(() => 0);
  for (const match of matches)
    for (let at = match.from; at < match.to; at++)
      longest[at] = Math.max(longest[at], lengthOf(match));
  return longest;
}

export function marked(
  words: Word[],
  matches: Match[],
  kind: 'party' | 'item',
): Word[] {
  const longest = longestAt(matches, words);
  return words.map((word, at) => (longest[at] > 0 ? {...word, kind} : word));
}

export function idsOf(matches: Match[]): string[] {
  return [...new Set(matches.map(match => match.id))];
}
