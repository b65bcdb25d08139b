import {differenceInMinutes} from 'date-fns';
import type {FastifyRequest} from 'fastify';

import type {Member} from '@domain/members';
import {can} from '@domain/permissions';
import {DESKTOP_TOKEN_PREFIX, findDesktop} from './desktopSessions';
import {HttpError} from './errors';
import {joinedMemberOfUser, listMembers} from './members';
import type {Parts} from './parts';
import {hashToken} from './vault';

/** The signed-in phone behind a request. */
export interface Caller {
  sessionId: string;
  userId: string;
  phone: string;
  member: Member | null;
}

export interface MemberCaller extends Caller {
  member: Member;
}

const notSignedIn = (): HttpError =>
  new HttpError(401, 'unauthorized', 'Sign in first');
const removed = (): HttpError =>
  new HttpError(401, 'removed', 'This member was removed from the shop');

export function tokenOf(request: FastifyRequest): string {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

export function isFromDesktop(request: FastifyRequest): boolean {
  return tokenOf(request).startsWith(DESKTOP_TOKEN_PREFIX);
}

async function desktopMemberOf(
  parts: Parts,
  request: FastifyRequest,
): Promise<Member> {
  const {status, memberId} = await findDesktop(parts, tokenOf(request));
  if (!memberId) throw notSignedIn();
  const [member] = await listMembers(parts.db, 'members.id', memberId);
  if (member.status === 'removed') throw removed();
  if (status !== 'linked') throw notSignedIn();
  return member;
}

export async function callerOf(
  parts: Parts,
  request: FastifyRequest,
): Promise<Caller> {
  if (isFromDesktop(request)) {
    // A session that is over gets its 401 first.
    await desktopMemberOf(parts, request);
    throw new HttpError(
      403,
      'forbidden',
      'A linked computer only reads the books',
    );
  }

  const {db, now} = parts;
  const session = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select([
      'sessions.id as sessionId',
      'userId',
      'phone',
      'status',
      'lastSeenAt',
    ])
    .where('tokenHash', '=', hashToken(tokenOf(request)))
    .executeTakeFirst();
  if (session?.status === 'removed') throw removed();
  if (session?.status !== 'signedIn') throw notSignedIn();

  const {sessionId, userId, phone, lastSeenAt} = session;
  // An open app calls every few seconds, and one write a minute is enough.
  if (differenceInMinutes(now(), lastSeenAt) >= 1)
    await db
      .updateTable('sessions')
      .set({lastSeenAt: now().toISOString()})
      .where('id', '=', sessionId)
      .execute();
  return {
    sessionId,
    userId,
    phone,
    member: await joinedMemberOfUser(db, userId),
  };
}

/** As `callerOf`, for a route that needs a shop. */
export async function memberCallerOf(
  parts: Parts,
  request: FastifyRequest,
): Promise<MemberCaller> {
  const {member, ...caller} = await callerOf(parts, request);
  if (!member) throw new HttpError(403, 'forbidden', 'This number has no shop');
  return {...caller, member};
}

/** The member behind a request from a phone. */
export async function memberOf(
  parts: Parts,
  request: FastifyRequest,
): Promise<Member> {
  const {member} = await memberCallerOf(parts, request);
  return member;
}

/** The member behind a request that only reads, from a phone or a linked computer. */
export function readerOf(
  parts: Parts,
  request: FastifyRequest,
): Promise<Member> {
  return isFromDesktop(request)
    ? desktopMemberOf(parts, request)
    : memberOf(parts, request);
}

export function mustManageStaff(member: Member): void {
  if (!can(member, 'manageStaff'))
    throw new HttpError(403, 'forbidden', 'Only the owner may do this');
}

/** As `memberCallerOf`, for a route that manages staff. */
export async function managerOf(
  parts: Parts,
  request: FastifyRequest,
): Promise<MemberCaller> {
  const caller = await memberCallerOf(parts, request);
  mustManageStaff(caller.member);
  return caller;
}
