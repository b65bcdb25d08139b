/** Reads and writes a shop's rows of `changes`. */
import {sql, type SelectQueryBuilder} from 'kysely';

import type {Change, Table} from '@domain/records';
import type {Parts} from '../parts';
import {openRecord} from '../records';
import type {ServerTables} from '../tables';

export type Log = Pick<Parts, 'db' | 'vault'> & {shopId: string};

/** One version of a record. */
export type Logged = Change & {
  revision: number;
  superseded: boolean;
  current: boolean;
  overrules: string | null;
};

type Rows = SelectQueryBuilder<ServerTables, 'changes', object>;
type IdColumn = 'recordId' | 'opId' | 'entryId';

/** Well under the number of values that a statement can bind. */
const IDS_IN_QUERY = 10_000;

async function inChunks<T>(
  ids: string[],
  read: (chunk: string[]) => Promise<T[]>,
): Promise<T[]> {
  const distinct = [...new Set(ids)];
  const chunks: T[][] = [];
  for (let start = 0; start < distinct.length; start += IDS_IN_QUERY)
    chunks.push(await read(distinct.slice(start, start + IDS_IN_QUERY)));
  return chunks.flat();
}

function rowsOf({db, shopId}: Log): Rows {
  return db.selectFrom('changes').where('shopId', '=', shopId);
}

async function opened({vault, shopId}: Log, query: Rows): Promise<Logged[]> {
  const rows = await query
    .select([
      'revision',
      'tableName',
      'superseded',
      'replaced',
      'overrules',
      'body',
    ])
    .orderBy('revision')
    .execute();
  return rows.map(
    row =>
      ({
        table: row.tableName,
        record: openRecord(vault, shopId, row.body),
        revision: row.revision,
        superseded: row.superseded === 1,
        current: row.superseded === 0 && row.replaced === 0,
        overrules: row.overrules,
      }) as Logged,
  );
}

export function readSince(
  log: Log,
  since: number,
  limit: number,
): Promise<Logged[]> {
  // Revisions have no gaps.
  return opened(
    log,
    rowsOf(log)
      .where('revision', '>', since)
      .where('revision', '<=', since + limit),
  );
}

/** Every version with one of the ids in a column. Each record's come oldest first. */
export function readVersions(
  log: Log,
  column: IdColumn,
  ids: string[],
): Promise<Logged[]> {
  return inChunks(ids, chunk =>
    opened(log, rowsOf(log).where(column, 'in', chunk)),
  );
}

/**
 * Those of the ids that the shop has in a column, each with its table.
 * Each id is looked up by itself: given hundreds in one `in`, PostgreSQL may read all of the shop's rows instead.
 */
export async function findIds(
  {db, shopId}: Log,
  column: IdColumn,
  ids: string[],
): Promise<Map<string, Table>> {
  const found = await inChunks(ids, async chunk => {
    // The first row is null, and is there to give the others an id's type.
    const {rows} = await sql<{id: string; tableName: Table | null}>`
      with wanted (id) as (values ((select id from shops where false)), (${sql.join(chunk, sql`), (`)}))
      select id, (
        select "tableName" from changes where "shopId" = ${shopId} and ${sql.ref(column)} = wanted.id limit 1
      ) as "tableName" from wanted
    `.execute(db);
    return rows;
  });
  return new Map(
    found.flatMap(({id, tableName}) => (tableName ? [[id, tableName]] : [])),
  );
}

/** The first record to have named a photo. */
export async function readFirstUse(
  log: Log,
  storagePath: string,
): Promise<Logged | undefined> {
  const [first] = await opened(
    log,
    rowsOf(log).where('storagePath', '=', storagePath).limit(1),
  );
  return first;
}

/** Makes the shop's other writers wait for this transaction, and gives its revision. */
export async function lockShop({db, shopId}: Log): Promise<number> {
  const {revision} = await db
    .updateTable('shops')
    .set(row => ({revision: row.ref('revision')}))
    .where('id', '=', shopId)
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}
