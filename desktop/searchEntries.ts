import {billNoKey} from '@domain/duplicates';
import {searchTerms, searchTextOf, type SearchTerm} from '@domain/entrySearch';
import type {Ledger} from '@domain/ledger';
import type {Entry} from '@domain/records';
import {searchKey} from '@domain/text';

interface Keys {
  text: string;
  billNo: string;
}

// Ten years of entries are too many to fold afresh at each key press.
const knownKeys = new WeakMap<Entry, Keys>();

function keysOf(entry: Entry): Keys {
  const keys = knownKeys.get(entry) ?? {
    text: searchTextOf(entry),
    billNo: billNoKey(entry.billNo) ?? '',
  };
  knownKeys.set(entry, keys);
  return keys;
}

function meeting(
  {text, amounts, billNoKeys}: SearchTerm,
  {parties, items}: Ledger,
): (entry: Entry) => boolean {
  const named = new Set<string | null>(
    [...parties, ...items]
      .filter(({name}) => searchKey(name).includes(text))
      .map(({id}) => id),
  );
  return entry => {
    const keys = keysOf(entry);
    return (
      keys.text.includes(text) ||
      billNoKeys.includes(keys.billNo) ||
      amounts.includes(entry.total) ||
      amounts.includes(entry.paid) ||
      named.has(entry.partyId) ||
      entry.lines.some(line => named.has(line.itemId))
    );
  };
}

/** The entries that meet every term of what was typed. A phone asks the same in SQL. */
export function searchEntries(
  entries: Entry[],
  typed: string,
  ledger: Ledger,
): Entry[] {
  const terms = searchTerms(typed).map(term => meeting(term, ledger));
  return entries.filter(entry => terms.every(isMetBy => isMetBy(entry)));
}
