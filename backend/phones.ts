import type {SignedInPhone} from '@domain/members';
import {revokeDesktops} from './desktopSessions';
import type {MemberCaller} from './sessions';
import type {Store} from './tables';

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
