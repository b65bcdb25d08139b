import fc from 'fast-check';

import {partyEffect} from '@domain/entries';
import {brokenRule} from '@domain/entryRules';
import {ATTACHMENT_KINDS} from '@domain/records';
import {walletMoves} from '@domain/wallets';
import {newEntry} from '@/data/blanks';
import {blankScan, movesBalance, movesWallet, scanSchema} from './scanForm';

const TODAY = '2026-12-31';
const MAKER = {newId: () => 'new', now: () => new Date(), today: () => TODAY};

const typedScan = (paper, typed) => ({
  ...blankScan(paper, [{id: 'cash', kind: 'cash'}], TODAY),
  amount: '1,200',
  ...typed,
});
const read = scan => scanSchema(scan, TODAY).safeParse(scan);
const fieldsOf = (paper, typed) => read(typedScan(paper, typed)).data.fields;
const problemsOf = (paper, typed) =>
  read(typedScan(paper, typed)).error.issues.map(issue => issue.message);

test("a supplier's invoice on credit is an unpaid purchase", () => {
  expect(fieldsOf('supplier_invoice', {partyId: 'madina'})).toMatchObject({
    kind: 'purchase',
    partyId: 'madina',
    total: 120_000,
    paid: 0,
    walletId: null,
    billNo: null,
  });
});

test('a handwritten bill that is paid now is a sale, and needs no customer', () => {
  expect(
    fieldsOf('handwritten', {terms: 'paid', billNo: ' 58 '}),
  ).toMatchObject({
    kind: 'sale',
    partyId: null,
    paid: 120_000,
    walletId: 'cash',
    billNo: '58',
  });
});

test("a voucher kept off everyone's balance forgets the party chosen earlier", () => {
  const typed = {
    direction: 'payment_out',
    onAccount: 'no',
    partyId: 'madina',
    note: 'Cartage',
  };
  expect(fieldsOf('voucher', typed)).toMatchObject({
    kind: 'payment_out',
    partyId: null,
    note: 'Cartage',
  });
});

test('a voucher with no party must say what it was for', () => {
  expect(
    problemsOf('voucher', {direction: 'payment_out', onAccount: 'no'}),
  ).toEqual(['cashbook.noteEmpty']);
});

test('a blank receipt is told all that it lacks at once', () => {
  expect(problemsOf('cash_receipt', {amount: ''})).toEqual([
    'scanner.directionNeeded',
    'scanner.partyNeeded',
    'problems.amountEmpty',
  ]);
});

test('whatever is chosen, the entry is sound and moves just what the form says it will', () => {
  const choices = fc.record({
    terms: fc.constantFrom('credit', 'paid'),
    direction: fc.constantFrom('payment_in', 'payment_out'),
    onAccount: fc.constantFrom('yes', 'no'),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...ATTACHMENT_KINDS),
      choices,
      (paper, chosen) => {
        const scan = typedScan(paper, {
          ...chosen,
          partyId: 'ali',
          note: 'Rent',
        });
        const entry = newEntry(MAKER, read(scan).data.fields);
        expect(brokenRule(entry)).toBeNull();
        expect(entry.partyId !== null && partyEffect(entry) !== 0).toBe(
          movesBalance(scan),
        );
        expect(walletMoves(entry).length > 0).toBe(movesWallet(scan));
      },
    ),
  );
});
