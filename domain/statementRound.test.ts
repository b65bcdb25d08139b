import {hasHadTurn, roundOrder} from './statementRound';

test('the round lists only those who owe, past due first', () => {
  const parties = [
    {name: 'Ali', balance: 900, pastDue: 0},
    {name: 'Bilal', balance: 200, pastDue: 100},
    {name: 'Madina', balance: -500, pastDue: -500},
    {name: 'Nasreen', balance: 0, pastDue: 0},
  ];
  expect(roundOrder(parties).map(party => party.name)).toEqual([
    'Bilal',
    'Ali',
  ]);
});

test.each([
  ['today, though they have paid some since', '2027-01-02', 300, true],
  ['at the end of last month, for the same balance', '2026-12-31', 500, true],
  ['two days ago, for another balance', '2026-12-31', 800, false],
  ['a month ago', '2026-12-01', 500, false],
])('the tick of a party whose statement went %s', (_, day, balance, ticked) => {
  expect(hasHadTurn({day, balance: 500}, balance, '2027-01-02')).toBe(ticked);
});
