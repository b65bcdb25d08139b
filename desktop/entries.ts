import {groupBy} from '@domain/groupBy';
import type {Ledger} from '@domain/ledger';
import type {Entry, NamedEntry} from '@domain/records';
import {searchKey} from '@domain/text';

function finderOf<R extends {id: string}>(
  records: R[],
): (id?: string | null) => R | undefined {
  const byId = new Map(records.map(record => [record.id, record]));
  return id => byId.get(id ?? '');
}

/** Gives an entry the names that a row shows. */
export function entryNamer({
  parties,
  wallets,
  items,
}: Ledger): (entry: Entry) => NamedEntry {
  const [partyOf, walletOf, itemOf] = [
    finderOf(parties),
    finderOf(wallets),
    finderOf(items),
  ];
  const namesakes = groupBy(parties, party => party.name);
  return entry => {
    const party = partyOf(entry.partyId);
    const hasTwin = party && namesakes.get(party.name)?.length !== 1;
    return {
      ...entry,
      partyName: party?.name ?? null,
      partyType: party?.type ?? null,
      twinPhone: hasTwin ? party.phone : null,
      walletName: walletOf(entry.walletId)?.name ?? null,
      toWalletName: walletOf(entry.toWalletId)?.name ?? null,
      unit: itemOf(entry.lines[0]?.itemId)?.unit ?? null,
    };
  };
}

// Ten years of entries are too many to fold afresh at each key press.
const searchTexts = new WeakMap<Entry, string>();

function searchTextOf(entry: Entry): string {
  const {billNo, lines, note} = entry;
  const text =
    searchTexts.get(entry) ??
    searchKey([billNo, ...lines.map(line => line.description), note].join(' '));
  searchTexts.set(entry, text);
  return text;
}

/** The entries whose party, number, lines or note hold every word that was typed. */
export function searchEntries(
  entries: Entry[],
  typed: string,
  {parties}: Ledger,
): Entry[] {
  const key = searchKey(typed);
  if (key === '') return entries;
  const words = key.split(' ');
  const names = new Map(
    parties.map(party => [party.id, searchKey(party.name)]),
  );
  return entries.filter(entry =>
    words.every(
      word =>
        names.get(entry.partyId ?? '')?.includes(word) ||
        searchTextOf(entry).includes(word),
    ),
  );
}
