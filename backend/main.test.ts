import {rmSync} from 'node:fs';

import {scratchDatabase} from '@dev/scratchDatabase';
import {newNumber} from '@test/support/numbers';
import {clientOf} from '@test/support/server';
import {settingsFor, startServerProcess} from '@test/support/serverProcess';
import {startSmtp} from '@test/support/smtp';

let database, smtp, settings, server;
beforeAll(async () => {
  database = await scratchDatabase();
  smtp = await startSmtp();
  settings = settingsFor(database.url, smtp.port);
  server = await startServerProcess(settings);
});
afterAll(async () => {
  await server.kill();
  await smtp.close();
  await database.drop();
  rmSync(settings.FILES_DIR, {recursive: true});
});

const requestCode = phone =>
  clientOf(server.url).post('/auth/otp/request', {phone});
const verify = (phone, code) =>
  clientOf(server.url).post('/auth/otp/verify', {phone, code});

test('it is healthy on an empty database, which it migrates', async () => {
  expect((await clientOf(server.url).get('/health')).status).toBe(200);
});

test("a code is mailed to the number's address at the gateway", async () => {
  const phone = newNumber();
  await requestCode(phone);
  expect(smtp.mails.at(-1).to).toEqual([`${phone}@sms.example.com`]);
});

test('the mailed code signs in', async () => {
  const phone = newNumber();
  await requestCode(phone);
  const {token} = (await verify(phone, smtp.lastCode())).body;
  expect((await clientOf(server.url, token).get('/me')).body.phone).toBe(phone);
});

test('it answers 503 while mail is down, and recovers by itself', async () => {
  await smtp.close();
  const whileDown = await requestCode(newNumber());
  smtp = await startSmtp(smtp.port);
  const after = await requestCode(newNumber());
  expect([whileDown.status, after.status]).toEqual([503, 200]);
});

test('the count of wrong codes survives a restart', async () => {
  const phone = newNumber();
  await requestCode(phone);
  for (let tries = 0; tries < 4; tries++) await verify(phone, 'wrong');
  await server.kill();
  server = await startServerProcess(settings);
  await verify(phone, 'wrong');
  expect((await verify(phone, smtp.lastCode())).status).toBe(429);
});

test('a missing setting stops it with a message that names the setting', async () => {
  await expect(
    startServerProcess({...settings, DATA_KEY: undefined}),
  ).rejects.toThrow('DATA_KEY is not set');
});
