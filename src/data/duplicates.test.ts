import {openShop, rs} from '@test/support/shop';
import {findDuplicate} from './duplicates';

let shop, madina, earlier;
beforeEach(async () => {
  shop = await openShop();
  madina = await shop.addParty('Madina Traders', {type: 'supplier'});
  earlier = await shop.buy([['Sugar', 1, 1000]], {
    party: madina,
    billNo: 'INV-007',
    date: '2026-12-10',
  });
});

async function warningFor(fields) {
  const entry = {
    id: 'new',
    kind: 'purchase',
    partyId: madina.id,
    billNo: null,
    total: rs(5),
    date: '2026-12-31',
    ...fields,
  };
  return (await findDuplicate(shop.books, entry))?.reason;
}

test.each(['inv 7', 'INV/07', 'inv۷'])(
  'bill "%s" repeats INV-007',
  async billNo => {
    expect(await warningFor({billNo})).toBe('sameNumber');
  },
);

test("another supplier's bill of the same number is no repeat", async () => {
  const ravi = await shop.addParty('Ravi', {type: 'supplier'});
  expect(
    await warningFor({billNo: 'INV-007', partyId: ravi.id}),
  ).toBeUndefined();
});

test('the same total three days later warns', async () => {
  expect(await warningFor({total: rs(1000), date: '2026-12-13'})).toBe(
    'sameAmount',
  );
});

test('the same total four days later does not', async () => {
  expect(
    await warningFor({total: rs(1000), date: '2026-12-14'}),
  ).toBeUndefined();
});

test('a void bill never matches', async () => {
  await shop.void(earlier);
  expect(await warningFor({billNo: 'INV-007'})).toBeUndefined();
});

test('a bill being edited does not match itself', async () => {
  expect(await warningFor(earlier)).toBeUndefined();
});

test('paying a supplier the same amount twice warns', async () => {
  await shop.gave(madina, 500, shop.cash);
  expect(await warningFor({kind: 'payment_out', total: rs(500)})).toBe(
    'sameAmount',
  );
});
