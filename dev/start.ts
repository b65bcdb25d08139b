/** `npm run dev`: the in-memory server with the sample shop, and the app in a browser. */
import {formatPhone} from '@domain/phone';
import {runExpo} from './expo';
import {LOGINS} from './logins';
import {addSamplePhotos} from './sample/samplePhotos';
import {addSampleShop} from './sample/sampleShop';
import {startDevServer} from './server/devServer';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8090';
const SERVER_PORT = Number(process.env.SERVER_PORT ?? 3000);
/** 0.0.0.0 lets a phone on the same Wi-Fi reach the server. */
const HOST = process.env.HOST || undefined;

async function start(): Promise<void> {
  let seeded = false;
  const server = await startDevServer({
    host: HOST,
    port: SERVER_PORT,
    onText: ({phone, text}) =>
      seeded && console.log(`Text to ${formatPhone(phone)}: ${text}`),
  });
  const owner = await addSampleShop(server);
  seeded = true;

  console.log(
    `Preview: http://localhost:${PREVIEW_PORT}\n\nTest logins (the code arrives beside the preview, and here):`,
  );
  for (const {phone, who} of Object.values(LOGINS))
    console.log(`  ${formatPhone(phone)}  ${who}`);
  console.log(`\nServer and desktop page: ${server.url}\n`);

  const metro = runExpo(
    ['start', 'dev', '--web', '--port', PREVIEW_PORT],
    ['ignore', 'inherit', 'inherit'],
    {EXPO_PUBLIC_SERVER_URL: server.url},
  );
  process.once('SIGINT', () => metro.kill());
  process.once('SIGTERM', () => metro.kill());
  metro.once('exit', code => process.exit(code ?? 0));

  // Chromium draws them while Metro starts, and the preview works without them.
  await addSamplePhotos(owner).catch((error: Error) =>
    console.warn(`The sample shop has no photos. ${error.message}`),
  );
}

start();
