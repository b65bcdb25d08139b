import type {Records, Table} from '@domain/records';
import {Refusal} from '@i18n/refusal';
import {anyOf} from './sql';
import type {Db} from './tables';

/** A record can leave the phone while a screen shows it: the server may refuse it, or take it out of a clerk's sight. */
export function noLongerThere(): Refusal {
  return new Refusal('server.not_found');
}

export function fromBodies<R>(rows: {body: string}[]): R[] {
  return rows.map(row => JSON.parse(row.body));
}

/** The records that the books have of those asked for, by id. */
export async function readRecords<T extends Table>(
  db: Db,
  table: T,
  ids: Iterable<string>,
): Promise<Map<string, Records[T]>> {
  const rows = await db
    .selectFrom<Table>(table)
    .select('body')
    .where('id', 'in', anyOf(ids))
    .execute();
  return new Map(
    fromBodies<Records[T]>(rows).map(record => [record.id, record]),
  );
}

export async function findRecord<T extends Table>(
  db: Db,
  table: T,
  id: string,
): Promise<Records[T] | undefined> {
  const row = await db
    .selectFrom<Table>(table)
    .select('body')
    .where('id', '=', id)
    .executeTakeFirst();
  return row && JSON.parse(row.body);
}

/** As `findRecord`, for one that should be there. */
export async function readRecord<T extends Table>(
  db: Db,
  table: T,
  id: string,
): Promise<Records[T]> {
  const record = await findRecord(db, table, id);
  if (!record) throw noLongerThere();
  return record;
}
