import fc from 'fast-check';

import {hear} from '@test/support/voice';
import {LANGUAGES} from '../languages';
import {LIMITS} from '../limits';
import {lexiconOf} from './lexicon';

const PARTIES = ['Asif Butt', 'Diya', 'Tapal Distributors', 'عبد الباقی', '🙂'];
const ITEMS = [
  'Sugar',
  'Surf',
  'Tapal tea',
  'Daal chana',
  'Daal masoor',
  'Atta 10 kg',
];

test.each([
  ['آصف کو 90 کی چینی دی', 'Sugar'],
  ['आसिफ को 90 का सर्फ दिया', 'Surf'],
  ['Asif ko 90 ki Tapal chai di', 'Tapal tea'],
  ['Asif ko 90 ki masoor daal di', 'Daal masoor'],
  ['Asif ko 90 ki daal di', null],
  ['Asif ko 10 kg chawal 90 ke diye', null],
])('the item of "%s" is %s', (sentence, itemId) => {
  expect(hear('ur', sentence, PARTIES, ITEMS)).toEqual({
    partyId: 'Asif Butt',
    candidates: [],
    amount: 9000,
    itemId,
    direction: 'gave',
  });
});

test.each([
  ['silence', ' '],
  ['nonsense', '%_" ؟؟ zxqv'],
  ['small talk', 'do minute ruko chai pi lo'],
  ['a very long transcript', 'Asif ko 90 diye '.repeat(100_000)],
])('%s gives an empty draft', (_, sentence) => {
  expect(hear('ur', sentence, PARTIES, ITEMS)).toEqual({
    partyId: null,
    candidates: [],
    amount: null,
    itemId: null,
    direction: null,
  });
});

test('no jumble of words or names makes the parser throw, or draft an amount that the book would refuse', () => {
  const word = fc.oneof(
    {arbitrary: fc.constantFrom(...lexiconOf('en').meanings.keys()), weight: 4},
    fc.constantFrom(...PARTIES, ...ITEMS, 'constructor'),
    fc.double().map(String),
    fc.string({unit: 'binary'}),
    fc.string({
      unit: fc
        .integer({min: 0x600, max: 0x9ff})
        .map(code => String.fromCharCode(code)),
    }),
  );
  const text = fc.array(word).map(words => words.join(' '));
  fc.assert(
    fc.property(
      fc.constantFrom(...LANGUAGES),
      text,
      text,
      (language, sentence, name) => {
        const {amount} = hear(language, sentence, [...PARTIES, name], ITEMS);
        return (
          amount === null ||
          (Number.isInteger(amount) && amount > 0 && amount <= LIMITS.amount)
        );
      },
    ),
    {numRuns: 2000},
  );
});
