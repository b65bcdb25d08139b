import {TRANSLATORS} from '@i18n/translate';
import {photoNames} from './photoNames';

const namesOf = (...bills) =>
  photoNames(
    bills.map(([partyName, billNo]) => ({
      entry: {kind: 'purchase', date: '2026-12-03', partyName, billNo},
    })),
    TRANSLATORS.en,
  );

test("a shared photo is named for its bill's date, supplier and number", () => {
  expect(namesOf(['M/s Madina & Sons', 'INV/007'])).toEqual([
    '2026-12-03_M-s-Madina-Sons_INV-007.jpg',
  ]);
});

test("a bill's second page does not take the name of its first", () => {
  expect(namesOf(['مدینہ', null], ['مدینہ', null])).toEqual([
    '2026-12-03_مدینہ.jpg',
    '2026-12-03_مدینہ(2).jpg',
  ]);
});
