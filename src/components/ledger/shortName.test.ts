import {shortName} from './shortName';

test('an everyday name is said in full', () => {
  expect(shortName('Ravi Distributors')).toBe('Ravi Distributors');
});

test('a long name is cut after a whole word', () => {
  expect(shortName('Haji Muhammad Abdul Rehman and Sons')).toBe(
    'Haji Muhammad Abdul…',
  );
});

test('a long name with no spaces is still cut', () => {
  expect(shortName('a'.repeat(80))).toBe(`${'a'.repeat(20)}…`);
});
