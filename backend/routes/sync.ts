import type {FastifyInstance} from 'fastify';
import {z} from 'zod';

import type {ErrorBody} from '@domain/errorCodes';
import {LIMITS} from '@domain/limits';
import type {PullAnswer, PushAnswer} from '@domain/sync';
import {HttpError} from '../errors';
import type {Parts} from '../parts';
import {memberOf, readerOf} from '../callers';
import {readHead} from '../sync/epoch';
import {readSince} from '../sync/log';
import {changesFor} from '../sync/pull';
import {push} from '../sync/push';

/** Leaves room for a page within PostgreSQL's integer. */
const LAST_REVISION = 2_000_000_000;

const receiptSchema = z.string().max(400).nullish();

const pushBody = z.object({
  ops: z
    .array(z.unknown())
    .max(LIMITS.opsInPush, `a push has ${LIMITS.opsInPush} ops at most`)
    .pipe(z.array(z.looseObject({id: z.string().max(100)}))),
  receipt: receiptSchema,
  brief: z.boolean().default(false),
});

const pullQuery = z.object({
  since: z.coerce.number().int().min(0).max(LAST_REVISION).default(0),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(LIMITS.changesInPull)
    .default(LIMITS.changesInPull),
  receipt: receiptSchema,
});

export function syncRoutes(app: FastifyInstance, parts: Parts): void {
  app.post(
    '/sync/push',
    {bodyLimit: LIMITS.bytesInPush},
    async (request, reply): Promise<PushAnswer & Partial<ErrorBody>> => {
      const member = await memberOf(parts, request);
      const {ops, receipt, brief} = pushBody.parse(request.body);
      // These ops may build on others that the restore lost, which must come first.
      if (
        receipt &&
        (await readHead(parts, member.shopId, receipt)).wasRestored
      )
        throw new HttpError(
          409,
          'restored',
          'The server was restored from a backup. Pull before pushing',
        );

      const {results, failed} = await push(parts, member, ops, brief);
      const {state} = await readHead(parts, member.shopId);
      const answer = {results, perms: member.perms, ...state};
      if (!failed) return answer;
      reply.status(failed.code === 'forbidden' ? 403 : 422);
      return {...answer, failed, code: failed.code, message: failed.message};
    },
  );

  app.get('/sync/pull', async (request): Promise<PullAnswer> => {
    const member = await readerOf(parts, request);
    const query = pullQuery.parse(request.query);
    const log = {db: parts.db, vault: parts.vault, shopId: member.shopId};
    const page = await readSince(log, query.since, query.limit);
    const changes = await changesFor(log, member, page);
    // Read last, so that the receipt and `more` cover whatever has replaced a version on this page.
    const {state, revision, phones} = await readHead(
      parts,
      member.shopId,
      query.receipt,
    );
    const since = page.at(-1)?.revision ?? Math.min(query.since, revision);

    return {
      changes,
      since,
      more: since < revision,
      perms: member.perms,
      latest: revision,
      phones,
      ...state,
    };
  });
}
