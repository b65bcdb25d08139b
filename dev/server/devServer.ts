import {randomBytes} from 'node:crypto';
import cors from '@fastify/cors';

import {buildApp} from '@backend/app';
import {migrate} from '@backend/migrations';
import type {Parts} from '@backend/parts';
import {createVault} from '@backend/vault';
import {requestCode, verifyCode} from '@/api/account';
import {createApi} from '@/api/client';
import {printerRoutes} from '../printer/routes';
import {memoryFiles} from './memoryFiles';
import {memoryStore} from './memoryStore';
import {pdfRoute} from './pdfRoute';

export interface Text {
  phone: string;
  text: string;
}

export interface DevServer {
  url: string;
  parts: Parts;
  /** The latest code that was sent to a number. */
  codeFor(phone: string): string;
  /** Signs a number in through the API, and gives its token. */
  signIn(phone: string): Promise<string>;
  close(): Promise<void>;
}

interface Options extends Partial<Parts> {
  host?: string;
  port?: number;
  onText?(text: Text): void;
}

/** The real routes, on memory unless handed other parts. Texts go to an inbox that the preview shows. */
export async function startDevServer({
  host = '127.0.0.1',
  port = 0,
  onText,
  ...given
}: Options = {}): Promise<DevServer> {
  const inbox: Text[] = [];
  const parts: Parts = {
    db: given.db ?? memoryStore(),
    databaseMark: async () => 'dev',
    files: memoryFiles(),
    vault: createVault(randomBytes(32)),
    now: () => new Date(),
    async sendSms(phone, text) {
      inbox.unshift({phone, text});
      onText?.({phone, text});
    },
    ...given,
  };
  await migrate(parts.db);

  const app = await buildApp(parts);
  // The preview is a page on another port. A phone needs no such leave.
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: '*',
    maxAge: 600,
  });
  // The stand-ins show sign-in codes and reach this computer's own ports, so they answer no other.
  app.addHook('onRequest', async ({routeOptions, socket}, reply) => {
    const isFromHere = socket.remoteAddress === socket.localAddress;
    if (routeOptions.url?.startsWith('/dev/') && !isFromHere)
      return reply.code(403).send();
  });
  app.get('/dev/texts', async () => inbox.slice(0, 3));
  pdfRoute(app);
  await printerRoutes(app);
  const url = await app.listen({host, port});

  function codeFor(phone: string): string {
    const code = inbox
      .find(text => text.phone === phone)
      ?.text.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`No code was sent to ${phone}`);
    return code;
  }

  return {
    url,
    parts,
    codeFor,
    async signIn(phone) {
      const api = createApi(url, null);
      await requestCode(api, phone);
      const code = codeFor(phone);
      // The preview should show only the codes that its user asked for.
      inbox.splice(
        inbox.findIndex(text => text.phone === phone),
        1,
      );
      return verifyCode(api, phone, code, null);
    },
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await parts.db.destroy();
    },
  };
}
