import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';

import {weigh} from '@domain/conflicts';
import type {Day, Instant} from '@domain/days';
import type {Member} from '@domain/members';
import {can} from '@domain/permissions';
import type {Change} from '@domain/records';
import {ownersFields} from '@domain/writing';
import type {Batch} from './Batch';
import type {Logged} from './log';
import type {ValidOp} from './readOps';
import {reasonToRefuse, type Reason} from './refusals';

/** Who is pushing, and the server's time. */
export interface Pusher {
  member: Member;
  now: Instant;
  tomorrow: Day;
}

/** An owner's edit that lost to a clerk's still sets the fields that the clerk could not have changed. */
function carryOwnersFields(batch: Batch, lost: Change, winner: Logged): void {
  const {id, updatedBy, updatedAt} = lost.record;
  const ownerEditedLater = batch.histories
    .of(id)
    .some(
      ({record}) =>
        record.updatedBy === updatedBy && record.updatedAt > updatedAt,
    );
  if (
    ownerEditedLater ||
    isDeepStrictEqual(ownersFields(lost), ownersFields(winner))
  )
    return;
  const record = {
    ...winner.record,
    ...ownersFields(lost),
    versionId: randomUUID(),
  };
  batch.add({table: winner.table, record} as Change, true, null);
}

function addVersion(
  batch: Batch,
  {member, now}: Pusher,
  {heading, change}: ValidOp,
): void {
  const current = batch.histories.standing(change.record.id);
  const {stands, updatedAt, overrules} = weigh(
    heading,
    change.record,
    current?.record,
    now,
  );
  const setsOwnersFields = can(member, 'changeOpeningFigures');
  const kept = current && !setsOwnersFields ? ownersFields(current) : null;
  const record = Object.assign(change.record, kept, {
    updatedAt,
    createdBy: current?.record.createdBy ?? member.id,
    updatedBy: member.id,
    versionId: heading.id,
  });
  const version = {table: change.table, record} as Change;
  batch.add(version, stands, overrules);
  if (current && !stands && setsOwnersFields)
    carryOwnersFields(batch, version, current);
}

/** Adds an op's version to the batch, unless it is there already. Gives the reason if it is refused. */
export function applyOp(
  batch: Batch,
  pusher: Pusher,
  op: ValidOp,
): Reason | null {
  const {heading, change} = op;

  // A retry comes before every other check: what was taken stays taken, though a permission has gone since.
  const written = batch.writtenBy(heading.id);
  if (written)
    return written.record.id === change.record.id &&
      written.table === change.table
      ? null
      : {code: 'invalid', message: 'id: an op for another record has this id'};

  // Taking it as a new record would make its editor its author.
  if (
    heading.resent &&
    heading.baseUpdatedAt &&
    !batch.tableOf(change.record.id)
  )
    return {
      code: 'missing_record',
      message: 'id: the record that this op edits has not been sent again yet',
    };

  const reason = reasonToRefuse(batch, pusher.member, change, pusher.tomorrow);
  if (!reason) addVersion(batch, pusher, op);
  return reason;
}
