import {sql, type Selectable} from 'kysely';

import {addDays, type Instant} from '@domain/days';
import type {FailedOp, Op, OpResult, PushAnswer} from '@domain/sync';
import {RequestFailure, type Api} from '@/api/client';
import {pushOps} from '@/api/sync';
import type {Books} from '../books';
import {anyOf} from '../sql';
import type {BookTables, Db} from '../tables';
import {OP_COLUMNS} from './outbox';
import {followServer, type Standing} from './standing';
import {hasNewSight, startAgainWithNewSight} from './startAgain';
import {changeSyncBookmark, readSyncBookmark} from './bookmark';

type Queued = Selectable<BookTables['outbox']>;

/** Keeps a push well under the server's limit, even in scripts that take three bytes a letter. */
const CHARACTERS_IN_PUSH = 600_000;
const DAYS_TO_KEEP_SENT = 30;

async function readBatch(db: Db, limit: number): Promise<Queued[]> {
  const rows = await db
    .selectFrom('outbox')
    .selectAll()
    .orderBy('seq')
    .limit(limit)
    .execute();
  let characters = 0;
  return rows.filter(row => {
    const hasRoom = characters < CHARACTERS_IN_PUSH;
    characters += row.payload.length;
    return hasRoom;
  });
}

function opOf({
  id,
  tableName,
  baseUpdatedAt,
  baseVersionId,
  resent,
  payload,
}: Queued): Op {
  return {
    id,
    table: tableName,
    op: 'put',
    baseUpdatedAt,
    baseVersionId,
    resent: resent === 1,
    payload: JSON.parse(payload),
  };
}

/** Nothing leaves the outbox on an answer that is not about these very ops. */
function answers(batch: Queued[], {results, failed}: PushAnswer): boolean {
  const named = failed ? [...results, failed] : results;
  return named.length > 0 && named.every(({id}, at) => id === batch[at]?.id);
}

async function markSent(tx: Db, ops: Queued[], now: Instant): Promise<void> {
  const seqs = anyOf(ops.map(op => op.seq));
  await tx
    .insertInto('sentOps')
    .columns([...OP_COLUMNS, 'sentAt'])
    .expression(
      tx
        .selectFrom('outbox')
        .select([...OP_COLUMNS, sql.val(now).as('sentAt')])
        .where('seq', 'in', seqs),
    )
    .execute();
  await tx.deleteFrom('outbox').where('seq', 'in', seqs).execute();
  await tx
    .deleteFrom('sentOps')
    .where('sentAt', '<', addDays(now, -DAYS_TO_KEEP_SENT))
    .execute();
}

/** The edited records that don't stand as this phone last wrote them. */
function corrections(batch: Queued[], results: OpResult[]): Standing[] {
  const lastWord = new Map(
    results.map(({record}, at) => [
      batch[at].recordId,
      {op: batch[at], record},
    ]),
  );
  return [...lastWord.values()].flatMap(({op, record}) =>
    record && JSON.stringify(record) !== op.payload
      ? [{table: op.tableName, record}]
      : [],
  );
}

async function markRefused(
  tx: Db,
  op: Queued,
  {code}: FailedOp,
): Promise<void> {
  await tx.deleteFrom('outbox').where('seq', '=', op.seq).execute();
  await tx
    .deleteFrom('versions')
    .where('recordId', '=', op.recordId)
    .where('versionId', '=', op.id)
    .execute();

  // A later change that was made from this one holds all of it, and takes its place.
  const successor = await tx
    .updateTable('outbox')
    .set({
      baseUpdatedAt: op.baseUpdatedAt,
      baseVersionId: op.baseVersionId,
      resent: op.resent,
    })
    .where('recordId', '=', op.recordId)
    .where('baseVersionId', '=', op.id)
    .returning('id')
    .executeTakeFirst();
  if (!successor)
    await tx
      .replaceInto('refusedOps')
      .values({...op, code})
      .execute();
}

/** Sends the oldest changes in the outbox. Gives "corrected" if the answer changed what the books show. */
export async function pushBatch(
  books: Books,
  api: Api,
  limit: number,
): Promise<'empty' | 'sent' | 'corrected'> {
  const batch = await readBatch(books.db, limit);
  if (batch.length === 0) return 'empty';
  const state = await readSyncBookmark(books.db);
  const answer = await pushOps(api, batch.map(opOf), state.receipt);
  if (!answers(batch, answer)) throw new RequestFailure('unreachable');

  const {results, failed, epoch, receipt, now, perms} = answer;
  const isNewSight = hasNewSight(books, state, perms);
  const standing = corrections(batch, results);
  await books.db.transaction().execute(async tx => {
    await markSent(tx, batch.slice(0, results.length), now);
    if (failed) {
      const op = batch[results.length];
      await markRefused(tx, op, failed);
      standing.push({
        table: op.tableName,
        record: failed.record ?? {id: op.recordId, gone: true},
      });
    }
    await followServer(tx, standing, books.timeZone);
    // The old permissions may be back by the next pull, which would then not replace what this answer hid.
    if (isNewSight) await startAgainWithNewSight(tx, books);
    await changeSyncBookmark(tx, {epoch, receipt, perms});
  });
  return standing.length > 0 || isNewSight ? 'corrected' : 'sent';
}
