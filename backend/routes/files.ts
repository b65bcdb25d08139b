import type {FastifyInstance} from 'fastify';

import type {Parts} from '../parts';

export const fileRoutes: (
  app: FastifyInstance,
  parts: Parts,
) => void = () => {};
