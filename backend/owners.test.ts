import {newNumber} from '@test/support/numbers';
import {serverOn, STORES} from '@test/support/server';
import {linkedComputer, newClerk} from '@test/support/staff';
import {moveOwner} from './owners';

describe.each(STORES)('moving an owner, on %s', store => {
  const server = serverOn(store);
  let owner;
  beforeEach(async () => {
    owner = await server.newOwner();
  });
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
