import type {FastifyInstance} from 'fastify';

import type {Parts} from '../parts';

export const memberRoutes: (
  app: FastifyInstance,
  parts: Parts,
) => void = () => {};
