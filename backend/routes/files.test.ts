import {randomUUID} from 'node:crypto';

import {startDevServer} from '@dev/server/devServer';
import {logoPng} from '@test/support/logoPng';
import {newNumber} from '@test/support/numbers';
import {
  download,
  photoOp,
  push,
  shopOp,
  stockedShop,
  upload,
} from '@test/support/ops';
import {clientOf, serverOn, shopDetails, STORES} from '@test/support/server';
import {newClerk, refusal} from '@test/support/staff';

const PHOTO = logoPng(8, 8);

describe.each(STORES)('on %s', store => {
  const server = serverOn(store);
  const name = `${randomUUID()}.png`;
  let owner, entry;
  beforeEach(async () => {
    ({owner, entry} = await stockedShop(server));
    await upload(server.url, owner, PHOTO, name);
  });

  test('a photo comes back under the name that the phone gave it', async () => {
    expect(await download(server.url, owner, name)).toEqual(PHOTO);
  });

  test('sending a photo again gives the same path', async () => {
    expect((await upload(server.url, owner, PHOTO, name)).body).toEqual({
      storagePath: name,
    });
  });

  test('another photo of the same name gets a new path, and the first is untouched', async () => {
    const {body} = await upload(server.url, owner, logoPng(4, 4), name);
    expect(await download(server.url, owner, body.storagePath)).toEqual(
      logoPng(4, 4),
    );
    expect(await download(server.url, owner, name)).toEqual(PHOTO);
  });

  test.each(['bill.png', '../../bill.png', `${randomUUID()}.jpg`])(
    'a PNG named %s is given a name',
    async given => {
      const {body} = await upload(server.url, owner, PHOTO, given);
      expect(body.storagePath).toMatch(/^[\da-f-]{36}\.png$/);
    },
  );

  test('a file that is no image is refused, whatever it is called', async () => {
    expect(await upload(server.url, owner, '<svg/>', 'logo.png')).toMatchObject(
      refusal(415, 'not_image'),
    );
  });

  test('a photo over a megabyte is refused', async () => {
    const large = Buffer.concat([PHOTO, Buffer.alloc(1_000_000)]);
    expect(await upload(server.url, owner, large)).toMatchObject(
      refusal(413, 'too_large'),
    );
  });

  test('a body that is no form is refused', async () => {
    expect(await owner.post('/files', {file: 'x'})).toMatchObject(
      refusal(400, 'invalid'),
    );
  });

  test("another shop can't read a photo, by its name or through a folder", async () => {
    const other = await server.newOwner();
    expect(await download(server.url, other, name)).toBe(404);
    expect(
      await download(server.url, other, `..%2F${owner.me.shop.id}%2F${name}`),
    ).toBe(404);
  });

  test('every member can read the logo', async () => {
    await push(owner, shopOp(owner.me.shop, {logoUrl: name}));
    expect(
      await download(server.url, await newClerk(server, owner), name),
    ).toEqual(PHOTO);
  });

  test("a purchase's photo can be read only by clerks who see the purchase", async () => {
    const purchase = entry('purchase');
    await push(owner, purchase, photoOp(purchase, name));
    expect(
      await download(
        server.url,
        await newClerk(server, owner, {stock: true}),
        name,
      ),
    ).toEqual(PHOTO);
    expect(
      await download(
        server.url,
        await newClerk(server, owner, {sell: true}),
        name,
      ),
    ).toBe(404);
  });

  test('attaching a hidden photo to their own sale does not show it to a clerk', async () => {
    const [purchase, sale] = [entry('purchase'), entry('walkInSale')];
    const clerk = await newClerk(server, owner);
    await push(owner, purchase, photoOp(purchase, name));
    await push(clerk, sale, photoOp(sale, name));
    expect(await download(server.url, clerk, name)).toBe(404);
  });
});

test('with its file storage full, the server says so with a 503', async () => {
  const full = Object.assign(new Error('no space left on device'), {
    code: 'ENOSPC',
  });
  const server = await startDevServer({
    files: {add: () => Promise.reject(full), read: async () => null},
  });
  const owner = clientOf(server.url, await server.signIn(newNumber()));
  await owner.post('/shops', shopDetails());
  const answer = await upload(server.url, owner, PHOTO);
  await server.close();
  expect(answer).toMatchObject(refusal(503, 'storage_full'));
});
