import type {Day} from '@domain/days';
import type {Member} from '@domain/members';
import type {UnsavedChange} from '@domain/records';
import {referencesOf, type FailedOp} from '@domain/sync';
import {canWrite} from '@domain/writing';
import type {Batch} from './Batch';

export type Reason = Pick<FailedOp, 'code' | 'message'>;

/** What is wrong with the place that a record claims in the shop. */
function misplacement(
  batch: Batch,
  shopId: string,
  {table, record}: UnsavedChange,
): string | null {
  const current = batch.histories.standing(record.id);
  if (current && current.table !== table)
    return 'id: a record in another table has this id';
  if (table === 'shops' && record.id !== shopId)
    return "id: not this shop's id";
  if (
    table === 'attachments' &&
    current?.table === 'attachments' &&
    current.record.entryId !== record.entryId
  )
    return 'entryId: a photo stays with its entry';
  return null;
}

/** Why a well-formed change can't be taken, or null if it can. */
export function reasonToRefuse(
  batch: Batch,
  member: Member,
  change: UnsavedChange,
  tomorrow: Day,
): Reason | null {
  const misplaced = misplacement(batch, member.shopId, change);
  if (misplaced) return {code: 'invalid', message: misplaced};

  const missing = referencesOf(change).find(
    ({table, id}) => batch.tableOf(id) !== table,
  );
  if (missing)
    return {
      code: 'missing_record',
      message: `${missing.field}: not among this shop's ${missing.table}`,
    };

  if (!canWrite(member, change, id => batch.histories.standing(id)?.record))
    return {
      code: 'forbidden',
      message: `This member may not make this change to ${change.table}`,
    };

  if (change.table !== 'entries') return null;
  const current = batch.histories.standing(change.record.id);
  if (
    current?.table === 'entries' &&
    current.record.kind !== change.record.kind
  )
    return {code: 'invalid', message: 'kind: an entry keeps its kind'};
  if (change.record.date > tomorrow)
    return {
      code: 'future_date',
      message: `date: after tomorrow, which is ${tomorrow}`,
    };
  return null;
}
