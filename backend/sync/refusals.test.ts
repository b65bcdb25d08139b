import {randomUUID} from 'node:crypto';
import fc from 'fast-check';

import {addDays, dayAt} from '@domain/days';
import {
  editOf,
  itemOp,
  partyOp,
  photoOp,
  pull,
  push,
  shopOp,
  stockedShop,
} from '@test/support/ops';
import {serverOn, STORES} from '@test/support/server';
import {refusal} from '@test/support/staff';

const inDays = count => addDays(dayAt(new Date(), 'Asia/Karachi'), count);

describe.each(STORES)('on %s', store => {
  const server = serverOn(store);
  let owner, party, entry;
  beforeEach(async () => {
    ({owner, party, entry} = await stockedShop(server));
  });

  test('at a refused op, those before it stand and those after it are not tried', async () => {
    const {since} = await pull(owner);
    const ops = [
      partyOp({name: 'Ali'}),
      partyOp({name: ''}),
      partyOp({name: 'Kiran'}),
    ];
    expect(await push(owner, ...ops)).toMatchObject({
      status: 422,
      body: {results: [{id: ops[0].id}], failed: {id: ops[1].id, record: null}},
    });
    expect((await pull(owner, since)).changes).toMatchObject([
      {record: {name: 'Ali'}},
    ]);
  });

  test('a refused edit is answered with the record that stands', async () => {
    const answer = await push(owner, editOf(party, {name: ''}));
    expect(answer.body.failed.record).toMatchObject(party.payload);
  });

  test('an entry may be dated tomorrow', async () => {
    expect((await push(owner, entry('youGot', {date: inDays(1)}))).status).toBe(
      200,
    );
  });

  test.each([
    [
      'an unknown table',
      () => ({...partyOp(), table: 'members'}),
      'unknown table',
    ],
    [
      "lines that don't add up",
      () => entry('creditSale', {total: 9999}),
      'do not add up',
    ],
    ['a date after tomorrow', () => entry('youGot', {date: inDays(2)}), 'date'],
    [
      "a party's id for an item",
      () => itemOp({id: party.payload.id}),
      'another table',
    ],
    [
      "the shop's id for a party",
      () => partyOp({id: owner.me.shop.id}),
      'another table',
    ],
    [
      'a party for its wallet',
      () => entry('youGot', {walletId: party.payload.id}),
      'walletId',
    ],
    [
      'the id of an earlier op',
      () => ({...partyOp(), id: party.id}),
      'another record',
    ],
    [
      "another shop's party",
      async () =>
        entry('youGot', {
          partyId: (await stockedShop(server)).party.payload.id,
        }),
      'partyId',
    ],
    [
      "another shop's details",
      async () => shopOp((await server.newOwner()).me.shop),
      "not this shop's",
    ],
  ])(
    'an op with %s is refused by name, and stores nothing',
    async (_, makeOp, cause) => {
      const {since} = await pull(owner);
      expect(await push(owner, await makeOp())).toMatchObject({
        status: 422,
        body: {failed: {message: expect.stringContaining(cause)}},
      });
      expect((await pull(owner, since)).changes).toEqual([]);
    },
  );

  test("an edit can't change an entry's kind", async () => {
    const payment = entry('youGot');
    const answer = await push(
      owner,
      payment,
      editOf(payment, {kind: 'payment_out'}),
    );
    expect(answer.body.failed.message).toContain('kind');
  });

  test.each([
    ['malformed JSON', () => '{"ops": [', 'JSON'],
    [
      '501 ops',
      () => ({ops: Array.from({length: 501}, () => partyOp())}),
      '500 ops',
    ],
  ])(
    'a push of %s is refused by name, and stores nothing',
    async (_, makeBody, cause) => {
      const {since} = await pull(owner);
      expect(await owner.post('/sync/push', makeBody())).toMatchObject({
        status: 400,
        body: {message: expect.stringContaining(cause)},
      });
      expect((await pull(owner, since)).changes).toEqual([]);
    },
  );

  test('an oversized push is refused', async () => {
    expect(
      await push(owner, partyOp({name: 'x'.repeat(4_000_001)})),
    ).toMatchObject(refusal(413, 'too_large'));
  });

  test('no value in any field of an op makes the server fail', async () => {
    const sale = entry('creditSale');
    await push(owner, sale);
    const ops = [
      editOf(party),
      itemOp(),
      editOf(sale),
      entry('transfer'),
      entry('count'),
      photoOp(sale),
      shopOp(owner.me.shop),
    ];
    const awkward = fc.constantFrom(
      undefined,
      '\u0000',
      '\ud800',
      'constructor',
      1e308,
      -1,
      0.5,
      2 ** 53,
      [null],
      [{}],
      '0000-01-01T00:00:00Z',
      '9999-12-31T23:59:59.999Z',
      '2026-02-30',
      sale.id,
      sale.payload.id,
      owner.me.shop.id,
    );
    const spoilt = fc.record({
      original: fc.constantFrom(...ops),
      place: fc.nat(),
      value: fc.oneof(awkward, fc.jsonValue()),
    });

    await fc.assert(
      fc.asyncProperty(spoilt, async ({original, place, value}) => {
        const op = {...structuredClone(original), id: randomUUID()};
        const fields = [op, op.payload, ...(op.payload.lines ?? [])].flatMap(
          part => Object.keys(part).map(key => [part, key]),
        );
        const [part, key] = fields[place % fields.length];
        part[key] = value;
        expect((await push(owner, op)).status).toBeLessThan(500);
      }),
      {numRuns: 300},
    );
  });
});
