import {sql} from 'kysely';
import {invoiceOf, type Invoice} from '@domain/invoice';
import type {Paisa} from '@domain/money';
import type {Entry} from '@domain/records';
import type {Books} from './books';
import {readRecord} from './records';
import {readNames} from './statements';
import type {Db} from './tables';

/** It works back from the party's total, so a long history does not slow a receipt. */
async function readTradedUpTo(
  db: Db,
  {partyId, date, createdAt, id}: Entry,
): Promise<Paisa> {
  const {rows} = await sql<{traded: Paisa}>`
    select amount - (
      select coalesce(sum(partyEffect), 0) from entries
      where partyId = ${partyId} and (date, createdAt, id) > (${date}, ${createdAt}, ${id})
    ) as traded
    from partyTotals where partyId = ${partyId}
  `.execute(db);
  return rows[0].traded;
}

export function readInvoice(
  books: Books,
  entryId: string,
  {withBalance}: {withBalance: boolean},
): Promise<Invoice> {
  return books.db.connection().execute(async db => {
    const bill = await readRecord(db, 'entries', entryId);
    const party = bill.partyId
      ? await readRecord(db, 'parties', bill.partyId)
      : null;
    return invoiceOf({
      shop: await readRecord(db, 'shops', books.shopId),
      bill,
      party,
      traded: party && withBalance ? await readTradedUpTo(db, bill) : null,
      ...(await readNames(db, [bill])),
    });
  });
}
