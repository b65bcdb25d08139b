import {addItemLine, freeLine, settle, withQuantity, withTotal} from './bills';

const sugar = id => ({...freeLine(id, 'Sugar', 165_00), itemId: 'sugar'});

test('a note larger than the bill pays it and leaves change', () => {
  expect(settle(380_00, 500_00)).toMatchObject({
    paid: 380_00,
    unpaid: 0,
    change: 120_00,
  });
});

test('0.350 kg at 128.50 comes to 44.98', () => {
  expect(withQuantity(freeLine('a', 'Rice', 128_50), 350).lineTotal).toBe(
    44_98,
  );
});

test('an item added twice makes one line of two', () => {
  expect(addItemLine([sugar('a')], sugar('b'))).toMatchObject([
    {qty: 2000, lineTotal: 330_00},
  ]);
});

test('adding an item again leaves its typed total alone', () => {
  const lines = addItemLine(
    [withTotal(sugar('a'), 'sale', 100_00)],
    sugar('b'),
  );
  expect(lines.map(line => line.lineTotal)).toEqual([100_00, 165_00]);
});
