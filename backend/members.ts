import {randomUUID} from 'node:crypto';

import type {Member} from '@domain/members';
import type {Store} from './tables';

/** The id of a number's user, who is made on first sight. */
export async function userIdOf(
  db: Store,
  phone: string,
  now: Date,
): Promise<string> {
  const user = await db
    .insertInto('users')
    .values({id: randomUUID(), phone, createdAt: now.toISOString()})
    .onConflict(row => row.column('phone').doUpdateSet({phone}))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

/** Oldest first, with those who were removed. */
export async function listMembers(
  db: Store,
  by: 'shopId' | 'userId' | 'members.id',
  id: string,
): Promise<Member[]> {
  const rows = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'userId')
    .select([
      'members.id',
      'shopId',
      'phone',
      'name',
      'role',
      'perms',
      'status',
    ])
    .where(by, '=', id)
    .orderBy('members.createdAt')
    .execute();
  return rows.map(row => ({...row, perms: JSON.parse(row.perms)}));
}

/** A number works in one shop at a time. */
export async function memberOfUser(
  db: Store,
  userId: string,
): Promise<Member | null> {
  const members = await listMembers(db, 'userId', userId);
  return members.find(member => member.status !== 'removed') ?? null;
}

/** As `memberOfUser`, for a number that is signed in: if it was only invited, it joins. */
export async function joinedMemberOfUser(
  db: Store,
  userId: string,
): Promise<Member | null> {
  const member = await memberOfUser(db, userId);
  if (member?.status !== 'invited') return member;
  await db
    .updateTable('members')
    .set({status: 'active'})
    .where('id', '=', member.id)
    .where('status', '=', 'invited')
    .execute();
  return memberOfUser(db, userId);
}
