import fc from 'fast-check';

import {freeLine} from '@domain/bills';
import {brokenRule} from '@domain/entryRules';
import {LIMITS} from '@domain/limits';
import {blankBill} from './billForm';
import {billSchema} from './billSchema';

const read = typed =>
  billSchema('2026-12-31').safeParse({
    ...blankBill('bill', 'sale', [{id: 'cash', kind: 'cash'}]),
    ...typed,
  });
const rope = price => freeLine('rope', 'Rope', price);

test('with nothing typed as paid, a walk-in shopper has paid it all', () => {
  expect(read({amount: '500'}).data.fields).toMatchObject({
    paid: 500_00,
    walletId: 'cash',
  });
});

test('with nothing typed as paid, a customer takes it all on credit', () => {
  expect(read({amount: '500', partyId: 'bilal'}).data.fields).toMatchObject({
    paid: 0,
    walletId: null,
  });
});

test('a bill is its lines less the discount', () => {
  expect(
    read({lines: [rope(123_75)], discount: '0.75'}).data.fields.total,
  ).toBe(123_00);
});

test('change is handed back once the party is taken off the bill', () => {
  expect(
    read({amount: '800', paid: '1000', changeGoes: 'onAccount'}).data,
  ).toMatchObject({change: 200_00, onAccount: 0});
});

test.each([
  ['nothing in it', {}, 'amount', 'problems.amountEmpty'],
  [
    'part paid and no party',
    {amount: '500', paid: '300'},
    'partyId',
    'bills.partyNeeded_sale',
  ],
  [
    'an unclear comma',
    {amount: '500', paid: '12,50'},
    'paid',
    'problems.ambiguousComma',
  ],
  [
    'everything discounted',
    {amount: '500', discount: '500'},
    'discount',
    'bills.discountTooLarge',
  ],
  ['only free goods', {lines: [rope(0)]}, 'lines', 'bills.totalZero'],
  [
    'too large a total',
    {lines: [rope(LIMITS.amount), rope(1)]},
    'lines',
    'problems.amountTooLarge',
  ],
  [
    "tomorrow's date",
    {amount: '5', date: '2027-01-01'},
    'date',
    'problems.futureDay',
  ],
])('a bill with %s gets a message', (_, typed, field, message) => {
  expect(read(typed).error.issues).toMatchObject([{path: [field], message}]);
});

test("any bill that the form accepts keeps the book's rules", () => {
  const figure = fc.oneof(fc.constant(''), fc.nat(2000).map(String));
  const bills = fc.record({
    lines: fc.array(fc.nat(1000_00).map(rope), {maxLength: 3}),
    amount: figure,
    discount: figure,
    paid: figure,
    paidInFull: fc.boolean(),
    partyId: fc.constantFrom(null, 'bilal'),
  });
  fc.assert(
    fc.property(bills, typed => {
      const {success, data} = read(typed);
      fc.pre(success);
      expect(
        brokenRule({...data.fields, toWalletId: null, reason: null}),
      ).toBeNull();
    }),
  );
});
