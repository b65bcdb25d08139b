import {LIMITS} from '@domain/limits';
import {newNumber} from '@test/support/numbers';
import {serverOn, shopDetails, STORES} from '@test/support/server';
import {newClerk, refusal} from '@test/support/staff';

describe.each(STORES)('on %s', store => {
  const server = serverOn(store);
  let owner;
  beforeEach(async () => {
    owner = await server.newOwner();
  });
  const invite = (fields = {}) =>
    owner.post('/members', {
      phone: newNumber(),
      perms: {sell: true},
      ...fields,
    });
  const listed = async id =>
    (await owner.get('/members')).body.find(member => member.id === id);

  test('an invited clerk has only the permissions that were given', async () => {
    expect((await invite({name: ' Hamza '})).body).toMatchObject({
      name: 'Hamza',
      status: 'invited',
      lastSyncedAt: null,
      perms: {
        sell: true,
        collect: false,
        parties: false,
        stock: false,
        reports: false,
        editDelete: false,
      },
    });
  });

  test('collecting brings the parties with it', async () => {
    expect((await invite({perms: {collect: true}})).body.perms.parties).toBe(
      true,
    );
  });

  test('an invited number joins when it signs in', async () => {
    const clerk = await newClerk(server, owner);
    expect((await listed(clerk.id)).status).toBe('active');
  });

  test('a number invited after it signed in joins at its next call', async () => {
    const newcomer = await server.signedIn();
    await invite({phone: newcomer.phone});
    expect((await newcomer.get('/me')).body.member).toMatchObject({
      shopId: owner.me.shop.id,
      status: 'active',
    });
  });

  test("another shop's number cannot be invited", async () => {
    const other = await server.newOwner();
    expect(await invite({phone: other.phone})).toMatchObject(
      refusal(409, 'already_in_shop'),
    );
  });

  test('a number that is not real cannot be invited', async () => {
    expect(await invite({phone: '+92300'})).toMatchObject(
      refusal(400, 'bad_phone'),
    );
  });

  test('a misspelt permission is refused by name', async () => {
    expect((await invite({perms: {report: true}})).body.message).toMatch(
      /^perms.*"report"/,
    );
  });

  test('a full shop takes no more members', async () => {
    for (let members = 1; members < LIMITS.members; members++) await invite();
    expect((await invite()).body.message).toBe(
      'A shop has 100 members at most',
    );
  }, 30_000);

  test("a change of permissions holds from the clerk's next call", async () => {
    const clerk = await newClerk(server, owner);
    await owner.patch(`/members/${clerk.id}`, {perms: {stock: true}});
    expect((await clerk.get('/me')).body.member.perms).toMatchObject({
      sell: false,
      stock: true,
    });
  });

  test('renaming a clerk leaves their permissions alone', async () => {
    const clerk = await newClerk(server, owner);
    expect(
      (await owner.patch(`/members/${clerk.id}`, {name: 'Hamza'})).body,
    ).toMatchObject({name: 'Hamza', perms: {sell: true}});
  });

  test("a clerk's number cannot be changed", async () => {
    const clerk = await newClerk(server, owner);
    expect(
      await owner.patch(`/members/${clerk.id}`, {
        phone: newNumber(),
        perms: {},
      }),
    ).toMatchObject(refusal(400, 'invalid'));
  });

  test('a clerk with every permission still cannot manage staff', async () => {
    const {perms} = owner.me.member;
    const clerk = await newClerk(server, owner, perms);
    const other = await newClerk(server, owner);
    const answers = [
      await clerk.get('/members'),
      await clerk.post('/members', {phone: newNumber(), perms}),
      await clerk.patch(`/members/${clerk.id}`, {perms}),
      await clerk.delete(`/members/${other.id}`),
    ];
    expect(answers.map(answer => answer.status)).toEqual([403, 403, 403, 403]);
  });

  test("an owner cannot reach another shop's clerk", async () => {
    const clerk = await newClerk(server, await server.newOwner());
    const answers = [
      await owner.patch(`/members/${clerk.id}`, {perms: {}}),
      await owner.delete(`/members/${clerk.id}`),
    ];
    expect(answers.map(answer => answer.status)).toEqual([404, 404]);
  });

  test('the owner cannot be removed', async () => {
    expect(await owner.delete(`/members/${owner.me.member.id}`)).toMatchObject(
      refusal(403, 'forbidden'),
    );
  });

  test('the owner cannot lose a permission', async () => {
    expect(
      await owner.patch(`/members/${owner.me.member.id}`, {perms: {}}),
    ).toMatchObject(refusal(403, 'forbidden'));
  });

  test("a removed clerk's phone is told so", async () => {
    const clerk = await newClerk(server, owner);
    await owner.delete(`/members/${clerk.id}`);
    expect(await clerk.get('/me')).toMatchObject(refusal(401, 'removed'));
  });

  test('a clerk can leave', async () => {
    const clerk = await newClerk(server, owner);
    await clerk.delete(`/members/${clerk.id}`);
    expect(await listed(clerk.id)).toBeUndefined();
  });

  test('a removed number can be invited again', async () => {
    const clerk = await newClerk(server, owner);
    await owner.delete(`/members/${clerk.id}`);
    await invite({phone: clerk.phone});
    const back = await server.signedIn(clerk.phone);
    expect((await back.get('/me')).body.shop.id).toBe(owner.me.shop.id);
  });

  test('a new invitation does not revive the old phone', async () => {
    const clerk = await newClerk(server, owner);
    await owner.delete(`/members/${clerk.id}`);
    await invite({phone: clerk.phone});
    expect(await clerk.get('/me')).toMatchObject(refusal(401, 'removed'));
  });

  test('a removed number can start its own shop', async () => {
    const clerk = await newClerk(server, owner);
    await owner.delete(`/members/${clerk.id}`);
    const back = await server.signedIn(clerk.phone);
    expect((await back.post('/shops', shopDetails())).body.member.role).toBe(
      'owner',
    );
  });

  test('taking an invitation back signs nobody out', async () => {
    const stranger = await server.signedIn();
    const {body} = await invite({phone: stranger.phone});
    await owner.delete(`/members/${body.id}`);
    expect(await stranger.get('/me')).toMatchObject({
      status: 200,
      body: {shop: null},
    });
  });

  test('the owner sees when a clerk last reached the server', async () => {
    const clerk = await newClerk(server, owner);
    server.passMinutes(60);
    await clerk.get('/me');
    server.passMinutes(30);
    const {lastSyncedAt} = await listed(clerk.id);
    expect(
      Math.round((server.parts.now() - Date.parse(lastSyncedAt)) / 60_000),
    ).toBe(30);
  });
});
