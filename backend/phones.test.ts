import {serverOn, STORES} from '@test/support/server';
import {linkedComputer, newClerk, refusal} from '@test/support/staff';

describe.each(STORES)('on %s', store => {
  const server = serverOn(store);
  let owner;
  beforeEach(async () => {
    owner = await server.newOwner();
  });
  const otherPhone = async () =>
    (await owner.get('/phones')).body.find(phone => !phone.current);

  test('the owner sees whose each phone is, and its bill letter', async () => {
    const clerk = await newClerk(server, owner);
    await clerk.get('/me');
    expect(await otherPhone()).toMatchObject({
      memberId: clerk.id,
      billLetter: 'B',
    });
  });

  test('a phone is listed by the model that it gave at sign-in', async () => {
    const {phone} = owner;
    await server.stranger.post('/auth/otp/request', {phone});
    await server.stranger.post('/auth/otp/verify', {
      phone,
      code: server.codeFor(phone),
      device: 'Infinix\0 X6525',
    });
    expect((await otherPhone()).device).toBe('Infinix X6525');
  });

  test('the owner signs a lost phone out', async () => {
    const lost = await server.signedIn(owner.phone);
    await owner.delete(`/phones/${(await otherPhone()).id}`);
    expect(await lost.get('/me')).toMatchObject(refusal(401, 'unauthorized'));
  });

  test('the computers that a lost phone linked go with it', async () => {
    const lost = await server.signedIn(owner.phone);
    const computer = await linkedComputer(server, lost);
    await owner.delete(`/phones/${(await otherPhone()).id}`);
    expect(await computer.status()).toBe('revoked');
  });

  test("a phone that signs itself out leaves the number's other phone signed in", async () => {
    const second = await server.signedIn(owner.phone);
    await second.delete('/auth/session');
    expect((await owner.get('/phones')).body).toMatchObject([{current: true}]);
  });

  test("a clerk can neither see nor sign out the shop's phones", async () => {
    const [{id}] = (await owner.get('/phones')).body;
    const clerk = await newClerk(server, owner);
    const answers = [
      await clerk.get('/phones'),
      await clerk.delete(`/phones/${id}`),
    ];
    expect(answers.map(answer => answer.status)).toEqual([403, 403]);
  });

  test("an owner cannot sign out another shop's phone", async () => {
    const [{id}] = (await owner.get('/phones')).body;
    const other = await server.newOwner();
    expect((await other.delete(`/phones/${id}`)).status).toBe(404);
  });
});
