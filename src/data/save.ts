import {stampAfter} from '@domain/conflicts';
import {groupBy} from '@domain/groupBy';
import type {
  AnyRecord,
  Change,
  Entry,
  Records,
  Stamp,
  Table,
  Unsaved,
  UnsavedChange,
} from '@domain/records';
import {RECORD_SCHEMAS} from '@domain/schemas';
import {Refusal} from '@i18n/refusal';
import {takeBillNo} from './billNumbers';
import {changeBooks, type Books} from './books';
import {readRecord, readRecords} from './records';
import {inBatches} from './sql';
import {storeRecords} from './store/storeRecords';
import {queuePhotos} from './sync/photoJobs';
import {takeReopened} from './sync/reopened';
import type {Db} from './tables';
import {keepVersions} from './versions';

async function readCurrent(
  tx: Db,
  changes: readonly UnsavedChange[],
): Promise<Map<string, AnyRecord>> {
  const current = new Map<string, AnyRecord>();
  for (const [table, ofTable] of groupBy(changes, change => change.table)) {
    const found = await readRecords(
      tx,
      table,
      ofTable.map(change => change.record.id),
    );
    found.forEach((record, id) => current.set(id, record));
  }
  return current;
}

/** A void entry stays void, and a sale takes its number when it is first saved. */
async function settleEntry(
  tx: Db,
  books: Books,
  entry: Unsaved<Entry>,
  current?: Entry,
): Promise<Unsaved<Entry>> {
  if (current?.status === 'void' && entry.status !== 'void')
    throw new Refusal('problems.alreadyVoid');
  if (entry.kind !== 'sale' || entry.billNo !== null) return entry;
  return {
    ...entry,
    billNo: current?.billNo ?? (await takeBillNo(tx, books.billLetter)),
  };
}

function stamp(books: Books, current?: Stamp): Stamp {
  const now = books.now().toISOString();
  return {
    updatedAt: current ? stampAfter(current.updatedAt, now) : now,
    createdBy: current?.createdBy ?? books.memberId,
    updatedBy: books.memberId,
    versionId: books.newId(),
  };
}

/** A record's fields as they will be saved. */
async function checked(
  tx: Db,
  books: Books,
  change: UnsavedChange,
  current?: AnyRecord,
): Promise<UnsavedChange['record']> {
  return RECORD_SCHEMAS[change.table].parse(
    change.table === 'entries'
      ? await settleEntry(
          tx,
          books,
          change.record,
          current as Entry | undefined,
        )
      : change.record,
  );
}

function isUnchanged(
  table: Table,
  fields: UnsavedChange['record'],
  current?: AnyRecord,
): boolean {
  return (
    current !== undefined &&
    JSON.stringify(RECORD_SCHEMAS[table].parse(current)) ===
      JSON.stringify(fields)
  );
}

/** Writes the records, their history, the cached figures and the outbox. */
async function write(
  tx: Db,
  books: Books,
  changes: readonly UnsavedChange[],
): Promise<void> {
  const current = await readCurrent(tx, changes);
  const reopened = await takeReopened(tx, [...current.values()]);
  const saved: Change[] = [];
  for (const change of changes) {
    const {table} = change;
    const before = current.get(change.record.id);
    const fields = await checked(tx, books, change, before);
    if (reopened.has(fields.id) || !isUnchanged(table, fields, before))
      saved.push({
        table,
        record: {...fields, ...stamp(books, before)},
      } as Change);
  }

  await storeRecords(tx, saved, books.timeZone);
  await keepVersions(
    tx,
    saved.map(({record}) => ({record, superseded: false})),
  );
  const ops = saved.map(({table, record}) => ({
    id: record.versionId,
    tableName: table,
    recordId: record.id,
    baseUpdatedAt: current.get(record.id)?.updatedAt ?? null,
    baseVersionId: current.get(record.id)?.versionId ?? null,
    ...reopened.get(record.id),
    payload: JSON.stringify(record),
  }));
  await inBatches(ops, batch => tx.insertInto('outbox').values(batch));
  await queuePhotos(tx, 'upload', saved);
}

async function writeOne<T extends Table>(
  tx: Db,
  books: Books,
  table: T,
  record: Unsaved<Records[T]>,
): Promise<Records[T]> {
  const change = {table, record} as unknown as UnsavedChange;
  await write(tx, books, [change]);
  return readRecord(tx, table, change.record.id);
}

/** Saves new or edited records, each named once: all of them or none. Saving the same thing twice adds nothing. */
export function saveAll(
  books: Books,
  changes: readonly UnsavedChange[],
): Promise<void> {
  return changeBooks(books, tx => write(tx, books, changes));
}

/** Saves one record, and gives it as it now stands. */
export function save<T extends Table>(
  books: Books,
  table: T,
  record: Unsaved<Records[T]>,
): Promise<Records[T]> {
  return changeBooks(books, tx => writeOne(tx, books, table, record));
}

/** Changes some fields of a record, and leaves the rest as they stand now. */
export function amend<T extends Table>(
  books: Books,
  table: T,
  id: string,
  fields: Partial<Unsaved<Records[T]>>,
): Promise<Records[T]> {
  return changeBooks(books, async tx =>
    writeOne(tx, books, table, {
      ...(await readRecord(tx, table, id)),
      ...fields,
    }),
  );
}
