import {lineAddsUp, lineTotalOf, priceFor, quantityFor} from './lines';

test('0.350 kg at 128.50 is 44.98', () => {
  expect(lineTotalOf(350, 128_50)).toBe(44_98);
});

test('100 rupees of sugar at 165 is 0.606 kg', () => {
  expect(quantityFor(100_00, 165_00)).toBe(606);
});

test('a carton of 144 for 1,000 is 6.94 each', () => {
  expect(priceFor(1000_00, 144_000)).toBe(6_94);
});

test('a typed total stands, though the rounded price gives a little less', () => {
  expect(lineAddsUp({qty: 144_000, unitPrice: 6_94, lineTotal: 1000_00})).toBe(
    true,
  );
});

test('a total that no rounding explains does not add up', () => {
  expect(lineAddsUp({qty: 2000, unitPrice: 50_00, lineTotal: 101_00})).toBe(
    false,
  );
});
