import type {FastifyInstance} from 'fastify';
import {z} from 'zod';

import {LIMITS} from '@domain/limits';
import {tidyLine} from '@domain/text';
import {HttpError} from '../errors';
import type {Parts} from '../parts';
import {signOutPhones, startSession} from '../phones';
import {realPhone} from '../realPhone';
import {callerOf} from '../callers';
import {issueCode, redeemCode} from '../signInCodes';

/** Loose, since a carrier puts thousands of phones behind one address. */
const PER_ADDRESS = {config: {rateLimit: {max: 600, timeWindow: '1 minute'}}};

const requestBody = z.object({phone: z.string().max(40)});
const verifyBody = requestBody.extend({
  code: z.string().max(40),
  // A long model name is cut, since refusing it would lock the phone out.
  device: z
    .string()
    .transform(name => tidyLine(name).slice(0, LIMITS.name))
    .nullish(),
});

export function authRoutes(app: FastifyInstance, parts: Parts): void {
  app.post('/auth/otp/request', PER_ADDRESS, async request => {
    const phone = realPhone(requestBody.parse(request.body).phone);
    const code = await issueCode(parts, phone);
    await parts
      .sendSms(
        phone,
        `${code} is your Jamabaki code. Do not share it with anyone.`,
      )
      .catch(cause => {
        throw new HttpError(503, 'unavailable', 'The code could not be sent', {
          cause,
        });
      });
    return {sent: true};
  });

  app.post('/auth/otp/verify', PER_ADDRESS, async request => {
    const body = verifyBody.parse(request.body);
    const phone = realPhone(body.phone);
    await redeemCode(parts, phone, body.code);
    return {token: await startSession(parts, phone, body.device || null)};
  });

  app.delete('/auth/session', async request => {
    const {sessionId} = await callerOf(parts, request);
    await parts.db
      .transaction()
      .execute(tx => signOutPhones(tx, 'id', sessionId));
    return {ok: true};
  });
}
