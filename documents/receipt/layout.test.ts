import fc from 'fast-check';

import {wordingFor} from '@documents/wording';
import {hasReceipt} from '@domain/invoice';
import {LIMITS} from '@domain/limits';
import {subtotalOf} from '@domain/lines';
import {groupedAmount} from '@domain/money';
import {
  asOneLine,
  billToBilal,
  figuresOf,
  printed,
  receiptIn,
} from '@test/support/receipts';
import {openShop} from '@test/support/shop';
import {wordsOf} from '@test/support/statements';
import {paymentPaper} from './paymentPaper';
import {inPlainText} from './plainText';
import {ROLLS} from './rows';

const wordsOn = invoice => asOneLine(printed(invoice));
const withItem = (invoice, description) => ({
  ...invoice,
  lines: [{...invoice.lines[0], description}],
});

test('a receipt has the shop, the bill, its sums, the balance and the closing line', async () => {
  const {invoice} = await billToBilal();
  expect(printed(invoice)).toEqual([
    '       Noor General Store',
    '  Shop 14, Main Bazaar, Lahore',
    '        +92 300 1234567',
    '--------------------------------',
    'Bill A-101      31 December 2026',
    'Bilal',
    '--------------------------------',
    'Sugar',
    '5 kg x 165                   825',
    '--------------------------------',
    'Subtotal                  Rs 825',
    'Less discount              Rs 25',
    'Bill total                Rs 800',
    'Paid - Cash               Rs 300',
    'Left on this bill         Rs 500',
    '--------------------------------',
    'Balance after bill      Rs 3,500',
    'You owe Noor General Store',
    '--------------------------------',
    '   Thank you for your custom.',
  ]);
});

test('a private note is never on a receipt', async () => {
  const {invoice} = await billToBilal();
  expect(wordsOn(invoice)).not.toContain('Slow payer');
});

test('a clerk who may not see balances prints a receipt without one', async () => {
  const {shop, bill} = await billToBilal();
  expect(wordsOn(await figuresOf(shop, bill, false))).not.toMatch(
    /Balance|3,500/,
  );
});

test('a void bill says VOID and asks for nothing', async () => {
  const {shop, bill} = await billToBilal();
  await shop.void(bill);
  const words = wordsOn(await figuresOf(shop, bill));
  expect(words).toContain('VOID');
  expect(words).not.toMatch(/Left on this bill|Balance/);
});

test("a payment's receipt says what was paid, how, and the balance after it", async () => {
  const {shop, party} = await billToBilal();
  const payment = await shop.got(party, 1000, shop.cash, {reference: 'T77'});
  expect(wordsOn(await figuresOf(shop, payment))).toMatch(
    /Bilal Reference T77 -+ You paid - Cash Rs 1,000 -+ Balance after payment Rs 2,500 You owe/,
  );
});

test('paying more than is owed shows as an advance, with no minus sign', async () => {
  const {shop, party} = await billToBilal();
  const payment = await shop.got(party, 4000);
  expect(wordsOn(await figuresOf(shop, payment))).toContain(
    'payment Rs 500 Your advance',
  );
});

test("a supplier's receipt says that the shop paid", async () => {
  const shop = await openShop();
  const party = await shop.addParty('Madina Traders', {type: 'supplier'});
  await shop.buy([['Rice', 10, 300]], {party});
  const payment = await shop.gave(party, 1000, shop.cash);
  expect(wordsOn(await figuresOf(shop, payment))).toMatch(
    /We paid you - Cash Rs 1,000 .* Rs 2,000 Noor General Store owes you/,
  );
});

test('a void payment says VOID on the roll and in its PDF', async () => {
  const {shop, party} = await billToBilal();
  const payment = await shop.got(party, 1000);
  await shop.void(payment);
  const figures = await figuresOf(shop, payment);
  const pdf = paymentPaper(
    figures,
    wordingFor('en', figures.shop, figures.date),
    null,
  );
  expect(wordsOn(figures)).toContain('VOID This payment was cancelled.');
  expect(wordsOf(pdf)).toContain('VOID This payment was cancelled.');
});

test("the shop's own expense has no receipt", async () => {
  const shop = await openShop({cash: 500});
  expect(hasReceipt(await shop.cashOut('Tea', 50))).toBe(false);
});

test.each([
  ['INR', 'Rs 800'],
  ['BDT', 'Tk 800'],
  ['NPR', 'Rs 800'],
  ['LKR', 'Rs 800'],
])(
  'a total in %s goes out as the text %s, with no stray glyph',
  async (currency, total) => {
    const {invoice} = await billToBilal();
    expect(wordsOn({...invoice, shop: {...invoice.shop, currency}})).toContain(
      `Bill total ${total} `,
    );
  },
);

test.each(['چینی', 'चीनी', 'চিনি'])(
  'an item named %s is never sent as text',
  async name => {
    const {invoice} = await billToBilal();
    expect(inPlainText(receiptIn('en', withItem(invoice, name)))).toBeNull();
  },
);

test("a keyboard's curly apostrophe still prints as text", async () => {
  const {invoice} = await billToBilal();
  expect(printed(withItem(invoice, 'Lay’s'))).toContain("Lay's");
});

test("control characters in an item's name don't open the drawer or cut the paper", async () => {
  const {invoice} = await billToBilal();
  expect(
    printed(withItem(invoice, 'Tea\x1bp\x00\x1dV\x01\n\x7fbag')),
  ).toContain('Tea p V bag');
});

test('no line is wider than the paper, and every amount on the bill is whole on one line', async () => {
  const {invoice: usual} = await billToBilal();
  const amount = fc.integer({min: 1, max: LIMITS.amount});
  const text = maxLength =>
    fc.string({unit: 'binary-ascii', maxLength, size: 'max'});
  const line = fc.record({
    description: text(LIMITS.description),
    unit: text(LIMITS.unit),
    qty: fc.integer({min: 1, max: LIMITS.quantity}),
    unitPrice: amount,
    lineTotal: amount,
  });
  const bills = fc.record({
    lines: fc.array(line, {minLength: 1}),
    billNo: text(LIMITS.billNo),
    walletName: text(LIMITS.name),
    discount: amount,
    total: amount,
    paid: amount,
    left: amount,
    balance: fc.record({after: amount}),
    party: text(LIMITS.name).map(name => ({...usual.party, name})),
    shop: fc
      .record({
        name: text(LIMITS.name),
        address: text(LIMITS.address),
        closingLine: text(LIMITS.closingLine),
        currency: fc.constantFrom('PKR', 'INR', 'BDT'),
      })
      .map(fields => ({...usual.shop, ...fields})),
  });

  fc.assert(
    fc.property(bills, fc.constantFrom(58, 80), (bill, width) => {
      const lines = printed({...usual, ...bill}, width);
      const amounts = [
        ...bill.lines.flatMap(each => [each.unitPrice, each.lineTotal]),
        subtotalOf(bill.lines),
        bill.discount,
        bill.total,
        bill.paid,
        bill.left,
        bill.balance.after,
      ].map(each => groupedAmount(each, bill.shop.currency));

      expect(lines.filter(each => each.length > ROLLS[width].columns)).toEqual(
        [],
      );
      expect(lines.flatMap(each => each.split(' '))).toEqual(
        expect.arrayContaining(amounts),
      );
    }),
  );
});
