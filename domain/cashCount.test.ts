import {cashCorrection} from './cashCount';

test('a drawer that tallies needs no entry', () => {
  expect(cashCorrection(5000, 5000)).toBeNull();
});

test('what a drawer is short by is cash out', () => {
  expect(cashCorrection(5000, 4200)).toEqual({
    kind: 'payment_out',
    total: 800,
    paid: 800,
  });
});

test('an empty drawer that the book has below zero is made up by cash in', () => {
  expect(cashCorrection(-300, 0)).toEqual({
    kind: 'payment_in',
    total: 300,
    paid: 300,
  });
});
