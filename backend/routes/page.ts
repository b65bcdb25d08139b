import path from 'node:path';
import type {OutputFile} from 'esbuild';
import type {FastifyInstance, FastifyReply} from 'fastify';

import {HttpError} from '../errors';

const TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.svg': 'image/svg+xml',
};

const NOTHING = "default-src 'none'; base-uri 'none'; form-action 'none'";
const PAGE_POLICY = `${NOTHING}; script-src 'self'; style-src 'self'; img-src 'self' data:; connect-src 'self'; frame-src 'self'; frame-ancestors 'none'`;
/** A document is styled inline, so it is shown in a frame of its own, where no script runs. */
const PAPER_POLICY = `${NOTHING}; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'self'`;

async function bundle(): Promise<OutputFile[]> {
  const {build, stop} = await import('esbuild');
  const {outputFiles} = await build({
    absWorkingDir: path.join(__dirname, '../../desktop'),
    entryPoints: [
      'main.tsx',
      'styles.css',
      'index.html',
      'paper.html',
      'mark.svg',
    ],
    loader: {'.html': 'copy', '.svg': 'copy'},
    target: 'es2022',
    charset: 'utf8',
    bundle: true,
    minify: true,
    outdir: 'page',
    write: false,
  }).finally(stop);
  return outputFiles;
}

let bundled: Promise<OutputFile[]> | undefined;

/** The page is bundled when it is first asked for, so the server needs no build step. */
async function send(reply: FastifyReply, name: string): Promise<FastifyReply> {
  bundled ??= bundle().catch(error => {
    bundled = undefined;
    throw error;
  });
  const file = (await bundled).find(each => path.basename(each.path) === name);
  if (!file) throw new HttpError(404, 'not_found', 'No such file');

  const etag = `"${file.hash}"`;
  reply.headers({
    etag,
    'cache-control': 'no-cache',
    'content-security-policy':
      name === 'paper.html' ? PAPER_POLICY : PAGE_POLICY,
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  });
  if (reply.request.headers['if-none-match'] === etag)
    return reply.status(304).send();
  return reply.type(TYPES[path.extname(name)]).send(Buffer.from(file.contents));
}

export function pageRoutes(app: FastifyInstance): void {
  app.get('/', (_, reply) => send(reply, 'index.html'));
  app.get<{Params: {name: string}}>('/page/:name', (request, reply) =>
    send(reply, request.params.name),
  );
}
