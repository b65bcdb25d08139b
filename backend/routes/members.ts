import type {FastifyInstance} from 'fastify';
import {z} from 'zod';

import {LIMITS} from '@domain/limits';
import {PERMISSIONS, withNeededPerms} from '@domain/members';
import {idSchema} from '@domain/schemas';
import {tidyLine} from '@domain/text';
import {managerOf, memberOf, mustManageStaff} from '../callers';
import {HttpError} from '../errors';
import type {Parts} from '../parts';
import {listPhones, signOutPhones} from '../phones';
import {realPhone} from '../realPhone';
import {
  changeMember,
  findStaff,
  invite,
  listStaff,
  removeMember,
} from '../staff';

const idParams = z.object({id: idSchema});
const inviteBody = z.object({
  phone: z.string().max(40),
  name: z
    .string()
    .max(LIMITS.name)
    .transform(name => tidyLine(name) || null)
    .nullish(),
  perms: z
    .record(z.enum(PERMISSIONS), z.boolean().default(false))
    .transform(withNeededPerms),
});
const changeBody = inviteBody
  .partial()
  .refine(
    ({name, perms}) => name !== undefined || perms,
    'name or perms is needed',
  );

export function memberRoutes(app: FastifyInstance, parts: Parts): void {
  const {db} = parts;

  app.get('/members', async request => {
    const {member: caller} = await managerOf(parts, request);
    return listStaff(db, caller.shopId);
  });

  app.post('/members', async request => {
    const {member: caller} = await managerOf(parts, request);
    const {phone, name = null, perms} = inviteBody.parse(request.body);
    const {shopId} = caller;
    const id = await invite(parts, {
      shopId,
      phone: realPhone(phone),
      name,
      perms,
    });
    return findStaff(db, shopId, id);
  });

  app.patch('/members/:id', async request => {
    const {member: caller} = await managerOf(parts, request);
    const {id} = idParams.parse(request.params);
    const {phone, ...changes} = changeBody.parse(request.body);
    const member = await findStaff(db, caller.shopId, id);
    if (phone !== undefined && realPhone(phone) !== member.phone)
      throw new HttpError(
        400,
        'invalid',
        'phone: cannot be changed. Invite the new number',
      );
    if (member.role === 'owner' && changes.perms)
      throw new HttpError(403, 'forbidden', 'The owner keeps every permission');
    await changeMember(db, id, changes);
    return findStaff(db, caller.shopId, id);
  });

  app.delete('/members/:id', async request => {
    const caller = await memberOf(parts, request);
    const {id} = idParams.parse(request.params);
    const isLeaving = id === caller.id;
    if (!isLeaving) mustManageStaff(caller);
    const member = await findStaff(db, caller.shopId, id);
    if (member.role === 'owner')
      throw new HttpError(403, 'forbidden', 'The owner cannot be removed');
    await removeMember(db, member);
    return {...member, status: 'removed'};
  });

  app.get('/phones', async request => {
    const caller = await managerOf(parts, request);
    return listPhones(db, caller);
  });

  app.delete('/phones/:id', async request => {
    const caller = await managerOf(parts, request);
    const {id} = idParams.parse(request.params);
    const phones = await listPhones(db, caller);
    if (!phones.some(phone => phone.id === id))
      throw new HttpError(
        404,
        'not_found',
        'No such phone is signed in to the shop',
      );
    await db.transaction().execute(tx => signOutPhones(tx, 'id', id));
    return {ok: true};
  });
}
