import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {ZodError} from 'zod';

import type {ErrorCode} from '@domain/errorCodes';
import {isDatabaseOutage} from './postgres';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Names the first bad field and what is wrong with it. */
export function describeInvalid({issues: [{path, message}]}: ZodError): string {
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

function asHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError)
    return new HttpError(400, 'invalid', describeInvalid(error));
  if (error.statusCode && error.statusCode < 500) {
    return new HttpError(
      error.statusCode,
      error.statusCode === 413 ? 'too_large' : 'invalid',
      error.message,
    );
  }
  if (isDatabaseOutage(error))
    return new HttpError(503, 'unavailable', 'The database cannot be reached', {
      cause: error,
    });
  return new HttpError(
    500,
    'server_error',
    'Something went wrong on the server',
    {cause: error},
  );
}

export function answerError(
  thrown: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {status, code, message, cause} = asHttpError(thrown);
  if (status >= 500) {
    // An error's own message can quote the values behind it, so only its kind and place are logged.
    const fault = (cause ?? thrown) as FastifyError;
    request.log.error(
      {
        name: fault.name,
        code: fault.code,
        at: fault.stack?.match(/(?<=^ +at ).+/gm),
      },
      message,
    );
  }
  reply.status(status).send({code, message});
}
