import {searchParties} from './partySearch';
import {searchKey} from './text';

const finds = (name, typed) =>
  searchParties(
    [{id: '1', nameKey: searchKey(name), phone: '+923012345678'}],
    typed,
  ).length === 1;

test('a name is found by the start of any of its words, in any case', () => {
  expect(finds('Madina Traders', 'TRA mad')).toBe(true);
});

test('an Urdu name is found when typed on an Arabic keyboard', () => {
  expect(finds('عل\u06cc', 'عل\u064a')).toBe(true);
});

test('a Hindi letter is found whether or not its dot is composed', () => {
  expect(finds('\u095bाकिर', '\u091c\u093cाकिर')).toBe(true);
});

test('a number is found as it is dialled locally', () => {
  expect(finds('Bilal', '۰۳۰۱-234')).toBe(true);
});

test('another name is not found', () => {
  expect(finds('Bilal', 'Nasreen')).toBe(false);
});
