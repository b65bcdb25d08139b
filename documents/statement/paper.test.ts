import fc from 'fast-check';

import {openShop, rs} from '@test/support/shop';
import {
  changeShop,
  pagesOf,
  paperOf,
  statementFor,
  wordingOf,
  wordsOf,
} from '@test/support/statements';
import {workedMonth} from '@test/support/workedMonth';
import {statementMessage} from './message';

async function shopWith(name, fields) {
  const shop = await openShop();
  return [shop, await shop.addParty(name, fields)];
}

const printed = async (...args) =>
  wordsOf(paperOf(await statementFor(...args)));

test("Bilal's December reads as the shop wrote it, without the void bill", async () => {
  const shop = await workedMonth();
  expect(pagesOf(paperOf(await statementFor(shop, shop.bilal)))).toEqual([
    [
      'NG Noor General Store Shop 14, Main Bazaar, Lahore +92 300 1234567',
      'Account statement 1–31 December 2026 Made on 31 December 2026',
      'FOR Bilal +92 301 2345678',
      'You owe Noor General Store Rs 2,350 Rs 1,000 of it is past due',
      'Opening 3,000 + Billed 1,750 − Paid 2,400 = Closing 2,350',
      'DATE DETAILS BILLED PAID BALANCE',
      '1 Dec Brought forward 3,000',
      '2 Dec Bill A-102 · Part paid · Cash 1,400 400 4,000',
      'Sugar 5 kg × 165 825 Ghee 1 tin × 575 575',
      '14 Dec Goods on credit 350 4,350',
      '20 Dec You paid · Cash 2,000 2,350',
      'Total 1,750 2,400 2,350',
      'HOW OLD THE BALANCE IS 0–30 days 1,350 31–60 days – 61–90 days 1,000 Over 90 days –',
      'DATE STILL UNPAID DUE LEFT',
      '17 Oct Opening balance 16 Nov · 45 days late 1,000',
      '2 Dec Bill A-102 1 Jan 2027 1,000',
      '14 Dec Goods on credit 13 Jan 2027 350',
      'HOW TO PAY At the shop Thank you for your custom.',
      'Noor General Store · +92 300 1234567 · Statement for Bilal Page 1 of 1',
    ].join(' '),
  ]);
});

test("a supplier's statement has its own wording", async () => {
  const shop = await workedMonth();
  const words = await printed(shop, shop.madina);
  expect(words).toContain('Noor General Store owes you Rs 15,940');
  expect(words).toContain(
    'Opening 10,000 + You billed 14,340 − We paid 8,400 = Closing 15,940',
  );
  expect(words).toContain('We paid you · Cash 5,000');
});

test('an advance of 500 and a bill of 300 leave an advance of 200, with nothing past due', async () => {
  const [shop, ali] = await shopWith('Ali');
  await shop.got(ali, 500, shop.cash, {date: '2026-06-01'});
  await shop.sell([['Tea', 1, 300]], {party: ali});
  const words = await printed(shop, ali);
  expect(words).toContain(
    'Your advance Rs 200 Opening advance 500 + Paid 0 − Billed 300 = Closing advance 200',
  );
  expect(words).not.toMatch(/past due|UNPAID|HOW TO PAY|−\d/);
});

test('a period with no entries and 700 owed is one page that says 700', async () => {
  const [shop, ali] = await shopWith('Ali', {
    openingBalance: rs(700),
    openingDate: '2026-01-01',
  });
  expect(pagesOf(paperOf(await statementFor(shop, ali)))).toEqual([
    expect.stringMatching(
      /You owe Noor General Store Rs 700 .* No entries in this period/,
    ),
  ]);
});

test('what was let go is told apart from what was paid', async () => {
  const [shop, ali] = await shopWith('Ali');
  await shop.gave(ali, 1020);
  await shop.got(ali, 1000);
  await shop.got(ali, 20, 'discount');
  expect(await printed(shop, ali)).toContain(
    'Nothing due Rs 0 Opening 0 + Billed 1,020 − Paid 1,000 − Let go 20 = Closing 0',
  );
});

test("a payment's reference is printed", async () => {
  const [shop, ali] = await shopWith('Ali');
  await shop.got(ali, 100, shop.cash, {reference: 'CHQ 4471'});
  expect(await printed(shop, ali)).toContain('Reference CHQ 4471');
});

