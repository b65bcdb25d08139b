import {isLinkCode} from '@domain/desktopSessions';
import {newNumber} from '@test/support/numbers';
import {serverOn, shopDetails, STORES} from '@test/support/server';
import {
  linkedComputer,
  newClerk,
  newComputer,
  refusal,
} from '@test/support/staff';

const HOURS = 60;

describe.each(STORES)('on %s', store => {
  const server = serverOn(store);
  let owner;
  beforeEach(async () => {
    owner = await server.newOwner();
  });
  const storedSessions = () =>
    server.parts.db.selectFrom('desktopSessions').selectAll().execute();

  test('a phone knows the nonce for one of ours', async () => {
    expect(isLinkCode((await newComputer(server)).nonce)).toBe(true);
  });

  test('a computer reads nothing while it waits to be linked', async () => {
    const computer = await newComputer(server);
    expect(await computer.status()).toBe('pending');
    expect((await computer.get('/me')).status).toBe(401);
  });

  test('a linked computer reads as its member, and takes no bill letter', async () => {
    const computer = await linkedComputer(server, owner);
    expect((await computer.get('/me')).body).toEqual({
      ...owner.me,
      billLetter: null,
    });
  });

  test('a linked computer changes nothing', async () => {
    const computer = await linkedComputer(server, owner);
    const {nonce} = await newComputer(server);
    const answers = [
      await computer.post('/shops', shopDetails()),
      await computer.post('/members', {phone: newNumber(), perms: {}}),
      await computer.post('/desktop/link', {nonce}),
    ];
    expect(answers.map(answer => answer.status)).toEqual([403, 403, 403]);
  });

  test('a code still links after 105 seconds', async () => {
    const computer = await newComputer(server);
    server.passMinutes(1.75);
    await owner.post('/desktop/link', {nonce: computer.nonce});
    expect(await computer.status()).toBe('linked');
  });

  test('a code has expired after 120 seconds', async () => {
    const computer = await newComputer(server);
    server.passMinutes(2);
    expect(
      await owner.post('/desktop/link', {nonce: computer.nonce}),
    ).toMatchObject(refusal(410, 'link_expired'));
    expect(await computer.status()).toBe('expired');
  });

  test('of two phones that scan a code at once, one links', async () => {
    const {nonce} = await newComputer(server);
    const phones = [owner, await server.newOwner()];
    const answers = await Promise.all(
      phones.map(phone => phone.post('/desktop/link', {nonce})),
    );
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 410]);
  });

  test('a page that only refreshes itself is over after 12 hours', async () => {
    const computer = await linkedComputer(server, owner);
    server.passMinutes(11 * HOURS);
    await computer.get('/me');
    await computer.status();
    server.passMinutes(1 * HOURS);
    expect(await computer.get('/me')).toMatchObject(
      refusal(401, 'unauthorized'),
    );
  });

  test('using the page starts the 12 hours again', async () => {
    const computer = await linkedComputer(server, owner);
    server.passMinutes(11 * HOURS);
    await computer.post('/desktop/session/activity');
    server.passMinutes(11 * HOURS);
    expect(await computer.status()).toBe('linked');
  });

  test('using the page does not revive an expired session', async () => {
    const computer = await linkedComputer(server, owner);
    server.passMinutes(12 * HOURS);
    expect((await computer.post('/desktop/session/activity')).body.status).toBe(
      'expired',
    );
  });

  test('using the page does not keep its code alive', async () => {
    const computer = await newComputer(server);
    await computer.post('/desktop/session/activity');
    server.passMinutes(2);
    expect(await computer.status()).toBe('expired');
  });

  test('a revoked computer reads no more', async () => {
    const computer = await linkedComputer(server, owner);
    await owner.delete(`/desktop/sessions/${computer.id}`);
    expect(await computer.get('/me')).toMatchObject(
      refusal(401, 'unauthorized'),
    );
  });

  test('a computer that signs itself out leaves the list', async () => {
    const computer = await linkedComputer(server, owner);
    await computer.delete('/desktop/session');
    expect((await owner.get('/desktop/sessions')).body).toEqual([]);
  });

  test('the owner links a computer for a clerk', async () => {
    const clerk = await newClerk(server, owner);
    const computer = await linkedComputer(server, owner, clerk.id);
    expect((await computer.get('/me')).body.member.id).toBe(clerk.id);
  });

  test('a clerk cannot link a computer as the owner', async () => {
    const clerk = await newClerk(server, owner);
    const {nonce} = await newComputer(server);
    expect(
      await clerk.post('/desktop/link', {nonce, memberId: owner.me.member.id}),
    ).toMatchObject(refusal(403, 'forbidden'));
  });

  test('an owner cannot link a computer to another shop', async () => {
    const other = await server.newOwner();
    const computer = await linkedComputer(server, owner, other.me.member.id);
    expect(await computer.status()).toBe('pending');
  });

  test('the owner sees every computer, and a clerk only their own', async () => {
    const clerk = await newClerk(server, owner);
    await linkedComputer(server, owner);
    const {id} = await linkedComputer(server, clerk);
    expect((await owner.get('/desktop/sessions')).body).toHaveLength(2);
    expect((await clerk.get('/desktop/sessions')).body).toMatchObject([{id}]);
  });

  test("a clerk cannot revoke the owner's computer", async () => {
    const clerk = await newClerk(server, owner);
    const computer = await linkedComputer(server, owner);
    await clerk.delete(`/desktop/sessions/${computer.id}`);
    expect(await computer.status()).toBe('linked');
  });

  test('removing a clerk ends their computer', async () => {
    const clerk = await newClerk(server, owner);
    const computer = await linkedComputer(server, owner, clerk.id);
    await owner.delete(`/members/${clerk.id}`);
    expect(await computer.status()).toBe('revoked');
    expect(await computer.get('/me')).toMatchObject(refusal(401, 'removed'));
  });

  test('the database holds neither the token nor the nonce', async () => {
    const {token, nonce} = await linkedComputer(server, owner);
    expect(JSON.stringify(await storedSessions())).not.toMatch(
      new RegExp(`${token}|${nonce}`),
    );
  });

  test('codes that nobody scanned are swept away', async () => {
    const {id} = await newComputer(server);
    server.passMinutes(2);
    await newComputer(server);
    expect((await storedSessions()).map(session => session.id)).not.toContain(
      id,
    );
  });
});

describe('a flood of requests for codes', () => {
  const server = serverOn('memory');

  test('an address gets 120 a minute', async () => {
    for (let asked = 0; asked < 120; asked++) await newComputer(server);
    expect(await server.stranger.post('/desktop/sessions')).toMatchObject(
      refusal(429, 'too_many_requests'),
    );
  }, 30_000);
});
