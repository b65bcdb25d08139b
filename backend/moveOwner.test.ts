import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {scratchDatabase} from '@dev/scratchDatabase';
import {startDevServer} from '@dev/server/devServer';
import {clientOf, shopDetails} from '@test/support/server';
import {settingsFor} from '@test/support/serverProcess';
import {connectPostgres} from './postgres';

jest.setTimeout(60_000);

let database;
let server;
beforeAll(async () => {
  database = await scratchDatabase();
  server = await startDevServer({db: connectPostgres(database.url)});
});
afterAll(async () => {
  await server.close();
  await database.drop();
});

const signedIn = async phone =>
  clientOf(server.url, await server.signIn(phone));
const moveOwner = (...numbers) =>
  promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'backend/moveOwner.ts', ...numbers],
    {
      env: settingsFor(database.url, 25),
    },
  );

test('the command moves a shop to the number as it is typed', async () => {
  await (await signedIn('+923001234567')).post('/shops', shopDetails());
  await moveOwner('+92 300 1234567', '+92-300-7654321');
  const moved = await signedIn('+923007654321');
  expect((await moved.get('/me')).body.member.role).toBe('owner');
});

test('a number without its country code is refused with the usage', async () => {
  await expect(moveOwner('+923001234567', '03007654321')).rejects.toThrow(
    'each with its country code',
  );
});
