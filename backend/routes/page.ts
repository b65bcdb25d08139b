import type {FastifyInstance} from 'fastify';

import type {Parts} from '../parts';

export const pageRoutes: (
  app: FastifyInstance,
  parts: Parts,
) => void = () => {};
