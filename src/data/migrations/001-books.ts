import type {Migration} from '../sqlite';

export const books: Migration = [
  `create table shops (id text primary key, body text not null)`,
  `create table wallets (id text primary key, body text not null)`,
  `create table items (id text primary key, nameKey text not null, body text not null)`,
  `create table parties (
    id text primary key, name text not null, nameKey text not null, phone text,
    type text not null, creditDays integer not null, openingBalance integer not null,
    openingDate text, deletedAt text, body text not null
  )`,
  `create index partiesByName on parties (nameKey)`,
  `create table entries (
    id text primary key, date text not null, createdAt text not null, kind text not null,
    status text not null, partyId text, walletId text, toWalletId text, billNoKey text,
    total integer not null, paid integer not null, partyEffect integer not null,
    searchText text not null, body text not null
  )`,
  `create index entriesInBookOrder on entries (date, createdAt, id)`,
  `create index entriesByParty on entries (partyId, date, createdAt, id, partyEffect)
    where partyId is not null`,
  `create index entriesByBillNo on entries (billNoKey) where billNoKey is not null`,
  `create table attachments (id text primary key, entryId text not null, body text not null)`,
  `create index attachmentsByEntry on attachments (entryId)`,

  `create table versions (
    recordId text not null, versionId text not null, updatedAt text not null,
    superseded integer not null, body text not null,
    primary key (recordId, versionId)
  )`,
  `create table outbox (
    seq integer primary key autoincrement, id text not null, tableName text not null,
    recordId text not null, baseUpdatedAt text, payload text not null,
    tries integer not null default 0
  )`,
  `create table keptValues (key text primary key, value text not null)`,

  `create table partyTotals (
    partyId text primary key, amount integer not null, lastEntryDate text
  ) without rowid`,
  `create table walletTotals (walletId text primary key, amount integer not null) without rowid`,
  `create table walletDays (
    date text not null, walletId text not null, flow text not null, amount integer not null,
    primary key (date, walletId, flow)
  ) without rowid`,
  `create table stockMoves (
    itemId text not null, date text not null, id text not null, lineNo integer not null,
    createdAt text not null, kind text not null, qty integer not null, unitCost real not null,
    primary key (itemId, date, id, lineNo)
  ) without rowid`,
  `create table stockDays (
    itemId text not null, date text not null, qty integer not null, avgCost real not null,
    primary key (itemId, date)
  ) without rowid`,
  `create table stockTotals (
    itemId text primary key, qty integer not null, avgCost real not null
  ) without rowid`,
];
