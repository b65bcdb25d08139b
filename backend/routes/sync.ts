import type {FastifyInstance} from 'fastify';

import type {Parts} from '../parts';

export const syncRoutes: (
  app: FastifyInstance,
  parts: Parts,
) => void = () => {};
