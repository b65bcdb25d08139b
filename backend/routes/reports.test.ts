import {serveBooks} from '@dev/servedBooks';
import {newNumber} from '@test/support/numbers';
import {serverOn, STORES} from '@test/support/server';
import {openShop, rs, units} from '@test/support/shop';
import {linkedComputer, newClerk, refusal} from '@test/support/staff';
import {workedMonth} from '@test/support/workedMonth';

describe.each(STORES)('on %s', store => {
  const server = serverOn(store);
  let month;
  let owner;
  const read = async path => (await owner.get(path)).body;

  async function ownerOf({books}) {
    const phone = newNumber();
    await serveBooks(server, books, phone);
    return server.signedIn(phone);
  }

  beforeAll(async () => {
    month = await workedMonth();
    owner = await ownerOf(month);
  });

  test('receivables and payables are not netted', async () => {
    expect(await read('/reports/balances?to=2026-12-31')).toEqual({
      receivable: rs(2350),
      payable: rs(18_715),
      parties: [
        {partyId: month.madina.id, balance: rs(-15_940)},
        {partyId: month.nasreen.id, balance: rs(-2775)},
        {partyId: month.bilal.id, balance: rs(2350)},
      ],
    });
  });

  test('buckets are signed as balances are', async () => {
    expect((await read('/reports/ageing?to=2026-12-31')).parties).toEqual([
      {
        partyId: month.madina.id,
        buckets: [rs(-11_600), rs(-4340), 0, 0],
        pastDue: rs(-4340),
      },
      {
        partyId: month.bilal.id,
        buckets: [rs(1350), 0, rs(1000), 0],
        pastDue: rs(1000),
      },
      {partyId: month.nasreen.id, buckets: [rs(-2775), 0, 0, 0], pastDue: 0},
    ]);
  });

  test('a past day is aged as it stood then', async () => {
    expect(
      (await read('/reports/ageing?to=2026-12-15')).parties.map(
        party => party.buckets,
      ),
    ).toEqual([
      [rs(1350), rs(3000), 0, 0],
      [rs(-21_600), 0, 0, 0],
      [rs(-2775), 0, 0, 0],
    ]);
  });

  test('stock is valued at an average cost that is not rounded', async () => {
    expect(await read('/reports/stock?to=2026-12-31')).toEqual({
      value: rs(12_078.44),
      items: [
        {
          itemId: month.sugar.id,
          qty: units(60),
          avgCost: expect.closeTo(14_740.74),
          value: rs(8844.44),
        },
        {
          itemId: month.ghee.id,
          qty: units(6),
          avgCost: rs(539),
          value: rs(3234),
        },
      ],
    });
  });

  test('cash flow leaves transfers out, and wallets count them', async () => {
    expect(
      await read('/reports/cash-flow?from=2026-12-01&to=2026-12-31'),
    ).toEqual({
      moneyIn: rs(9823),
      moneyOut: rs(28_940),
      wallets: [
        {walletId: month.cash.id, opening: rs(20_000), closing: rs(5083)},
        {walletId: month.jazzCash.id, opening: rs(5000), closing: rs(800)},
      ],
    });
  });

  test("a supplier's statement is signed as the books are", async () => {
    expect(
      await read(
        `/parties/${month.madina.id}/statement?from=2026-12-01&to=2026-12-31`,
      ),
    ).toEqual({
      opening: rs(-10_000),
      closing: rs(-15_940),
      rows: [-11_600, -21_600, -20_940, -15_940].map(balance => ({
        entryId: expect.any(String),
        balance: rs(balance),
      })),
    });
  });

  test('a report that is read again counts what was pushed in between', async () => {
    const shop = await openShop();
    const {api, push} = await serveBooks(server, shop.books, newNumber());
    await api.get('/reports/balances');
    await shop.gave(await shop.addParty('Ali'), 100);
    await push();
    expect((await api.get('/reports/balances')).data.receivable).toBe(rs(100));
  });

  test("a bill that was moved to another party leaves the first one's statement", async () => {
    const shop = await openShop();
    const [ali, bilal] = [
      await shop.addParty('Ali'),
      await shop.addParty('Bilal'),
    ];
    await shop.edit(await shop.sell([['Tea', 1, 100]], {party: ali}), {
      partyId: bilal.id,
    });
    const {body} = await (
      await ownerOf(shop)
    ).get(`/parties/${ali.id}/statement`);
    expect(body).toEqual({opening: 0, closing: 0, rows: []});
  });

  test.each([
    'from=2026-12-31&to=2026-12-01',
    'to=2026-02-30',
    'to=31/12/2026',
    'from=1980-01-01',
    'to=',
  ])('the range %s is refused', async range => {
    expect(await owner.get(`/reports/cash-flow?${range}`)).toMatchObject(
      refusal(400, 'invalid'),
    );
  });

  test.each(['balances', 'ageing', 'stock', 'cash-flow'])(
    'a clerk with every other permission is refused /reports/%s',
    async name => {
      const clerk = await newClerk(server, owner, {
        sell: true,
        collect: true,
        parties: true,
        stock: true,
        editDelete: true,
      });
      expect(await clerk.get(`/reports/${name}`)).toMatchObject(
        refusal(403, 'forbidden'),
      );
    },
  );

  test('a clerk who only sells is refused a statement', async () => {
    const clerk = await newClerk(server, owner);
    expect(
      await clerk.get(`/parties/${month.bilal.id}/statement`),
    ).toMatchObject(refusal(403, 'forbidden'));
  });

  test("another shop's party has no statement", async () => {
    const other = await server.newOwner();
    expect(
      await other.get(`/parties/${month.bilal.id}/statement`),
    ).toMatchObject(refusal(404, 'not_found'));
  });

  test("a linked computer reads today's report", async () => {
    const computer = await linkedComputer(server, owner);
    expect((await computer.get('/reports/balances')).body.receivable).toBe(
      rs(2350),
    );
  });
});
