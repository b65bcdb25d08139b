import fc from 'fast-check';

import {amountField} from './fields';
import {LIMITS} from './limits';
import {moneyText, readAmount} from './money';

test.each([
  ['250', 250_00],
  ['12.50', 12_50],
  ['12.5', 12_50],
  ['.5', 50],
  ['250.', 250_00],
  ['1,00,000', 100_000_00],
  ['100,000', 100_000_00],
  ['1 250', 1250_00],
  ['۲۵۰', 250_00],
  ['٢٥٠', 250_00],
  ['२५०', 250_00],
  ['২৫০', 250_00],
  ['۱۲٫۵۰', 12_50],
  ['Rs. 1,250/-', 1250_00],
  ['৳৫০০', 500_00],
  ['\u200f250\u00a0', 250_00],
])('"%s" typed as an amount is %i paisa', (typed, paisa) => {
  expect(amountField.parse(typed)).toBe(paisa);
});

test.each([
  ['', 'problems.amountEmpty'],
  ['0', 'problems.zero'],
  ['-5', 'problems.negative'],
  ['12,50', 'problems.ambiguousComma'],
  ['0,750', 'problems.ambiguousComma'],
  ['12.505', 'problems.amountTooPrecise'],
  ['1.000', 'problems.amountTooPrecise'],
  ['1e3', 'problems.notNumber'],
  ['1.2.3', 'problems.notNumber'],
  ['999,999,999.01', 'problems.amountTooLarge'],
  ['9'.repeat(400), 'problems.amountTooLarge'],
])('"%s" is refused as an amount, with %s', (typed, message) => {
  expect(
    amountField.safeParse(typed).error.issues.map(issue => issue.message),
  ).toEqual([message]);
});

test.each([
  [1234567_00, 'PKR', 'Rs\u00a01,234,567'],
  [1234567_50, 'INR', '₹12,34,567.50'],
  [100000_05, 'BDT', '৳1,00,000.05'],
  [-250_00, 'PKR', '−Rs\u00a0250'],
])('%i paisa in %s shows as %s', (paisa, currency, shown) => {
  expect(moneyText(paisa, currency)).toBe(shown);
});

test('any amount that the app shows reads back as itself', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: LIMITS.amount}),
      fc.constantFrom('PKR', 'INR', 'BDT'),
      (paisa, currency) => {
        expect(readAmount(moneyText(paisa, currency))).toEqual({
          value: paisa,
        });
      },
    ),
  );
});

test('whatever is typed gives whole paisa within the limit, or a message', () => {
  const typing = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string({unit: fc.constantFrom(...'0123456789۵५৫.,- /Rs')}),
  );
  fc.assert(
    fc.property(typing, typed => {
      const {data, error} = amountField.safeParse(typed);
      return error
        ? error.issues[0].message.startsWith('problems.')
        : Number.isInteger(data) && data > 0 && data <= LIMITS.amount;
    }),
    {numRuns: 5000},
  );
});
