import {billToBilal} from '@test/support/receipts';
import {openShop} from '@test/support/shop';
import {invoiceFor, pagesOf, wordsOf} from '@test/support/statements';

test('an invoice shows its lines, its discount, what was paid and what is left', async () => {
  const {shop, bill} = await billToBilal();
  expect(wordsOf(await invoiceFor(shop, bill))).toContain(
    '1 Sugar 5 kg 165 825 Subtotal 825 Less discount Rs 25 Bill total Rs 800 Paid · Cash Rs 300 Left on this bill Rs 500',
  );
});

test('a purchase says that the shop paid', async () => {
  const shop = await openShop();
  const purchase = await shop.buy([['Rice', 10, 300]]);
  expect(wordsOf(await invoiceFor(shop, purchase))).toContain(
    'We paid · Cash Rs 3,000',
  );
});

test('the balances before and after a bill stay as they were after a later payment', async () => {
  const {shop, party, bill} = await billToBilal();
  await shop.got(party, 1000);
  expect(wordsOf(await invoiceFor(shop, bill))).toMatch(
    /BEFORE THIS BILL Rs 3,000 .* AFTER THIS BILL Rs 3,500/,
  );
});

test('a clerk who may not see balances makes an invoice without them', async () => {
  const {shop, bill} = await billToBilal();
  expect(wordsOf(await invoiceFor(shop, bill, false))).not.toMatch(
    /BALANCE|3,000/,
  );
});

test('a void bill says VOID and asks for nothing', async () => {
  const {shop, bill} = await billToBilal();
  await shop.void(bill);
  const words = wordsOf(await invoiceFor(shop, bill));
  expect(words).toContain('Bill A-101 VOID');
  expect(words).not.toMatch(/Left on this bill|BALANCE/);
});

test('a long walk-in bill carries its sum from page to page', async () => {
  const shop = await openShop();
  const bill = await shop.sell(Array(40).fill(['Tea', 1, 10]));
  const [first, second] = pagesOf(await invoiceFor(shop, bill));
  const sum = first.match(/Tea/g).length * 10;
  expect(first).toContain(`Carried to the next page ${sum}`);
  expect(second).toContain(`From the page before ${sum}`);
});
