import {addDays, dayAt} from '@domain/days';
import type {Member} from '@domain/members';
import type {AnyRecord, Shop} from '@domain/records';
import type {OpResult, PushAnswer} from '@domain/sync';
import type {Parts} from '../parts';
import {applyOp, type Pusher} from './applyOp';
import {Batch} from './Batch';
import {readOps, type ReadOps, type SentOp} from './readOps';

type Outcome = Pick<PushAnswer, 'results' | 'failed'>;

function applyInOrder(
  batch: Batch,
  pusher: Pusher,
  {valid, invalid}: ReadOps,
  brief: boolean,
): Outcome {
  function shown(recordId?: string): AnyRecord | null {
    const standing = recordId && batch.histories.standing(recordId);
    return standing ? batch.histories.show(pusher.member, standing) : null;
  }

  const results: OpResult[] = [];
  for (const op of valid) {
    const {id} = op.change.record;
    const isNew = !batch.tableOf(id);
    const reason = applyOp(batch, pusher, op);
    if (reason)
      return {
        results,
        failed: {
          id: op.sentId,
          ...reason,
          record: batch.tableOf(id) === op.change.table ? shown(id) : null,
        },
      };
    results.push({
      id: op.sentId,
      status: batch.writtenBy(op.heading.id)?.superseded
        ? 'superseded'
        : 'applied',
      record: brief && isNew ? undefined : (shown(id) ?? {id, gone: true}),
    });
  }
  if (!invalid) return {results};
  const {sentId, message, recordId} = invalid;
  return {
    results,
    failed: {id: sentId, code: 'invalid', message, record: shown(recordId)},
  };
}

/** Applies ops in order, as far as the first that is refused, in one transaction. */
export function push(
  {db, vault, now}: Parts,
  member: Member,
  sent: SentOp[],
  brief: boolean,
): Promise<Outcome> {
  const {shopId} = member;
  const ops = readOps(sent);
  return db.transaction().execute(async tx => {
    const batch = await Batch.open({db: tx, vault, shopId}, ops);
    const {timeZone} = batch.histories.standing(shopId)?.record as Shop;
    const pusher = {
      member,
      now: now().toISOString(),
      tomorrow: addDays(dayAt(now(), timeZone), 1),
    };
    const outcome = applyInOrder(batch, pusher, ops, brief);
    await batch.write();
    return outcome;
  });
}
