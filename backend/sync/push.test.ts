import {randomUUID} from 'node:crypto';
import fc from 'fast-check';

import {addDays, dayAt} from '@domain/days';
import {
  editOf,
  itemOp,
  minutesAgo,
  partyOp,
  photoOp,
  pull,
  pulledOf,
  push,
  shopOp,
  stockedShop,
} from '@test/support/ops';
import {serverOn, STORES} from '@test/support/server';
import {newClerk, refusal} from '@test/support/staff';

const inDays = count => addDays(dayAt(new Date(), 'Asia/Karachi'), count);
const lastResult = answer => answer.body.results.at(-1);

describe.each(STORES)('on %s', store => {
  const server = serverOn(store);
  let owner, party, entry;
  beforeEach(async () => {
    ({owner, party, entry} = await stockedShop(server));
  });

  test('a pushed bill is pulled with its lines', async () => {
    const sale = entry('creditSale');
    await push(owner, sale);
    expect(await pulledOf(owner, sale)).toMatchObject([
      {table: 'entries', record: sale.payload, superseded: false},
    ]);
  });

  test('a brief answer has the record of an edit, and not of an op that adds one', async () => {
    const added = entry('youGot');
    const ops = [added, editOf(added, {note: 'Rice'})];
    const {body} = await owner.post('/sync/push', {ops, brief: true});
    expect(body.results.map(({record}) => record?.note)).toEqual([
      undefined,
      'Rice',
    ]);
  });

  test('an op that is sent many times, even at once, is stored once', async () => {
    const sale = entry('creditSale');
    const answers = await Promise.all(
      [1, 2, 3].map(() => push(owner, sale, sale)),
    );
    expect(answers.map(answer => lastResult(answer).status)).toEqual([
      'applied',
      'applied',
      'applied',
    ]);
    expect(await pulledOf(owner, sale)).toHaveLength(1);
  });

  test('who made a record comes from the token, whatever the payload says', async () => {
    const answer = await push(
      owner,
      partyOp({createdBy: randomUUID(), updatedBy: randomUUID()}),
    );
    const {id} = owner.me.member;
    expect(lastResult(answer).record).toMatchObject({
      createdBy: id,
      updatedBy: id,
    });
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

  test('a long pull comes in pages, each starting where the last ended', async () => {
    const {body: first} = await owner.get('/sync/pull?since=0&limit=3');
    const second = await pull(owner, first.since);
    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.changes, ...second.changes]).toEqual(
      (await pull(owner)).changes,
    );
  });

  describe('of two edits made from one version', () => {
    const rename = (name, minutes) =>
      editOf(party, {name, updatedAt: minutesAgo(minutes)});

    test('the later stands though it arrives first, and the other is kept as superseded', async () => {
      const answer = await push(
        owner,
        rename('Later', 5),
        rename('Earlier', 10),
      );
      expect(lastResult(answer)).toMatchObject({
        status: 'superseded',
        record: {name: 'Later'},
      });
      expect((await pulledOf(owner, party)).at(-1)).toMatchObject({
        superseded: true,
        record: {name: 'Earlier'},
      });
    });

    test('the later stands when it arrives last, and names the one that it overruled', async () => {
      const earlier = rename('Earlier', 10);
      await push(owner, earlier, rename('Later', 5));
      expect((await pulledOf(owner, party)).at(-1)).toMatchObject({
        current: true,
        overrules: earlier.id,
        record: {name: 'Later'},
      });
    });

    test('a tie goes to the later op', async () => {
      const answer = await push(
        owner,
        editOf(party, {name: 'First'}),
        editOf(party, {name: 'Second'}),
      );
      expect(lastResult(answer).record.name).toBe('Second');
    });

    test('one stamped next year can still be overruled', async () => {
      await push(owner, rename('Fast clock', -525_600));
      expect(
        lastResult(await push(owner, rename('Right clock', 0))).record.name,
      ).toBe('Right clock');
    });

    test.each(['first', 'last'])(
      'a void that arrives %s beats a later edit',
      async order => {
        const sale = entry('creditSale');
        const voiding = editOf(sale, {
          status: 'void',
          updatedAt: minutesAgo(10),
        });
        const editing = editOf(sale, {
          note: 'Edited',
          updatedAt: minutesAgo(5),
        });
        const race =
          order === 'first' ? [voiding, editing] : [editing, voiding];
        expect(lastResult(await push(owner, sale, ...race)).record.status).toBe(
          'void',
        );
      },
    );

    test("a clerk's later edit does not undo the owner's new opening balance", async () => {
      await push(
        await newClerk(server, owner, {parties: true}),
        rename('Bilal Khan', 5),
      );
      const answer = await push(
        owner,
        editOf(party, {openingBalance: 100, updatedAt: minutesAgo(10)}),
      );
      expect(lastResult(answer).record).toMatchObject({
        name: 'Bilal Khan',
        openingBalance: 100,
      });
    });
  });

  test('an edit made from the current version wins, though its clock is a year slow', async () => {
    const answer = await push(
      owner,
      editOf(party, {name: 'Slow clock', updatedAt: minutesAgo(525_600)}),
    );
    expect(lastResult(answer)).toMatchObject({
      status: 'applied',
      record: {name: 'Slow clock'},
    });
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

  test("a record with the id of another shop's leaves that one alone", async () => {
    await push(await server.newOwner(), editOf(party, {name: 'Taken over'}));
    expect(await pulledOf(owner, party)).toMatchObject([
      {record: {name: 'Bilal'}},
    ]);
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

  test('a stranger can neither push nor pull', async () => {
    const answers = [
      await push(server.stranger, partyOp()),
      await server.stranger.get('/sync/pull?since=0'),
    ];
    expect(answers.map(answer => answer.status)).toEqual([401, 401]);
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
