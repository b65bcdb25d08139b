import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {scratchDatabase} from '@dev/scratchDatabase';
import {newNumber} from './numbers';
import {clientOf, shopDetails} from './server';
import {startSmtp} from './smtp';
import {proxyTo} from './tcpProxy';

export function settingsFor(databaseUrl, smtpPort) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    MAIL_FROM: 'codes@example.com',
    SMS_GATEWAY: '{phone}@sms.example.com',
    DATA_KEY: randomBytes(32).toString('base64'),
    FILES_DIR: path.join(
      tmpdir(),
      `jamabaki-files-${randomBytes(6).toString('hex')}`,
    ),
    PORT: '0',
  };
}

/** Runs what `npm run server` runs. If it stops before it serves, this rejects with what it printed. */
export async function startServerProcess(settings) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'backend/main.ts'],
    {env: settings},
  );
  const closed = once(child, 'close');
  let printed = '';
  child.stderr.on('data', chunk => (printed += chunk));
  child.stdout.on('data', chunk => (printed += chunk));

  await Promise.race([once(child.stdout, 'data'), closed]);
  const url = printed.match(/serving on (\S+)/)?.[1];
  if (!url) throw new Error(printed);
  return {
    url,
    printed: () => printed,
    async kill() {
      child.kill('SIGKILL');
      await closed;
    },
  };
}

/** As `serverOn`, for the server's own process, with a folder of files and PostgreSQL behind a proxy. */
export function serverAsProcess() {
  const copies = [];
  let smtp;
  const server = {
    /** Starts another copy on the same database and folder. */
    async startCopy() {
      copies.push(await startServerProcess(server.settings));
      return copies.at(-1);
    },
    async signedIn(phone = newNumber()) {
      const {post} = clientOf(server.url);
      await post('/auth/otp/request', {phone});
      const {body} = await post('/auth/otp/verify', {
        phone,
        code: smtp.lastCode(),
      });
      return {...clientOf(server.url, body.token), phone};
    },
    async newOwner() {
      const owner = await server.signedIn();
      return {...owner, me: (await owner.post('/shops', shopDetails())).body};
    },
  };

  beforeAll(async () => {
    smtp = await startSmtp();
    server.database = await scratchDatabase();
    server.proxy = await proxyTo(server.database.url);
    server.settings = settingsFor(server.proxy.url, smtp.port);
    Object.assign(server, await server.startCopy());
  });
  afterAll(async () => {
    for (const copy of copies) await copy.kill();
    server.proxy.close();
    await smtp.close();
    await server.database.drop();
    rmSync(server.settings.FILES_DIR, {recursive: true, force: true});
  });
  return server;
}
