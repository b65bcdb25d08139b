import {newNumber} from '@test/support/numbers';
import {serverOn, STORES} from '@test/support/server';
import {linkedComputer, newClerk, refusal} from '@test/support/staff';
import {moveOwner} from './owners';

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

  describe('moving an owner', () => {
    test('the new number is the same member of the same shop', async () => {
      const phone = newNumber();
      await moveOwner(server.parts, owner.phone, phone);
      const moved = await server.signedIn(phone);
      expect((await moved.get('/me')).body.member).toEqual({
        ...owner.me.member,
        phone,
      });
    });

    test("the old number's phone and computer are signed out", async () => {
      const computer = await linkedComputer(server, owner);
      await moveOwner(server.parts, owner.phone, newNumber());
      const answers = [await owner.get('/me'), await computer.get('/me')];
      expect(answers.map(answer => answer.body.code)).toEqual([
        'unauthorized',
        'unauthorized',
      ]);
    });

    test("the new number's last holder does not get the shop", async () => {
      const lastHolder = await server.signedIn();
      await moveOwner(server.parts, owner.phone, lastHolder.phone);
      expect((await lastHolder.get('/me')).status).toBe(401);
    });

    test('a number that is in a shop cannot take another', async () => {
      const other = await server.newOwner();
      await expect(
        moveOwner(server.parts, owner.phone, other.phone),
      ).rejects.toThrow('already belongs to a shop');
    });

    test('a clerk cannot be moved', async () => {
      const clerk = await newClerk(server, owner);
      await expect(
        moveOwner(server.parts, clerk.phone, newNumber()),
      ).rejects.toThrow('owns no shop');
    });
  });
});
