import type {FastifyInstance} from 'fastify';

import {paperSvg} from './paperSvg';
import {relayRoutes} from './relay';
import {startStandInPrinter} from './standInPrinter';

export interface PrinterState {
  address: string;
  /** How many jobs it has had. They are numbered from 1. */
  printed: number;
}

interface OneJob {
  Params: {number: string};
}

/** Starts the stand-in printer, and lets the preview reach it and see its paper. */
export async function printerRoutes(app: FastifyInstance): Promise<void> {
  const {address, jobs, close} = await startStandInPrinter();
  app.addHook('onClose', async () => close());
  relayRoutes(app);

  app.get('/dev/printer', async (): Promise<PrinterState> => ({
    address,
    printed: jobs.length,
  }));
  app.get<OneJob>(
    '/dev/printer/jobs/:number',
    async ({params}) => jobs[Number(params.number) - 1],
  );
  app.get<OneJob>('/dev/printer/papers/:number', async ({params}, reply) =>
    reply.type('image/svg+xml').send(paperSvg(jobs[Number(params.number) - 1])),
  );
}
