import {randomUUID} from 'node:crypto';
import type {FastifyRequest} from 'fastify';

import type {Member} from '@domain/members';
import {HttpError} from './errors';
import {memberOfUser, userIdOf} from './members';
import type {Parts} from './parts';
import {hashToken, newToken} from './vault';

/** The signed-in phone behind a request. */
export interface Caller {
  sessionId: string;
  userId: string;
  phone: string;
  member: Member | null;
}

/** Signs a number in, and gives the token. Only its hash is stored. */
export async function startSession(
  {db, now}: Parts,
  phone: string,
): Promise<string> {
  const token = newToken();
  const userId = await userIdOf(db, phone, now());
  await db
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      tokenHash: hashToken(token),
      userId,
      createdAt: now().toISOString(),
    })
    .execute();
  return token;
}

export async function callerOf(
  {db}: Parts,
  request: FastifyRequest,
): Promise<Caller> {
  const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const session = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select(['sessions.id as sessionId', 'userId', 'phone'])
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (!session) throw new HttpError(401, 'unauthorized', 'Sign in first');
  return {...session, member: await memberOfUser(db, session.userId)};
}

/** The member behind a request from a phone. */
export async function memberOf(
  parts: Parts,
  request: FastifyRequest,
): Promise<Member> {
  const {member} = await callerOf(parts, request);
  if (!member) throw new HttpError(403, 'forbidden', 'This number has no shop');
  return member;
}

/** The member behind a request that only reads. */
export function readerOf(
  parts: Parts,
  request: FastifyRequest,
): Promise<Member> {
  return memberOf(parts, request);
}
