import {logoPng} from '@test/support/logoPng';
import {upload} from '@test/support/ops';
import {serverOn} from '@test/support/server';
import {
  attachPhoto,
  SIGNALS,
  syncAll,
  syncedShop,
} from '@test/support/syncedPhone';
import {readAttachments} from '../attachments';

const server = serverOn('memory');
const PHOTO = logoPng(8, 8);
let owner, clerk, goods, storagePath;
beforeEach(async () => {
  const shop = await syncedShop(server);
  owner = shop.owner;
  clerk = await shop.addClerk();
  goods = await owner.gave(shop.bilal, 350);
  storagePath = await attachPhoto(owner, goods, PHOTO);
});

function aMinutePasses() {
  for (const phone of [owner, clerk])
    Object.assign(phone, {signal: SIGNALS.good, clockError: 60_000});
}

test('a photo that is saved on one phone arrives on another', async () => {
  await syncAll(owner, clerk);
  expect(clerk.photos.get(storagePath)).toEqual(PHOTO);
});

test('an upload that fails stays queued, and does not hold its entry back', async () => {
  owner.signal = SIGNALS.noneFor('/files');
  await syncAll(owner, clerk);
  expect([await clerk.totals(), owner.status().photosWaiting]).toEqual([
    [350],
    1,
  ]);
});

test('a photo that is uploaded late still reaches the phone that asked too early', async () => {
  owner.signal = SIGNALS.noneFor('/files');
  await syncAll(owner, clerk);
  aMinutePasses();
  await syncAll(owner, clerk);
  expect(clerk.photos.get(storagePath)).toEqual(PHOTO);
});

test('a Wi-Fi sign-in page is not kept as a photo', async () => {
  clerk.signal = request =>
    request.url.startsWith('/files')
      ? SIGNALS.wifiSignInPage()
      : SIGNALS.good(request);
  await syncAll(owner, clerk);
  expect(clerk.photos.size).toBe(0);
});

test("a photo whose name is taken on the server goes by the server's name for it", async () => {
  await upload(server.url, clerk.client, logoPng(4, 4), storagePath);
  await syncAll(owner, clerk);
  const [attachment] = (await readAttachments(clerk.books, [goods.id])).get(
    goods.id,
  );
  expect(clerk.photos.get(attachment.storagePath)).toEqual(PHOTO);
});
