import {withQuantity} from '@domain/bills';
import {formatFor} from '@i18n/format';
import {TRANSLATORS} from '@i18n/translate';
import {openShop, rs, units} from '@test/support/shop';
import {readEntryWithHistory} from '@/data/entryHistory';
import {keepVersions} from '@/data/versions';
import {historySteps} from './historySteps';

const format = formatFor({
  language: 'en',
  currency: 'PKR',
  timeZone: 'Asia/Karachi',
  today: '2026-12-31',
});

/** Each step's title and changes, latest first. */
async function historyOf({books}, entry) {
  const colleagues = [
    {id: books.memberId, name: null, role: 'owner'},
    {id: 'clerk', name: 'Imran', role: 'staff'},
  ];
  const {versions} = await readEntryWithHistory(books, entry.id);
  return historySteps(versions, colleagues, TRANSLATORS.en, format).map(step =>
    [step.title, ...step.changes].map(text => text.replaceAll('\u00A0', ' ')),
  );
}

test('a changed quantity is told with the total that it changed', async () => {
  const shop = await openShop();
  const ghee = await shop.addItem('Ghee', 5, 500, {unit: 'tin'});
  const bill = await shop.sell([[ghee, 2, 575]], {
    party: await shop.addParty('Nasreen'),
  });
  await shop.edit(bill, {
    lines: [withQuantity(bill.lines[0], units(1))],
    total: rs(575),
  });
  expect(await historyOf(shop, bill)).toEqual([
    [
      'Edited by the owner',
      'Ghee: was 2 tin × 575 = 1,150, now 1 tin × 575 = 575',
      'Total: was Rs 1,150, now Rs 575',
    ],
    ['Written by the owner'],
  ]);
});

test('a line swapped for another is told as removed and added', async () => {
  const shop = await openShop();
  const bill = await shop.sell([['Rope', 1, 50]]);
  await shop.edit(bill, shop.billFields([['Soap', 2, 25]]));
  expect((await historyOf(shop, bill))[0]).toEqual([
    'Edited by the owner',
    'Rope removed: 1 × 50 = 50',
    'Soap added: 2 × 25 = 50',
  ]);
});

test('a payment moved between two parties of one name tells their numbers', async () => {
  const shop = await openShop();
  const first = await shop.addParty('Ali', {phone: '+923012345678'});
  const second = await shop.addParty('Ali', {phone: '+923017654321'});
  const payment = await shop.edit(await shop.got(first, 200), {
    partyId: second.id,
  });
  expect((await historyOf(shop, payment))[0][1]).toBe(
    'Party: was Ali · +92 301 2345678, now Ali · +92 301 7654321',
  );
});

test('a corrected stock count tells both quantities', async () => {
  const shop = await openShop();
  const count = await shop.count(
    await shop.addItem('Sugar', 0, 0, {unit: 'kg'}),
    60,
  );
  await shop.edit(count, {lines: [{...count.lines[0], qty: units(6)}]});
  expect((await historyOf(shop, count))[0][1]).toBe(
    'Quantity: was 60 kg, now 6 kg',
  );
});

test('voiding is told as voiding and nothing else', async () => {
  const shop = await openShop();
  const rent = await shop.void(await shop.cashOut('Rent', 15_000));
  expect((await historyOf(shop, rent))[0]).toEqual(['Voided by the owner']);
});

test("an edit that lost to another phone's says so, and the winner is not compared with it", async () => {
  const shop = await openShop();
  const rent = await shop.cashOut('Rent', 100);
  const lost = {
    ...rent,
    total: rs(150),
    versionId: 'lost',
    updatedBy: 'clerk',
    updatedAt: '2026-12-31T08:00:00.000Z',
  };
  await keepVersions(shop.books.db, [{record: lost, superseded: true}]);
  shop.setClock('2026-12-31T09:00:00Z');
  await shop.edit(rent, {total: rs(200), paid: rs(200)});
  expect(await historyOf(shop, rent)).toEqual([
    ['Edited by the owner', 'Amount: was Rs 100, now Rs 200'],
    [
      "A change by Imran lost to another phone's",
      'Amount: was Rs 100, now Rs 150',
    ],
    ['Written by the owner'],
  ]);
});
