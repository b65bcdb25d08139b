import type {FastifyInstance} from 'fastify';

import type {DesktopMe} from '@domain/desktopSessions';
import type {Me, Member} from '@domain/members';
import {idSchema, shopSchema} from '@domain/schemas';
import {billLetterOf} from '../billLetters';
import {listMembers} from '../members';
import type {Parts} from '../parts';
import {readShop} from '../records';
import {callerOf, isFromDesktop, readerOf, type Caller} from '../callers';
import {createShop} from '../shops';

/** `ownerId` is for a shop that a restore has lost, whose records already name their owner. */
const shopBody = shopSchema.extend({ownerId: idSchema.optional()});

async function describeMember(
  parts: Parts,
  member: Member,
): Promise<DesktopMe> {
  const members = await listMembers(parts.db, 'shopId', member.shopId);
  return {
    phone: member.phone,
    member,
    shop: await readShop(parts, member.shopId),
    billLetter: null,
    colleagues: members.map(({id, name, phone, role}) => ({
      id,
      name,
      phone,
      role,
    })),
  };
}

async function describeCaller(
  parts: Parts,
  {sessionId, phone, member}: Caller,
): Promise<Me> {
  if (!member)
    return {phone, member: null, shop: null, billLetter: null, colleagues: []};
  return {
    ...(await describeMember(parts, member)),
    billLetter: await billLetterOf(parts.db, sessionId, member),
  };
}

export function accountRoutes(app: FastifyInstance, parts: Parts): void {
  app.get('/me', async request =>
    isFromDesktop(request)
      ? describeMember(parts, await readerOf(parts, request))
      : describeCaller(parts, await callerOf(parts, request)),
  );

  app.post('/shops', async request => {
    const caller = await callerOf(parts, request);
    const shop = shopBody.parse(request.body);
    const isRetry = caller.member?.shopId === shop.id;
    if (!isRetry) await createShop(parts, caller.userId, shop);
    return describeCaller(parts, await callerOf(parts, request));
  });
}
