import {sumOf} from '@domain/decimals';
import type {Html} from '../html';
import type {Drawn} from './blocks';

/** A piece that is never cut. */
export interface Strip extends Drawn {
  staysWithNext?: boolean;
}

/** Strips that may go on over pages, such as a table's rows. */
export interface Run {
  strips: Strip[];
  /** The strips from one index up to another, with whatever goes around them on a page. */
  slice(from: number, to: number): Drawn;
}

/** The index after the last strip that fits, which is `from` if none does. */
function fitting({strips, slice}: Run, from: number, room: number): number {
  let to = from;
  let left = room;
  while (to < strips.length && strips[to].height <= left)
    left -= strips[to++].height;
  while (
    to > from &&
    (strips[to - 1].staysWithNext || slice(from, to).height > room)
  )
    to--;
  return to;
}

export interface Room {
  firstPage: number;
  laterPages: number;
  /** Over each run. */
  gap: number;
}

/** Deals runs onto pages, in order. No page is left empty. */
export function breakPages(runs: readonly Run[], room: Room): Html[][] {
  const pages: Drawn[][] = [[]];
  for (const run of runs) {
    let from = 0;
    while (from < run.strips.length) {
      const page = pages[pages.length - 1];
      const whole = pages.length === 1 ? room.firstPage : room.laterPages;
      const used = sumOf(page, part => part.height + room.gap);
      const least = page.length === 0 ? from + 1 : from;
      const to = Math.max(fitting(run, from, whole - used - room.gap), least);
      if (to > from) page.push(run.slice(from, to));
      if (to < run.strips.length) pages.push([]);
      from = to;
    }
  }
  return pages.map(page => page.map(part => part.html));
}
