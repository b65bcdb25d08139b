import type {FastifyInstance} from 'fastify';
import {z} from 'zod';

import {readPhone} from '@domain/phone';
import {HttpError} from '../errors';
import type {Parts} from '../parts';
import {startSession} from '../sessions';
import {issueCode, redeemCode} from '../signInCodes';

/** Loose, since a carrier puts thousands of phones behind one address. */
const PER_ADDRESS = {config: {rateLimit: {max: 600, timeWindow: '1 minute'}}};

const requestBody = z.object({phone: z.string().max(40)});
const verifyBody = requestBody.extend({code: z.string().max(40)});

function realPhone(text: string): string {
  const phone = readPhone(text);
  if (!phone)
    throw new HttpError(
      400,
      'bad_phone',
      'phone: not a real number with its country code',
    );
  return phone;
}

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
    return {token: await startSession(parts, phone)};
  });
}
