/** What a member's phone may be sent. */
import {isBill} from './entries';
import type {Member} from './members';
import {can, type Actor} from './permissions';
import type {AnyRecord, Change, Entry} from './records';

export type Viewer = Actor & Pick<Member, 'id'>;

export function seesEverything(member: Actor): boolean {
  return can(member, 'viewReports');
}

/** Whether two sets of permissions are sent the same records. */
export function haveSameSight(one: Actor, other: Actor): boolean {
  return (
    [
      'viewReports',
      'seePartyBalances',
      'seeStock',
      'seeWalletBalances',
    ] as const
  ).every(action => can(one, action) === can(other, action));
}

export function canSeeEntry(
  member: Viewer,
  {kind, partyId, createdBy}: Entry,
): boolean {
  return (
    seesEverything(member) ||
    createdBy === member.id ||
    (partyId !== null && can(member, 'seePartyBalances')) ||
    ((isBill(kind) || kind === 'stock_count') && can(member, 'seeStock'))
  );
}

/** A record with 0 for each opening figure that the member may not see. */
function withoutHiddenFigures(
  member: Actor,
  {table, record}: Change,
): AnyRecord {
  if (table === 'parties' && !can(member, 'seePartyBalances'))
    return {...record, openingBalance: 0, openingDate: null};
  if (table === 'items' && !can(member, 'seeStock'))
    return {...record, openingQty: 0, openingCost: 0};
  if (table === 'wallets' && !can(member, 'seeWalletBalances'))
    return {...record, openingBalance: 0};
  return record;
}

/**
 * Any version of a record as a member may be sent it, or null if they may not.
 * An entry's history and photos are in sight only while the entry, as it stands, is.
 */
export function asSeenBy(
  member: Viewer,
  change: Change,
  standingEntry: (id: string) => Entry,
): AnyRecord | null {
  const {table, record} = change;
  if (seesEverything(member)) return record;
  if (table === 'attachments')
    return canSeeEntry(member, standingEntry(record.entryId)) ? record : null;
  if (table === 'entries')
    return canSeeEntry(member, record) &&
      canSeeEntry(member, standingEntry(record.id))
      ? record
      : null;
  return withoutHiddenFigures(member, change);
}
