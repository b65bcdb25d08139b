import {chromium, type Browser} from '@playwright/test';
import type {FastifyInstance} from 'fastify';

import {chromiumOptions} from '../chromium';
import {printPdf} from '../printPdf';

/** Makes the preview's PDFs, since a page can't print itself to a file. */
export function pdfRoute(app: FastifyInstance): void {
  let browser: Promise<Browser> | undefined;
  app.post<{Body: {html: string}}>(
    '/dev/pdf',
    {bodyLimit: 50_000_000},
    async (request, reply) => {
      browser ??= chromium.launch(chromiumOptions());
      return reply
        .type('application/pdf')
        .send(await printPdf(await browser, request.body.html));
    },
  );
  app.addHook('onClose', async () => (await browser)?.close());
}