test('a private note is not printed', async () => {
  const [shop, ali] = await shopWith('Ali');
  await shop.got(ali, 100, shop.cash, {note: 'slow payer'});
  expect(await printed(shop, ali)).not.toContain('slow payer');
});

test("0.35 at 128.50 is printed as 44.98, with the bill's discount under it", async () => {
  const [shop, ali] = await shopWith('Ali');
  await shop.sell([['Daal', 0.35, 128.5]], {party: ali, discount: 0.98});
  expect(await printed(shop, ali)).toContain(
    '44 44 Daal 0.35 × 128.50 44.98 Less discount 0.98',
  );
});

test('for a bill of 1,000 with 400 paid, the message says 600 as the page does', async () => {
  const [shop, ali] = await shopWith('Ali');
  await shop.addWallet('JazzCash', 'jazzcash', 0, {payTo: '0300 1234567'});
  await shop.sell([['Tea', 1, 1000]], {party: ali, paid: 400});
  const statement = await statementFor(shop, ali);
  expect(wordsOf(paperOf(statement))).toContain(
    'You owe Noor General Store Rs 600',
  );
  expect(
    statementMessage(statement, wordingOf(statement))
      .replaceAll('\u00A0', ' ')
      .split('\n\n'),
  ).toEqual([
    'Dear Ali,\nHere is your account for 1–31 December 2026.',
    'You owe Noor General Store: Rs 600',
    'How to pay\nJazzCash: 0300 1234567',
    'Thank you.\nNoor General Store · +92 300 1234567',
  ]);
});

describe('names with markup in them', () => {
  let paper;
  beforeAll(async () => {
    const [shop, party] = await shopWith('R/K "Stores"');
    await changeShop(shop, {name: 'A & B <Sons>'});
    paper = paperOf(await statementFor(shop, party));
  });

  test('are printed as typed', () => {
    expect(wordsOf(paper)).toContain(
      'A & B <Sons> · +92 300 1234567 · Statement for R/K "Stores"',
    );
  });

  test('give the file a valid name', () => {
    expect(paper.name).toBe('A-B-Sons_R-K-Stores_2026-12-01-to-2026-12-31.pdf');
  });
});

test("the longest Bengali names still fit in a file's name", async () => {
  const [shop, party] = await shopWith('ক'.repeat(80));
  await changeShop(shop, {name: 'খ'.repeat(80)});
  expect(
    Buffer.byteLength(paperOf(await statementFor(shop, party), 'bn').name),
  ).toBeLessThan(255);
});

test('a bill of 80 lines goes on over the page, under the heads and its balance', async () => {
  const [shop, ali] = await shopWith('Ali');
  await shop.sell(Array(80).fill(['Tea', 1, 10]), {party: ali});
  const [first, second] = pagesOf(paperOf(await statementFor(shop, ali)));
  expect(first).toContain('Tea 1 × 10 10 Carried to the next page 800');
  expect(second).toMatch(
    /^Noor General Store \+92 300 1234567 .* BALANCE Bill A-101, continued 800 Tea .* Statement for Ali Page 2 of/,
  );
});

test('a statement of over 2,000 pages is refused', async () => {
  const [shop, ali] = await shopWith('Ali');
  await shop.gave(ali, 10);
  const statement = await statementFor(shop, ali);
  expect(() =>
    paperOf({...statement, rows: Array(60_000).fill(statement.rows[0])}),
  ).toThrow('statements.pdfTooLong');
});

test('the pages hold every row exactly once, in order', () => {
  const bills = fc.array(fc.array(fc.nat(38), {minLength: 1, maxLength: 30}), {
    minLength: 1,
    maxLength: 30,
    size: 'max',
  });
  return fc.assert(
    fc.asyncProperty(
      bills,
      fc.constantFrom('en', 'ur', 'hi', 'bn'),
      async (wordCounts, language) => {
        const [shop, ali] = await shopWith('Ali');
        const marks = [];
        function mark() {
          marks.push(`[${marks.length}]`);
          return marks.at(-1);
        }
        for (const counts of wordCounts) {
          await shop.sell(
            counts.map(count => [mark() + ' daal'.repeat(count), 1, 10]),
            {party: ali},
          );
          await shop.got(ali, 5, shop.cash, {reference: mark()});
        }
        expect(
          wordsOf(paperOf(await statementFor(shop, ali), language)).match(
            /\[\d+\]/g,
          ),
        ).toEqual(marks);
      },
    ),
    {numRuns: 25},
  );
});
