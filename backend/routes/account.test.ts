import {clientOf, serverOn, shopDetails, STORES} from '@test/support/server';

describe.each(STORES)('on %s', store => {
  const server = serverOn(store);

  test('a made-up token is refused', async () => {
    expect((await clientOf(server.url, 'made-up').get('/me')).status).toBe(401);
  });

  test.each(['/me', '/members', '/sync/pull'])(
    'no cache may keep the answer to %s',
    async path => {
      const {token} = await server.newOwner();
      const {headers} = await fetch(server.url + path, {
        headers: {authorization: `Bearer ${token}`},
      });
      expect(headers.get('cache-control')).toBe('no-store');
    },
  );

  test('a new number has no shop', async () => {
    const newcomer = await server.signedIn();
    expect((await newcomer.get('/me')).body).toMatchObject({
      member: null,
      shop: null,
    });
  });

  test('whoever creates a shop is its owner', async () => {
    const owner = await server.newOwner();
    expect((await owner.get('/me')).body).toMatchObject({
      member: {role: 'owner'},
      shop: {name: 'Noor General Store'},
      billLetter: 'A',
    });
  });

  test("the owner's second phone gets the next bill letter", async () => {
    const owner = await server.newOwner();
    const second = await server.signedIn(owner.phone);
    expect((await second.get('/me')).body.billLetter).toBe('B');
  });

  test('creating the same shop again is harmless', async () => {
    const owner = await server.newOwner();
    expect((await owner.post('/shops', owner.me.shop)).body).toEqual(owner.me);
  });

  test('a number cannot have a second shop', async () => {
    const owner = await server.newOwner();
    expect((await owner.post('/shops', shopDetails())).body.code).toBe(
      'already_in_shop',
    );
  });

  test("another shop's id gives no way into it", async () => {
    const owner = await server.newOwner();
    const other = await server.signedIn();
    await other.post('/shops', owner.me.shop);
    expect((await other.get('/me')).body.shop).toBeNull();
  });

  test('a bad field is named', async () => {
    const newcomer = await server.signedIn();
    expect(
      (await newcomer.post('/shops', shopDetails({timeZone: 'Lahore'}))).body
        .message,
    ).toBe('timeZone: not a time zone');
  });
});
