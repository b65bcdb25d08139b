import type {FastifyInstance, FastifyRequest} from 'fastify';
import {z} from 'zod';

import type {DesktopState, LinkedDesktop} from '@domain/desktopSessions';
import {can} from '@domain/permissions';
import {idSchema} from '@domain/schemas';
import {
  findDesktop,
  linkDesktop,
  listLinkedDesktops,
  noteDesktopUse,
  revokeDesktops,
  startDesktopSession,
} from '../desktopSessions';
import {HttpError} from '../errors';
import type {Parts} from '../parts';
import {memberCallerOf, memberOf, mustManageStaff, tokenOf} from '../callers';
import {findStaff} from '../staff';
import {hashToken} from '../vault';

/** A waiting page asks for a code every two minutes, and many pages may share an address. */
const PER_ADDRESS = {config: {rateLimit: {max: 120, timeWindow: '1 minute'}}};

const linkBody = z.object({
  nonce: z.string().max(200),
  memberId: idSchema.nullish(),
});

/** What a computer asks, about its own session. */
function computerRoutes(app: FastifyInstance, parts: Parts): void {
  async function stateOf(request: FastifyRequest): Promise<DesktopState> {
    const {status} = await findDesktop(parts, tokenOf(request));
    return {status};
  }

  app.post('/desktop/sessions', PER_ADDRESS, request =>
    startDesktopSession(parts, request.headers['user-agent'] ?? ''),
  );

  app.get('/desktop/session', stateOf);

  app.post('/desktop/session/activity', async request => {
    await noteDesktopUse(parts, tokenOf(request));
    return stateOf(request);
  });

  app.delete('/desktop/session', async request => {
    await revokeDesktops(parts.db, 'tokenHash', hashToken(tokenOf(request)));
    return stateOf(request);
  });
}

/** What a phone asks, about the shop's computers. */
function phoneRoutes(app: FastifyInstance, parts: Parts): void {
  async function sessionsInSight(
    request: FastifyRequest,
  ): Promise<LinkedDesktop[]> {
    const member = await memberOf(parts, request);
    const sessions = await listLinkedDesktops(parts, member.shopId);
    return sessions.filter(
      ({memberId}) => memberId === member.id || can(member, 'manageStaff'),
    );
  }

  app.post('/desktop/link', async request => {
    const {member, sessionId} = await memberCallerOf(parts, request);
    const body = linkBody.parse(request.body);
    const memberId = body.memberId ?? member.id;
    if (memberId !== member.id) {
      mustManageStaff(member);
      await findStaff(parts.db, member.shopId, memberId);
    }
    const id = await linkDesktop(parts, body.nonce, {
      memberId,
      linkedBy: sessionId,
    });
    return {id, memberId, status: 'linked'};
  });

  app.get('/desktop/sessions', sessionsInSight);

  app.delete('/desktop/sessions/:id', async request => {
    const sessions = await sessionsInSight(request);
    const {id} = z.object({id: idSchema}).parse(request.params);
    if (!sessions.some(session => session.id === id))
      throw new HttpError(404, 'not_found', 'No such computer is linked');
    await revokeDesktops(parts.db, 'id', id);
    return {ok: true};
  });
}

export function desktopRoutes(app: FastifyInstance, parts: Parts): void {
  computerRoutes(app, parts);
  phoneRoutes(app, parts);
}
