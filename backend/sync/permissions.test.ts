import {OWNER_PERMS} from '@domain/members';
import {
  editOf,
  itemOp,
  minutesAgo,
  OPENING,
  partyOp,
  photoOp,
  push,
  shopOp,
  stockedShop,
  walletOp,
} from '@test/support/ops';
import {serverOn, STORES} from '@test/support/server';
import {newClerk} from '@test/support/staff';

describe.each(STORES)('on %s', store => {
  const server = serverOn(store);
  let owner, party, item, entry, sorts;
  beforeEach(async () => {
    ({owner, party, item, entry, sorts} = await stockedShop(server));
  });
  const clerkWith = (...names) =>
    newClerk(
      server,
      owner,
      Object.fromEntries(names.map(name => [name, true])),
    );

  /** The names of those of the ops that are taken. The rest must get 403. */
  async function taken(clerk, ops) {
    const names = [];
    for (const [name, op] of Object.entries(ops)) {
      const {status} = await push(clerk, op);
      if (status === 200) names.push(name);
      else expect(status).toBe(403);
    }
    return names;
  }
  const oneOfEach = () =>
    Object.fromEntries(sorts.map(sort => [sort, entry(sort)]));

  test.each([
    [[], []],
    [['sell'], ['creditSale', 'walkInSale', 'customer']],
    [
      ['collect'],
      [
        'youGot',
        'youGave',
        'cashOut',
        'customer',
        'owingCustomer',
        'supplier',
        'partyEdit',
      ],
    ],
    [['parties'], ['customer', 'owingCustomer', 'supplier', 'partyEdit']],
    [['stock'], ['purchase', 'count', 'item']],
    [['reports'], []],
    [['editDelete'], []],
  ])('a clerk with %j may write only %j', async (perms, allowed) => {
    const ops = {
      ...oneOfEach(),
      customer: partyOp(),
      owingCustomer: partyOp(OPENING),
      supplier: partyOp({type: 'supplier'}),
      partyEdit: editOf(party, {name: 'Bilal Khan'}),
      item: itemOp(),
    };
    expect(await taken(await clerkWith(...perms), ops)).toEqual(allowed);
  });

  test.each([
    ['reports', 'transfer'],
    ['editDelete', 'letGo'],
  ])('a clerk who collects needs %s too for a %s', async (perm, sort) => {
    const ops = {transfer: entry('transfer'), letGo: entry('letGo')};
    expect(await taken(await clerkWith('collect', perm), ops)).toEqual([sort]);
  });

  test('no clerk may delete a party, or change a wallet or the shop', async () => {
    const ops = {
      deleting: editOf(party, {deletedAt: minutesAgo(1)}),
      wallet: walletOp(),
      shop: shopOp(owner.me.shop, {name: 'Mine'}),
    };
    expect(
      await taken(await newClerk(server, owner, OWNER_PERMS), ops),
    ).toEqual([]);
  });

  test.each([
    [['sell'], []],
    [['sell', 'editDelete'], ['ownSale']],
    [
      ['sell', 'editDelete', 'reports'],
      ['ownSale', 'ownersSale'],
    ],
  ])('a clerk with %j may void only %j', async (perms, allowed) => {
    const clerk = await clerkWith(...perms);
    const [own, owners, purchase] = [
      entry('walkInSale'),
      entry('walkInSale'),
      entry('purchase'),
    ];
    await push(clerk, own);
    await push(owner, owners, purchase);
    const voidOf = op => editOf(op, {status: 'void'});
    expect(
      await taken(clerk, {
        ownSale: voidOf(own),
        ownersSale: voidOf(owners),
        purchase: voidOf(purchase),
      }),
    ).toEqual(allowed);
  });

  test('a retry is still answered as applied after its permission has gone', async () => {
    const clerk = await clerkWith('sell');
    const sale = entry('walkInSale');
    await push(clerk, sale);
    await owner.patch(`/members/${clerk.id}`, {perms: {sell: false}});
    expect((await push(clerk, sale)).body.results).toMatchObject([
      {status: 'applied'},
    ]);
  });

  test("opening figures outlast a clerk's edit that comes without them", async () => {
    const {body} = await push(
      await clerkWith('parties', 'stock'),
      editOf(party, {name: 'Bilal Khan', openingBalance: 0, openingDate: null}),
      editOf(item, {openingQty: 0, openingCost: 0}),
    );
    expect(body.results).toMatchObject([
      {record: {name: 'Bilal Khan', ...OPENING}},
      {record: {openingQty: 10_000, openingCost: 14_500}},
    ]);
  });

  test("a clerk's edit does not bring back a deleted party", async () => {
    const deletedAt = minutesAgo(10);
    await push(owner, editOf(party, {deletedAt}));
    const {body} = await push(
      await clerkWith('parties'),
      editOf(party, {updatedAt: minutesAgo(1)}),
    );
    expect(body.results).toMatchObject([{record: {deletedAt}}]);
  });

  test('a photo can be added only by one who could write its entry', async () => {
    const clerk = await clerkWith('sell', 'parties');
    const [sale, payment] = [entry('creditSale'), entry('youGot')];
    await push(owner, sale, payment);
    expect(
      await taken(clerk, {sale: photoOp(sale), payment: photoOp(payment)}),
    ).toEqual(['sale']);
  });
});
