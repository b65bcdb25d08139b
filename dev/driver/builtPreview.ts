/** The preview as static files, for journeys, screenshots and the benchmark. */
import {once} from 'node:events';
import path from 'node:path';
import serveStatic from '@fastify/static';
import {fastify} from 'fastify';

import {ROOT, runExpo} from '../expo';

export async function buildPreview(): Promise<void> {
  const [code] = await once(
    runExpo(['export', 'dev'], ['ignore', 'ignore', 'inherit']),
    'exit',
  );
  if (code !== 0) throw new Error('The preview did not build');
}

export async function servePreview(): Promise<{
  url: string;
  close(): Promise<void>;
}> {
  const app = fastify({forceCloseConnections: true}).register(serveStatic, {
    root: path.join(ROOT, 'dev/dist'),
  });
  return {
    url: await app.listen({host: '127.0.0.1', port: 0}),
    close: () => app.close(),
  };
}
