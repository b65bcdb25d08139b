import {randomUUID} from 'node:crypto';

import type {SignedInPhone} from '@domain/members';
import {revokeDesktops} from './desktopSessions';
import type {MemberCaller} from './callers';
import {joinedMemberOfUser, userIdOf} from './members';
import type {Parts} from './parts';
import type {Store} from './tables';
import {hashToken, newToken} from './vault';

/** Signs a number in, and gives the token. Only its hash is stored. */
export async function startSession(
  {db, now}: Parts,
  phone: string,
  device: string | null,
): Promise<string> {
  const token = newToken();
  const userId = await userIdOf(db, phone, now());
  await joinedMemberOfUser(db, userId);
  await db
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      tokenHash: hashToken(token),
      userId,
      device,
      createdAt: now().toISOString(),
      lastSeenAt: now().toISOString(),
    })
    .execute();
  return token;
}

/** The signed-in phones of the caller's shop, the most recently seen first. */
export async function listPhones(
  db: Store,
  {member, sessionId}: MemberCaller,
): Promise<SignedInPhone[]> {
  const phones = await db
    .selectFrom('sessions')
    .innerJoin('members', 'members.userId', 'sessions.userId')
    .select([
      'sessions.id',
      'members.id as memberId',
      'device',
      'billLetter',
      'sessions.createdAt as signedInAt',
      'lastSeenAt',
    ])
    .where('shopId', '=', member.shopId)
    .where('members.status', '=', 'active')
    .where('sessions.status', '=', 'signedIn')
    .orderBy('lastSeenAt', 'desc')
    .execute();
  return phones.map(phone => ({...phone, current: phone.id === sessionId}));
}

/** The computers that a phone linked go with it: whoever took the phone may have linked their own. */
export async function signOutPhones(
  tx: Store,
  by: 'id' | 'userId',
  value: string,
): Promise<void> {
  const phones = await tx
    .updateTable('sessions')
    .set({status: 'signedOut'})
    .where(by, '=', value)
    .where('status', '=', 'signedIn')
    .returning('id')
    .execute();
  for (const {id} of phones) await revokeDesktops(tx, 'linkedBy', id);
}
