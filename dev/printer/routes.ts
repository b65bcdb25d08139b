import type {FastifyInstance} from 'fastify';

export const printerRoutes: (
  app: FastifyInstance,
) => Promise<void> = async () => {};
