import {findDesktop, startDesktopSession} from '@backend/desktopSessions';
import {
  linkComputer,
  openLinkDesktop,
  qrPicture,
  showToCamera,
} from '@dev/driver/linking';
import {inviteClerk, openStaff} from '@dev/driver/staff';
import {expect, test} from '@test/support/journey';
import {newNumber} from '@test/support/numbers';
import {newComputer} from '@test/support/staff';

async function scan(phone, text) {
  await openLinkDesktop(phone);
  await phone.tap('Scan the code');
  await showToCamera(phone, qrPicture(text));
}

test('acceptance 11: a code older than 120 seconds has expired and links nothing', async ({
  phone,
  server,
}) => {
  const earlier = {...server.parts, now: () => new Date(Date.now() - 121_000)};
  const {nonce, token} = await startDesktopSession(earlier, '');
  await scan(phone, nonce);
  await phone.tap('Link');
  await phone.sees('Code expired');
  expect((await findDesktop(earlier, token)).status).toBe('pending');
});

test('a computer reads the book from when it is linked until it is revoked', async ({
  phone,
  server,
}) => {
  const computer = await newComputer(server);
  await openLinkDesktop(phone);
  await linkComputer(phone, qrPicture(computer.nonce));
  expect((await computer.get('/sync/pull?since=0')).status).toBe(200);

  await phone.tap('Revoke');
  await phone.sees('Revoke this computer?');
  await phone.tap('Revoke');
  await phone.sees('No computer is linked');
  expect((await computer.get('/sync/pull?since=0')).status).toBe(401);
});

test('saying no to the question links nothing', async ({phone, server}) => {
  const computer = await newComputer(server);
  await scan(phone, computer.nonce);
  await phone.tap('Cancel');
  await phone.sees('No computer is linked');
  expect(await computer.status()).toBe('pending');
});

test("scanning goes on after a tea packet's code", async ({phone, server}) => {
  await scan(phone, 'https://example.com/tea');
  await phone.sees("That isn't a Jamabaki code");
  await showToCamera(phone, qrPicture((await newComputer(server)).nonce));
  await phone.sees('Link this computer?');
});

test('a link that lost its signal can be tried again', async ({
  phone,
  server,
}) => {
  await scan(phone, (await newComputer(server)).nonce);
  await phone.set({airplane: true});
  await phone.tap('Link');
  await phone.sees("Can't connect, try again");
  await phone.set({airplane: false});
  await phone.tap('Try again', 'Link');
  await phone.sees('Desktop linked');
});

test('a computer linked for a clerk reads as that clerk', async ({
  phone,
  server,
}) => {
  const computer = await newComputer(server);
  await openStaff(phone);
  await inviteClerk(phone, {phone: newNumber(), name: 'Hamza', may: ['stock']});
  await phone.tap('Back', 'Link desktop', 'Link for a clerk', 'Hamza…');
  await showToCamera(phone, qrPicture(computer.nonce));
  await phone.tap('Link');
  await phone.sees('Desktop linked');
  expect((await computer.get('/me')).body.member.name).toBe('Hamza');
});

test('a refused camera offers Settings', async ({phone}) => {
  await phone.set({cameraRefused: true});
  await openLinkDesktop(phone);
  await phone.tap('Scan the code', 'Open Settings');
  expect(await phone.happenings()).toEqual([
    {what: "Opened the app's settings"},
  ]);
});
