import type {Day} from './days';
import {sumOf} from './decimals';
import {inBookOrder, partyEffect} from './entries';
import {groupBy} from './groupBy';
import {invoiceOf, type Invoice} from './invoice';
import type {
  Attachment,
  Entry,
  Item,
  Party,
  Records,
  Shop,
  Table,
  Wallet,
} from './records';
import type {StatementSource} from './statement';
import {compareText} from './text';

/** The standing version of each record, by table and id. */
export type RecordMaps = {[T in Table]: Map<string, Records[T]>};

export function noRecords(): RecordMaps {
  return {
    shops: new Map(),
    parties: new Map(),
    items: new Map(),
    wallets: new Map(),
    entries: new Map(),
    attachments: new Map(),
  };
}

export function putRecord<T extends Table>(
  records: RecordMaps,
  table: T,
  record: Records[T],
): void {
  records[table].set(record.id, record);
}

/** A shop's books in memory, as the server and the desktop page read them. */
export interface Ledger {
  shop: Shop;
  parties: Party[];
  items: Item[];
  /** Cash first, then in the order that they were added. */
  wallets: Wallet[];
  /** In book order. */
  entries: Entry[];
  attachments: Attachment[];
  entriesOf(party: Party): Entry[];
}

export function ledgerOf(records: RecordMaps): Ledger {
  const [shop] = records.shops.values();
  const entries = [...records.entries.values()].sort(inBookOrder);
  const byParty = groupBy(entries, entry => entry.partyId);
  return {
    shop,
    parties: [...records.parties.values()],
    items: [...records.items.values()],
    wallets: [...records.wallets.values()].sort(
      (a, b) =>
        Number(b.kind === 'cash') - Number(a.kind === 'cash') ||
        compareText(a.id, b.id),
    ),
    entries,
    attachments: [...records.attachments.values()],
    entriesOf: party => byParty.get(party.id) ?? [],
  };
}

export function unitsIn({items}: Ledger): StatementSource['units'] {
  return Object.fromEntries(items.map(item => [item.id, item.unit]));
}

export function statementSourceIn(
  ledger: Ledger,
  party: Party,
  today: Day,
): StatementSource {
  const {shop, wallets} = ledger;
  return {
    shop,
    wallets,
    party,
    today,
    entries: ledger.entriesOf(party),
    units: unitsIn(ledger),
  };
}

export function invoiceIn(
  ledger: Ledger,
  bill: Entry,
  {withBalance}: {withBalance: boolean},
): Invoice {
  const party = ledger.parties.find(each => each.id === bill.partyId) ?? null;
  const traded =
    party && withBalance
      ? sumOf(ledger.entriesOf(party), entry =>
          inBookOrder(entry, bill) <= 0 ? partyEffect(entry) : 0,
        )
      : null;
  return invoiceOf({...ledger, units: unitsIn(ledger), bill, party, traded});
}
