import {groupBy} from '@domain/groupBy';
import type {Ledger} from '@domain/ledger';
import type {Entry, NamedEntry} from '@domain/records';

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
