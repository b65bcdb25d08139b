/** The two reasons for a phone to drop what it has pulled and pull from 0. Neither touches an unsent change. */
import {sql} from 'kysely';

import type {Perms} from '@domain/members';
import {TABLES} from '@domain/records';
import {haveSameSight} from '@domain/sight';
import type {Books} from '../books';
import type {BookTables, Db} from '../tables';
import {OP_COLUMNS, showOutbox} from './outbox';
import {forgetAttachments} from './photoJobs';
import {putAwayReopened} from './reopened';
import {changeSyncBookmark, type SyncBookmark} from './bookmark';

/** Every record but the shop's own, their history, and all that is derived from them. */
export const PULLED_TABLES = [
  'wallets',
  'parties',
  'items',
  'entries',
  'attachments',
  'versions',
  'partyTotals',
  'walletTotals',
  'walletDays',
  'stockMoves',
  'stockDays',
  'stockTotals',
] as const satisfies (keyof BookTables)[];

async function dropPulled(tx: Db, timeZone: string): Promise<void> {
  for (const table of PULLED_TABLES) await tx.deleteFrom(table).execute();
  await showOutbox(tx, timeZone);
  await changeSyncBookmark(tx, {since: 0, isWhole: false});
}

/** Whether an answer was chosen by other permissions than the books were pulled with. */
export function hasNewSight(
  {role}: Books,
  state: SyncBookmark,
  perms: Perms,
): boolean {
  return (
    state.perms !== null &&
    !haveSameSight({role, perms: state.perms}, {role, perms})
  );
}

export async function startAgainWithNewSight(
  tx: Db,
  {timeZone}: Books,
): Promise<void> {
  await putAwayReopened(tx, timeZone);
  await forgetAttachments(tx);
  await dropPulled(tx, timeZone);
}

async function requeueSent(tx: Db): Promise<void> {
  // The server lowered a future stamp when it first took the op. Lowered again now, it would beat every edit since.
  await sql`
    update sentOps set payload = json_set(payload, '$.updatedAt', sentAt) where payload ->> 'updatedAt' > sentAt
  `.execute(tx);
  await tx
    .insertInto('outbox')
    .columns(OP_COLUMNS)
    .expression(tx.selectFrom('sentOps').select(OP_COLUMNS))
    .execute();
  await tx.deleteFrom('sentOps').execute();
  // An edit that was never sent may also be of a record that the server has lost.
  await tx.updateTable('outbox').set({resent: 1}).execute();
}

/**
 * The phone that wrote a record may never come back, which would make this copy the last.
 * So each counts as lost until it is pulled again. A clerk's copies of others' records may lack figures, and are left out.
 */
async function presumeLost(tx: Db, {memberId, role}: Books): Promise<void> {
  for (const table of TABLES) {
    await sql`
      insert or ignore into refusedOps (id, tableName, recordId, payload, code)
      select body ->> 'versionId', ${table}, id, body, 'lost' from ${sql.table(table)}
      where (${role} = 'owner' or body ->> 'updatedBy' = ${memberId})
        and body ->> 'versionId' not in (select id from outbox)
    `.execute(tx);
  }
}

/** Strikes off each lost version that has been pulled again, or has one that beats it. Only a void beats a void. */
export async function strikeOffFound(tx: Db): Promise<void> {
  await sql`
    delete from refusedOps where code = 'lost' and exists (
      select 1 from versions where versions.recordId = refusedOps.recordId
        and (versionId = refusedOps.id or updatedAt >= payload ->> 'updatedAt')
        and (payload ->> 'status' is not 'void' or body ->> 'status' = 'void')
    )
  `.execute(tx);
}

export async function startAgainAfterServerRestore(
  tx: Db,
  books: Books,
): Promise<void> {
  await putAwayReopened(tx, books.timeZone);
  await requeueSent(tx);
  await presumeLost(tx, books);
  await dropPulled(tx, books.timeZone);
}
