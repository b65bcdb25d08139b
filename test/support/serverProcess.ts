import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {tmpdir} from 'node:os';
import path from 'node:path';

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
