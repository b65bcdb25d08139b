import {newFileIn} from '@dev/scratchFolder';
import {copyAsFormat1} from '@test/support/format1';
import {logoPng} from '@test/support/logoPng';
import {download} from '@test/support/ops';
import {scratchFolder} from '@test/support/scratchFolder';
import {serverOn} from '@test/support/server';
import {rs} from '@test/support/shop';
import {
  addLogo,
  entryVersionsOn,
  phoneOf,
  SIGNALS,
} from '@test/support/syncedPhone';

const server = serverOn('memory');
const LOGO = logoPng(8, 8);
const folder = scratchFolder();
let path;
beforeEach(() => {
  path = newFileIn(folder);
});

describe('books of format 1, with their outbox', () => {
  let phone, logoUrl;
  beforeEach(async () => {
    const pathBefore = newFileIn(folder);
    const before = await phoneOf(server, await server.newOwner(), {
      path: pathBefore,
      signal: SIGNALS.none,
    });
    await before.edit(await before.gave(await before.addParty('Bilal'), 350), {
      total: rs(400),
    });
    logoUrl = await addLogo(before, LOGO);
    await copyAsFormat1(pathBefore, path);
    phone = await phoneOf(server, before.client, {
      path,
      signal: SIGNALS.none,
      photos: before.photos,
    });
  });

  test('open whole with no signal', async () => {
    expect(phone.status()).toMatchObject({isWhole: true, waiting: 4});
    expect(await phone.totals()).toEqual([400]);
  });

  test('send their history and their logo', async () => {
    phone.signal = SIGNALS.good;
    await phone.sync();
    expect(await entryVersionsOn(phone.client)).toMatchObject([
      {record: {total: rs(350)}},
      {record: {total: rs(400)}, overrules: null},
    ]);
    expect(await download(server.url, phone.client, logoUrl)).toEqual(LOGO);
  });
});
