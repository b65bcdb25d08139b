/** Records and ops with only the fields that the API documents. Amounts are in paisa. */
import {randomUUID} from 'node:crypto';

export const minutesAgo = minutes =>
  new Date(Date.now() - minutes * 60_000).toISOString();

function put(table, fields) {
  const payload = {id: randomUUID(), updatedAt: minutesAgo(60), ...fields};
  return {id: randomUUID(), table, op: 'put', baseUpdatedAt: null, payload};
}

/** An edit that is made from an op's version, a second after it unless told. */
export function editOf({table, payload}, fields = {}) {
  const updatedAt = new Date(
    Date.parse(payload.updatedAt) + 1000,
  ).toISOString();
  return {
    ...put(table, {...payload, updatedAt, ...fields}),
    baseUpdatedAt: payload.updatedAt,
  };
}

export const partyOp = (fields = {}) =>
  put('parties', {
    name: 'Bilal',
    phone: null,
    type: 'customer',
    creditDays: 30,
    openingBalance: 0,
    openingDate: null,
    language: null,
    deletedAt: null,
    ...fields,
  });

export const itemOp = (fields = {}) =>
  put('items', {
    name: 'Sugar',
    unit: 'kg',
    salePrice: 16_500,
    openingQty: 0,
    openingCost: 0,
    lowStockAt: null,
    ...fields,
  });

export const walletOp = (fields = {}) =>
  put('wallets', {
    name: 'Cash',
    kind: 'cash',
    openingBalance: 0,
    payTo: null,
    ...fields,
  });

export const shopOp = (shop, fields = {}) =>
  editOf({table: 'shops', payload: shop}, fields);

export const photoOp = (entry, storagePath = `${randomUUID()}.png`) =>
  put('attachments', {
    entryId: entry.payload.id,
    storagePath,
    kind: 'voucher',
    takenAt: minutesAgo(60),
  });

export const OPENING = {openingBalance: 300_000, openingDate: '2026-01-01'};

/** A new shop with a party, an item and two wallets, and a maker for each sort of entry in it. */
export async function stockedShop(server) {
  const owner = await server.newOwner();
  const party = partyOp(OPENING);
  const item = itemOp({openingQty: 10_000, openingCost: 14_500});
  const cash = walletOp({openingBalance: 500_000});
  const bank = walletOp({name: 'Bank', kind: 'bank'});
  await push(owner, party, item, cash, bank);

  const partyId = party.payload.id;
  const paid = {paid: 10_000, walletId: cash.payload.id};
  const lines = [
    {
      id: randomUUID(),
      itemId: item.payload.id,
      description: 'Sugar',
      qty: 1000,
      unitPrice: 10_000,
      lineTotal: 10_000,
    },
  ];
  const sorts = {
    creditSale: {kind: 'sale', partyId, lines},
    walkInSale: {kind: 'sale', lines, ...paid},
    purchase: {kind: 'purchase', lines, ...paid},
    count: {kind: 'stock_count', lines, total: 0},
    youGot: {kind: 'payment_in', partyId, ...paid},
    youGave: {kind: 'gave', partyId, reason: 'goods'},
    letGo: {kind: 'got', partyId, reason: 'discount'},
    cashOut: {kind: 'payment_out', note: 'Rent', ...paid},
    transfer: {kind: 'transfer', toWalletId: bank.payload.id, ...paid},
  };
  const entry = (sort, fields = {}) =>
    put('entries', {
      date: '2026-01-05',
      partyId: null,
      billNo: null,
      total: 10_000,
      discount: 0,
      paid: 0,
      walletId: null,
      toWalletId: null,
      note: '',
      reason: null,
      source: 'manual',
      status: 'active',
      createdAt: minutesAgo(60),
      lines: [],
      ...sorts[sort],
      ...fields,
    });
  return {owner, party, item, cash, entry, sorts: Object.keys(sorts)};
}

export const push = (client, ...ops) => client.post('/sync/push', {ops});

export const lastResult = answer => answer.body.results.at(-1);

export const pull = async (client, since = 0) =>
  (await client.get(`/sync/pull?since=${since}`)).body;

/** The versions of an op's record that a client is sent. */
export async function pulledOf(client, op, since = 0) {
  const {changes} = await pull(client, since);
  return changes.filter(change => change.record.id === op.payload.id);
}

export async function upload(url, client, content, name = 'photo.png') {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  const answer = await fetch(`${url}/files`, {
    method: 'POST',
    headers: {authorization: `Bearer ${client.token}`},
    body: form,
  });
  return {status: answer.status, body: await answer.json()};
}

/** The file's bytes, or the status of the refusal. */
export async function download(url, client, storagePath) {
  const answer = await fetch(`${url}/files/${storagePath}`, {
    headers: {authorization: `Bearer ${client.token}`},
  });
  return answer.ok ? Buffer.from(await answer.arrayBuffer()) : answer.status;
}
