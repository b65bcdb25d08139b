import rateLimit from '@fastify/rate-limit';
import {
  fastify,
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';
import {sql} from 'kysely';

import {answerError, HttpError} from './errors';
import type {Parts} from './parts';
import {accountRoutes} from './routes/account';
import {authRoutes} from './routes/auth';
import {desktopRoutes} from './routes/desktop';
import {fileRoutes} from './routes/files';
import {memberRoutes} from './routes/members';
import {pageRoutes} from './routes/page';
import {reportRoutes} from './routes/reports';
import {syncRoutes} from './routes/sync';

/** The whole API, on whatever parts it is handed. */
export async function buildApp(
  parts: Parts,
  logger: FastifyServerOptions['logger'] = false,
): Promise<FastifyInstance> {
  // Only a proxy on this machine or a private network may say whose request it is.
  const app = fastify({logger, trustProxy: 'loopback, uniquelocal'});
  // A phone's HTTP cache is not encrypted, and outlives a sign-out.
  app.addHook('onRequest', async (_, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'No such route');
  });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: () =>
      new HttpError(
        429,
        'too_many_requests',
        'Too many requests. Try again in a minute',
      ),
  });

  app.get('/health', async () => {
    await sql`select 1`.execute(parts.db);
    return {ok: true};
  });
  authRoutes(app, parts);
  accountRoutes(app, parts);
  syncRoutes(app, parts);
  fileRoutes(app, parts);
  memberRoutes(app, parts);
  desktopRoutes(app, parts);
  reportRoutes(app, parts);
  pageRoutes(app);
  return app;
}
