import {searchTerms} from '@domain/entrySearch';
import type {Entry} from '@domain/records';
import {searchKey} from '@domain/text';

/** The lines and the note that hold a typed word, which show why an entry was found. */
export function matchedWords(
  {lines, note}: Pick<Entry, 'lines' | 'note'>,
  typed: string,
): string[] {
  const terms = searchTerms(typed);
  const texts = new Set([...lines.map(line => line.description), note]);
  return [...texts].filter(text =>
    terms.some(term => searchKey(text).includes(term.text)),
  );
}
