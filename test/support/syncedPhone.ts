import axios from 'axios';

import {amend, save} from '@/data/save';
import {nodeServices} from '@dev/localBooks';
import {memoryPhotos} from '@dev/nodeSync';
import {OWNER_PERMS} from '@domain/members';
import {TABLES} from '@domain/records';
import {createApi} from '@/api/client';
import {newAttachment} from '@/data/attachments';
import {openBooks} from '@/data/books';
import {listItems} from '@/data/items';
import {listRefused} from '@/data/sync/refused';
import {Sync} from '@/data/sync/Sync';
import {listWallets} from '@/data/wallets';
import {pull} from './ops';
import {counterOf} from './shop';
import {newClerk} from './staff';

const send = axios.getAdapter('http');
const cut = () => Promise.reject(new Error('No signal'));

/** What can lie between a phone and the server. */
export const SIGNALS = {
  good: request => send(request),
  none: cut,
  losesReplies: request => send(request).then(cut, cut),
  wifiSignInPage: async () => ({
    status: 200,
    headers: {},
    data: '<h1>Log in</h1>',
  }),
  noneFor: path => request =>
    request.url.startsWith(path) ? cut() : send(request),
};

/** A signed-in client's phone: real SQLite and the app's own loop, which runs a round when `sync` is called. */
export async function phoneOf(
  server,
  client,
  {path = ':memory:', signal = SIGNALS.good, photos = new Map()} = {},
) {
  const phone = {client, signal, photos, url: server.url, clockError: 0};
  const {body: me} = await client.get('/me');
  const books = await openBooks(
    nodeServices(path, () => new Date(Date.now() + phone.clockError)),
    me,
  );
  const api = createApi(server.url, client.token);
  api.defaults.adapter = request =>
    phone.signal({...request, baseURL: phone.url});
  const engine = await Sync.open({
    books,
    api,
    photoFiles: memoryPhotos(photos),
    cashWalletName: () => 'Cash',
    onBooksChanged() {},
    onPhotosChanged() {},
  });

  async function sync() {
    await engine.loop.wake();
    await engine.photos;
  }
  await sync();
  const [cash] = await listWallets(books);

  return Object.assign(phone, counterOf(books, cash), {
    engine,
    sync,
    status: engine.status.getState,
    refused: () => listRefused(books.db),
    entries: () => recordsIn(books, 'entries'),
    totals: async () =>
      (await recordsIn(books, 'entries')).map(entry => entry.total / 100),
  });
}

/** Gives the photo's storage path. */
export async function attachPhoto(
  {books, photos},
  entry,
  photo,
  storagePath = `${books.newId()}.png`,
) {
  photos.set(storagePath, photo);
  await save(
    books,
    'attachments',
    newAttachment(books, {entryId: entry.id, storagePath, kind: 'voucher'}),
  );
  return storagePath;
}

/** Gives the logo's storage path. */
export async function addLogo({books, photos}, logo) {
  const logoUrl = `${books.newId()}.png`;
  photos.set(logoUrl, logo);
  await amend(books, 'shops', books.shopId, {logoUrl});
  return logoUrl;
}

export async function syncAll(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}

/** The owner's phone in a new shop that has Bilal, and a way to add clerks, who may do everything unless told. */
export async function syncedShop(server) {
  const owner = await phoneOf(server, await server.newOwner());
  const bilal = await owner.addParty('Bilal');
  await owner.sync();
  return {
    owner,
    bilal,
    addClerk: async (perms = OWNER_PERMS) =>
      phoneOf(server, await newClerk(server, owner.client, perms)),
    allow: (clerk, perms) =>
      owner.client.patch(`/members/${clerk.client.id}`, {perms}),
    ownersNewPhone: async (options?) =>
      phoneOf(server, await server.signedIn(owner.client.phone), options),
  };
}

async function recordsIn(books, table) {
  const rows = await books.db
    .selectFrom(table)
    .select('body')
    .orderBy('id')
    .execute();
  return rows.map(row => JSON.parse(row.body));
}

/** All that two phones with the same books agree on: records, history and cached figures. */
export async function booksOn({books}) {
  const {db} = books;
  return {
    records: await Promise.all(TABLES.map(table => recordsIn(books, table))),
    versions: await db
      .selectFrom('versions')
      .selectAll()
      .orderBy('versionId')
      .execute(),
    balances: await db
      .selectFrom('partyTotals')
      .selectAll()
      .where('amount', '!=', 0)
      .execute(),
    wallets: await listWallets(books),
    items: await listItems(books),
  };
}

/** Every version of every entry that the server has. */
export async function entryVersionsOn(client) {
  const versions = [];
  for (let page = {since: 0, more: true}; page.more;) {
    page = await pull(client, page.since);
    versions.push(...page.changes.filter(change => change.table === 'entries'));
  }
  return versions;
}

/** Their totals, in rupees. */
export const totalsOn = async phone =>
  (await entryVersionsOn(phone.client)).map(({record}) => record.total / 100);
