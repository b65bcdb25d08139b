import type {FastifyInstance} from 'fastify';

import type {Parts} from '../parts';

export const desktopRoutes: (
  app: FastifyInstance,
  parts: Parts,
) => void = () => {};
