import type {Generated, Kysely} from 'kysely';

import type {Day, Instant} from '@domain/days';
import type {Paisa} from '@domain/money';
import type {Entry, Party, Table} from '@domain/records';
import type {Stock, StockMovement} from '@domain/stock';
import type {RefusalCode} from '@domain/sync';
import type {WalletMove} from '@domain/wallets';

/** `body` is the whole record as JSON. Other columns repeat the parts that queries need. */
interface RecordRow {
  id: string;
  body: string;
}

/** One change to one record. `id` is the version's, and `payload` is the record as JSON. */
export interface OpRow {
  id: string;
  tableName: Table;
  recordId: string;
  baseUpdatedAt: Instant | null;
  baseVersionId: string | null;
  payload: string;
}

export interface BookTables {
  shops: RecordRow;
  wallets: RecordRow;
  items: RecordRow & {nameKey: string};
  parties: RecordRow &
    Pick<
      Party,
      | 'name'
      | 'phone'
      | 'type'
      | 'creditDays'
      | 'openingBalance'
      | 'openingDate'
      | 'deletedAt'
    > & {nameKey: string};
  entries: RecordRow &
    Pick<
      Entry,
      | 'date'
      | 'createdAt'
      | 'kind'
      | 'status'
      | 'partyId'
      | 'walletId'
      | 'toWalletId'
      | 'total'
      | 'paid'
    > & {
      billNoKey: string | null;
      partyEffect: Paisa;
      /** The bill number, lines and note, as `searchKey` gives them. */
      searchText: string;
    };
  attachments: RecordRow & {entryId: string};

  /** Every version of every record. A superseded one lost to another phone's. */
  versions: {
    recordId: string;
    versionId: string;
    updatedAt: Instant;
    superseded: 0 | 1;
    body: string;
  };
  outbox: OpRow & {
    seq: Generated<number>;
    /** It was made before the server was restored from a backup. */
    resent: Generated<0 | 1>;
  };
  /** Kept in case the server is restored from a backup. `sentAt` is by the server's clock. */
  sentOps: OpRow & {seq: number; sentAt: Instant};
  refusedOps: OpRow & {
    /** Its place in the outbox, if it had one. */
    seq: number | null;
    resent: Generated<0 | 1>;
    /** "lost" is for a version that this phone had pulled, and that a restored server no longer has. */
    code: RefusalCode | 'lost';
    /** While it is in the books to be edited: the record to put back, as JSON. */
    displaced: string | null;
  };
  /** What is still to be done with each photo's file. */
  photoJobs: {
    storagePath: string;
    job: 'upload' | 'download' | 'remove';
    tries: Generated<number>;
    /** In milliseconds, by the phone's clock. */
    dueAt: Generated<number>;
  };
  keptValues: {key: string; value: string};

  // The rest is derived from entries, in the transaction that stores them.
  // The party and wallet amounts leave opening balances out.
  partyTotals: {partyId: string; amount: Paisa; lastEntryDate: Day | null};
  walletTotals: {walletId: string; amount: Paisa};
  walletDays: WalletMove & {date: Day};
  stockMoves: StockMovement;
  /** An item's stock at the end of each day on which it moved. */
  stockDays: Stock & {itemId: string; date: Day};
  stockTotals: Stock & {itemId: string};
}

/** The books' database, or a transaction on it. */
export type Db = Kysely<BookTables>;
