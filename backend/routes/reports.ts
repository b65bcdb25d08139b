import type {FastifyInstance} from 'fastify';

import type {Parts} from '../parts';

export const reportRoutes: (
  app: FastifyInstance,
  parts: Parts,
) => void = () => {};
