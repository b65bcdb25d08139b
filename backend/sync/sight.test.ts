import {
  editOf,
  photoOp,
  pull,
  pulledOf,
  push,
  stockedShop,
} from '@test/support/ops';
import {serverOn, STORES} from '@test/support/server';
import {newClerk} from '@test/support/staff';

describe.each(STORES)('on %s', store => {
  const server = serverOn(store);
  let owner, party, item, cash, entry, sorts;
  beforeEach(async () => {
    ({owner, party, item, cash, entry, sorts} = await stockedShop(server));
  });
  const clerkWith = (...names) =>
    newClerk(
      server,
      owner,
      Object.fromEntries(names.map(name => [name, true])),
    );

  const oneOfEach = () =>
    Object.fromEntries(sorts.map(sort => [sort, entry(sort)]));

  test.each([
    ['sell', []],
    ['editDelete', []],
    ['parties', ['creditSale', 'youGot', 'youGave', 'letGo']],
    ['stock', ['creditSale', 'walkInSale', 'purchase', 'count']],
    [
      'reports',
      [
        'creditSale',
        'walkInSale',
        'purchase',
        'count',
        'youGot',
        'youGave',
        'letGo',
        'cashOut',
        'transfer',
      ],
    ],
  ])(
    "of the owner's entries and their photos, a clerk with %s is sent only %j",
    async (perm, seen) => {
      const entries = oneOfEach();
      await push(
        owner,
        ...Object.values(entries).flatMap(op => [op, photoOp(op)]),
      );
      const sent = JSON.stringify(await pull(await clerkWith(perm)));
      expect(
        sorts.filter(sort => sent.includes(entries[sort].payload.id)),
      ).toEqual(seen);
    },
  );

  test.each([
    ['sell', [0, 0, 0]],
    ['parties', [300_000, 0, 0]],
    ['stock', [0, 14_500, 0]],
    ['reports', [300_000, 14_500, 500_000]],
  ])(
    "a clerk with %s is sent a party's opening, an item's cost and a wallet's opening as %j",
    async (perm, figures) => {
      const clerk = await clerkWith(perm);
      const sent = async op => (await pulledOf(clerk, op))[0].record;
      expect([
        (await sent(party)).openingBalance,
        (await sent(item)).openingCost,
        (await sent(cash)).openingBalance,
      ]).toEqual(figures);
    },
  );

  test('a clerk is sent their own entry, and what the owner changes in it', async () => {
    const clerk = await clerkWith('sell');
    const sale = entry('walkInSale');
    await push(clerk, sale);
    await push(owner, editOf(sale, {status: 'void'}));
    expect(
      (await pulledOf(clerk, sale)).map(change => change.record.status),
    ).toEqual(['active', 'void']);
  });

  test('a refusal shows a clerk no more than a pull would', async () => {
    const clerk = await clerkWith('sell');
    const rent = entry('cashOut');
    await push(owner, rent);
    const shown = async op => (await push(clerk, op)).body.failed.record;
    expect(await shown(editOf(rent))).toBeNull();
    expect(await shown(editOf(rent, {total: -1}))).toBeNull();
    expect(await shown(editOf(party))).toMatchObject({openingBalance: 0});
  });

  test("repeating the owner's op shows a clerk nothing of it", async () => {
    const rent = entry('cashOut');
    await push(owner, rent);
    const {body} = await push(await clerkWith('sell'), rent);
    expect(body.results[0].record).toEqual({id: rent.payload.id, gone: true});
  });

  test("an entry that an edit takes out of a clerk's sight is pulled as gone, with none of its history", async () => {
    const payment = entry('youGot');
    await push(
      owner,
      payment,
      editOf(payment, {partyId: null, note: 'Private'}),
    );
    const pulled = await pulledOf(await clerkWith('parties'), payment);
    expect(pulled.map(change => change.record)).toEqual([
      {id: payment.payload.id, gone: true},
    ]);
  });

  test("an entry that an edit brings into a clerk's sight comes with its photo, and without its hidden past", async () => {
    const clerk = await clerkWith('parties');
    const rent = entry('cashOut');
    const photo = photoOp(rent);
    await push(owner, rent, photo);
    const {since} = await pull(clerk);
    await push(owner, editOf(rent, {partyId: party.payload.id, note: ''}));
    expect(await pulledOf(clerk, photo, since)).toHaveLength(1);
    expect(await pulledOf(clerk, rent)).toMatchObject([{record: {note: ''}}]);
  });
});
