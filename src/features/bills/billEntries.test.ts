import {saveTypedBill, typedBill} from '@test/support/bills';
import {openShop, rs} from '@test/support/shop';
import {readVersions} from '@/data/versions';
import {typedBillOf} from './billForm';

test("a supplier's change left on account lowers what the shop owes", async () => {
  const shop = await openShop();
  const madina = await shop.addParty('Madina', {type: 'supplier'});
  await shop.got(madina, 500, 'goods');
  await saveTypedBill(
    shop,
    typedBill(shop, {
      kind: 'purchase',
      partyId: madina.id,
      amount: '800',
      paid: '1000',
      changeGoes: 'onAccount',
    }),
  );
  expect((await shop.accountOf(madina)).balance).toBe(rs(-300));
});

test('a bill opened and saved untouched gains no version', async () => {
  const shop = await openShop();
  const bill = await shop.sell([['Rope', 2, 150]], {
    party: await shop.addParty('Bilal'),
    discount: 10,
  });
  await saveTypedBill(shop, typedBillOf(bill, [shop.cash]));
  expect(await readVersions(shop.books.db, bill.id)).toHaveLength(1);
});

test('a walk-in sale moved to a customer stays paid', async () => {
  const shop = await openShop();
  const bilal = await shop.addParty('Bilal');
  const bill = await shop.sell([['Rope', 2, 150]]);
  await saveTypedBill(shop, {
    ...typedBillOf(bill, [shop.cash]),
    partyId: bilal.id,
  });
  expect((await shop.accountOf(bilal)).balance).toBe(0);
});

test('a bill voided while it was being edited is not saved', async () => {
  const shop = await openShop();
  const bill = await shop.sell([['Rope', 2, 150]]);
  await shop.void(bill);
  await expect(
    saveTypedBill(shop, typedBillOf(bill, [shop.cash])),
  ).rejects.toThrow('problems.alreadyVoid');
});
