import {randomUUID} from 'node:crypto';

import {LIMITS} from '@domain/limits';
import type {ListedMember, Member} from '@domain/members';
import {revokeDesktops} from './desktopSessions';
import {HttpError} from './errors';
import {listMembers, userIdOf} from './members';
import type {Parts} from './parts';
import type {Store} from './tables';

/** The owner and everyone who is invited or at work, oldest first. */
export async function listStaff(
  db: Store,
  shopId: string,
): Promise<ListedMember[]> {
  const members = await listMembers(db, 'shopId', shopId);
  const seen = await db
    .selectFrom('members')
    .innerJoin('sessions', 'sessions.userId', 'members.userId')
    .select(({fn}) => ['members.id', fn.max('lastSeenAt').as('at')])
    .where('shopId', '=', shopId)
    .where('members.status', '=', 'active')
    .groupBy('members.id')
    .execute();
  return members
    .filter(member => member.status !== 'removed')
    .map(member => ({
      ...member,
      lastSyncedAt: seen.find(({id}) => id === member.id)?.at ?? null,
    }));
}

export async function findStaff(
  db: Store,
  shopId: string,
  memberId: string,
): Promise<ListedMember> {
  const staff = await listStaff(db, shopId);
  const member = staff.find(({id}) => id === memberId);
  if (!member)
    throw new HttpError(404, 'not_found', 'The shop has no such member');
  return member;
}

/** Gives the new member's id. A number that was removed comes back as a new member. */
export async function invite(
  {db, now}: Parts,
  {
    shopId,
    phone,
    name,
    perms,
  }: Pick<Member, 'shopId' | 'phone' | 'name' | 'perms'>,
): Promise<string> {
  const staff = await listStaff(db, shopId);
  if (staff.length >= LIMITS.members)
    throw new HttpError(
      422,
      'invalid',
      `A shop has ${LIMITS.members} members at most`,
    );

  const member = await db
    .insertInto('members')
    .values({
      id: randomUUID(),
      shopId,
      userId: await userIdOf(db, phone, now()),
      name,
      role: 'staff',
      perms: JSON.stringify(perms),
      status: 'invited',
      createdAt: now().toISOString(),
    })
    .onConflict(row => row.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!member) throw alreadyInShop();
  return member.id;
}

export function alreadyInShop(): HttpError {
  return new HttpError(
    409,
    'already_in_shop',
    'This number already belongs to a shop',
  );
}

export async function changeMember(
  db: Store,
  memberId: string,
  {name, perms}: Partial<Pick<Member, 'name' | 'perms'>>,
): Promise<void> {
  await db
    .updateTable('members')
    .set({name, perms: perms && JSON.stringify(perms)})
    .where('id', '=', memberId)
    .execute();
}

/** Their phones and computers are cut off with it, for good: a new invitation needs a new sign-in. */
export function removeMember(db: Store, member: Member): Promise<void> {
  return db.transaction().execute(async tx => {
    const {userId} = await tx
      .updateTable('members')
      .set({status: 'removed'})
      .where('id', '=', member.id)
      .returning('userId')
      .executeTakeFirstOrThrow();
    await revokeDesktops(tx, 'memberId', member.id);
    // A number that never joined is a stranger, whom this shop may not sign out.
    if (member.status === 'active')
      await tx
        .updateTable('sessions')
        .set({status: 'removed'})
        .where('userId', '=', userId)
        .execute();
  });
}
