import {bn} from './bn';
import {en} from './en';
import {hi} from './hi';
import {isolate, TRANSLATORS} from './translate';
import {ur} from './ur';

function blanksOf(messages) {
  return Object.entries(messages)
    .flatMap(([area, texts]) =>
      Object.entries(texts).map(
        ([name, text]) =>
          `${area}.${name} ${[...new Set(text.match(/{{\w+}}/g))].sort()}`,
      ),
    )
    .sort();
}

test.each(Object.entries({ur, hi, bn}))(
  'every %s message has the same blanks as its English',
  (_, messages) => {
    expect(blanksOf(messages)).toEqual(blanksOf(en));
  },
);

test('a name goes into a message as typed', () => {
  const name = 'A & B <Sons> {{x}} $t(common.save) $&';
  expect(TRANSLATORS.en('ledger.nameOwesYou', {name})).toBe(`${name} owes you`);
});

test('a phone number in an Urdu sentence is fenced, so its groups keep their order', () => {
  expect(
    TRANSLATORS.ur('auth.codeSentTo', {phone: '+92 301 2345678'}),
  ).toContain('\u2068+92 301 2345678\u2069');
});

test('a day and its time inside an Urdu sentence run from the right', () => {
  const moment = '\u2068آج\u2069 · \u20684:05 pm\u2069';
  expect(isolate(moment, 'ur')).toBe(`\u2067${moment}\u2069`);
});
