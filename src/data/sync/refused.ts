/** Changes that the server did not take. They are out of the books, and stay listed until they are sent or discarded. */
import {earlierOf} from '@domain/conflicts';
import type {Change, Entry} from '@domain/records';
import {referencesOf} from '@domain/sync';
import {changeBooks, type Books} from '../books';
import {findRecord} from '../records';
import {anyOf} from '../sql';
import type {BookTables, Db, OpRow} from '../tables';
import {changeOf, OP_COLUMNS, showOutbox} from './outbox';
import {putAwayReopened, reopen} from './reopened';

export interface RefusedChange {
  opId: string;
  code: BookTables['refusedOps']['code'];
  change: Change;
  /** It adds its record, rather than editing it. */
  isNew: boolean;
}

/** In the order in which they were made. */
export async function listRefused(db: Db): Promise<RefusedChange[]> {
  const ops = await db
    .selectFrom('refusedOps')
    .selectAll()
    .orderBy('seq')
    .orderBy('id')
    .execute();
  return ops.map(op => ({
    opId: op.id,
    code: op.code,
    change: changeOf(op),
    isNew: op.baseUpdatedAt === null,
  }));
}

/** Each op keeps its id, so sending it again can't add it twice, and its old place in the queue. */
async function requeue(
  tx: Db,
  opIds: string[],
  timeZone: string,
): Promise<void> {
  const columns = [...OP_COLUMNS, 'resent'] as const;
  await tx
    .insertInto('outbox')
    .columns(columns)
    .expression(
      tx
        .selectFrom('refusedOps')
        .select(columns)
        .where('id', 'in', anyOf(opIds))
        .orderBy('id'),
    )
    .execute();
  await tx.deleteFrom('refusedOps').where('id', 'in', anyOf(opIds)).execute();
  await showOutbox(tx, timeZone);
}

/** Does something to the list, with nothing reopened. */
function changeList(
  books: Books,
  work?: (tx: Db) => Promise<unknown>,
): Promise<void> {
  return changeBooks(books, async tx => {
    await putAwayReopened(tx, books.timeZone);
    await work?.(tx);
  });
}

export function retryRefused(books: Books, opIds: string[]): Promise<void> {
  return changeList(books, async tx => {
    // Asked for by hand, an edit no longer waits for the phone that first wrote its record.
    await tx
      .updateTable('refusedOps')
      .set({resent: 0})
      .where('id', 'in', anyOf(opIds))
      .execute();
    await requeue(tx, opIds, books.timeZone);
  });
}

export function discardRefused(books: Books, opId: string): Promise<void> {
  return changeList(books, tx =>
    tx.deleteFrom('refusedOps').where('id', '=', opId).execute(),
  );
}

/** Puts a refused change into the books, until it is saved or `stopEditingRefused` is called. */
export function startEditingRefused(books: Books, opId: string): Promise<void> {
  return changeList(books, tx => reopen(tx, opId, books.timeZone));
}

export function stopEditingRefused(books: Books): Promise<void> {
  return changeList(books);
}

/** Gives today's date to every entry that was refused for its date, and sends them again. */
export function redateRefused(books: Books): Promise<void> {
  return changeList(books, async tx => {
    const misdated = (await listRefused(tx)).filter(
      ({code}) => code === 'future_date',
    );
    for (const {opId, change} of misdated) {
      const entry = change.record as Entry;
      const createdAt = earlierOf(entry.createdAt, books.now().toISOString());
      const payload = JSON.stringify({
        ...entry,
        date: books.today(),
        createdAt,
      });
      await tx
        .updateTable('refusedOps')
        .set({payload})
        .where('id', '=', opId)
        .execute();
    }
    await requeue(
      tx,
      misdated.map(({opId}) => opId),
      books.timeZone,
    );
  });
}

async function hasAllItNeeds(
  db: Db,
  op: OpRow & {resent: number},
): Promise<boolean> {
  const editsLostRecord = op.resent === 1 && op.baseUpdatedAt !== null;
  const needs = [
    ...referencesOf(changeOf(op)),
    ...(editsLostRecord ? [{table: op.tableName, id: op.recordId}] : []),
  ];
  for (const {table, id} of needs)
    if (!(await findRecord(db, table, id))) return false;
  return true;
}

/** Queues again the changes that lacked only a record which has now arrived. Says whether there were any. */
export async function requeueUnblocked({
  db,
  timeZone,
}: Books): Promise<boolean> {
  const blocked = await db
    .selectFrom('refusedOps')
    .selectAll()
    .where('code', '=', 'missing_record')
    .execute();
  const unblocked: string[] = [];
  for (const op of blocked)
    if (await hasAllItNeeds(db, op)) unblocked.push(op.id);
  if (unblocked.length === 0) return false;
  await db.transaction().execute(tx => requeue(tx, unblocked, timeZone));
  return true;
}
