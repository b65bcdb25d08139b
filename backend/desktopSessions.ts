import {randomUUID} from 'node:crypto';
import {addHours, addSeconds} from 'date-fns';

import type {Instant} from '@domain/days';
import {
  DESKTOP_IDLE_HOURS,
  LINK_CODE_SECONDS,
  NONCE_PREFIX,
  type DesktopStatus,
  type LinkedDesktop,
  type NewDesktopSession,
} from '@domain/desktopSessions';
import {browserOf} from './browsers';
import {HttpError} from './errors';
import type {Parts} from './parts';
import type {Store} from './tables';
import {hashToken, newToken} from './vault';

/** A phone's token has no dot, so a token says which kind of session to look for. */
export const DESKTOP_TOKEN_PREFIX = 'desktop.';

function usedAt(moment: Date): {lastUsedAt: Instant; expiresAt: Instant} {
  return {
    lastUsedAt: moment.toISOString(),
    expiresAt: addHours(moment, DESKTOP_IDLE_HOURS).toISOString(),
  };
}

/** Anyone may start one, so each start also sweeps away those that have expired. */
export async function startDesktopSession(
  {db, now}: Parts,
  userAgent: string,
): Promise<NewDesktopSession> {
  const createdAt = now().toISOString();
  await db
    .deleteFrom('desktopSessions')
    .where('expiresAt', '<=', createdAt)
    .execute();

  const id = randomUUID();
  const nonce = NONCE_PREFIX + newToken();
  const token = DESKTOP_TOKEN_PREFIX + newToken();
  await db
    .insertInto('desktopSessions')
    .values({
      id,
      nonceHash: hashToken(nonce),
      tokenHash: hashToken(token),
      status: 'pending',
      ...browserOf(userAgent),
      createdAt,
      lastUsedAt: createdAt,
      expiresAt: addSeconds(createdAt, LINK_CODE_SECONDS).toISOString(),
    })
    .execute();
  return {id, nonce, token};
}

/** Gives the session's id. One statement checks and uses the nonce, so of two phones only one links. */
export async function linkDesktop(
  {db, now}: Parts,
  nonce: string,
  link: {memberId: string; linkedBy: string},
): Promise<string> {
  const session = await db
    .updateTable('desktopSessions')
    .set({status: 'linked', ...link, ...usedAt(now())})
    .where('nonceHash', '=', hashToken(nonce))
    .where('status', '=', 'pending')
    .where('expiresAt', '>', now().toISOString())
    .returning('id')
    .executeTakeFirst();
  if (!session) throw new HttpError(410, 'link_expired', 'Code expired');
  return session.id;
}

/** A token that is not known counts as expired, since expired sessions are swept away. */
export async function findDesktop(
  {db, now}: Parts,
  token: string,
): Promise<{status: DesktopStatus; memberId: string | null}> {
  const session = await db
    .selectFrom('desktopSessions')
    .select(['status', 'memberId'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now().toISOString())
    .executeTakeFirst();
  return session ?? {status: 'expired', memberId: null};
}

/** Starts the idle hours again. Reading the books does not, or an open page would never expire. */
export async function noteDesktopUse(
  {db, now}: Parts,
  token: string,
): Promise<void> {
  await db
    .updateTable('desktopSessions')
    .set(usedAt(now()))
    .where('tokenHash', '=', hashToken(token))
    .where('status', '=', 'linked')
    .where('expiresAt', '>', now().toISOString())
    .execute();
}

/** The most recently used first. */
export function listLinkedDesktops(
  {db, now}: Parts,
  shopId: string,
): Promise<LinkedDesktop[]> {
  return db
    .selectFrom('desktopSessions as session')
    .innerJoin('members', 'members.id', 'session.memberId')
    .select([
      'session.id',
      'shopId',
      'members.id as memberId',
      'session.status',
      'browser',
      'system',
      'session.createdAt',
      'lastUsedAt',
      'expiresAt',
    ])
    .where('shopId', '=', shopId)
    .where('session.status', '=', 'linked')
    .where('expiresAt', '>', now().toISOString())
    .orderBy('lastUsedAt', 'desc')
    .execute();
}

export async function revokeDesktops(
  db: Store,
  by: 'id' | 'tokenHash' | 'memberId' | 'linkedBy',
  value: string,
): Promise<void> {
  await db
    .updateTable('desktopSessions')
    .set({status: 'revoked'})
    .where(by, '=', value)
    .execute();
}
