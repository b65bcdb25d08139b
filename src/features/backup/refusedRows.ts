import {
  can,
  canChangeEntry,
  canCreateEntry,
  type Action,
  type Actor,
} from '@domain/permissions';
import type {Books} from '@/data/books';
import {nameChanges, type NamedChange} from '@/data/sync/named';
import {listRefused, type RefusedChange} from '@/data/sync/refused';

export interface RefusedRow extends RefusedChange {
  change: NamedChange;
}

export function readRefusedRows(books: Books): Promise<RefusedRow[]> {
  return books.db.connection().execute(async db => {
    const refused = await listRefused(db);
    const named = await nameChanges(
      db,
      refused.map(row => row.change),
    );
    return refused.map((row, at) => ({...row, change: named[at]}));
  });
}

const NEEDED_FOR_FORM = {
  shops: 'manageShop',
  wallets: 'manageWallets',
  parties: 'manageParties',
  items: 'manageStock',
} satisfies Record<string, Action>;

/** Whether the member may open the change's form, and the books have what that form needs. */
export function canEditRefused(
  member: Actor,
  {change: {table, record}, code, isNew}: RefusedRow,
): boolean {
  if (table === 'attachments' || code === 'missing_record' || code === 'lost')
    return false;
  if (table !== 'entries') return can(member, NEEDED_FOR_FORM[table]);
  return (
    record.status === 'active' &&
    (isNew ? canCreateEntry(member, record) : canChangeEntry(member, record))
  );
}
