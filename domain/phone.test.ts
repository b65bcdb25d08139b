import fc from 'fast-check';

import {readPhone} from './phone';
import {e164Schema} from './schemas';

test.each([
  ['+92 0301 2345678', 'PK', '+923012345678'],
  ['0333-4455667', 'PK', '+923334455667'],
  ['۰۳۳۳ ۴۴۵۵۶۶۷', 'PK', '+923334455667'],
  ['0333\u200e 4455667', 'PK', '+923334455667'],
  ['९८७६५ ०१२३४', 'IN', '+919876501234'],
  ['+91\u202f98765\u202f01234', 'PK', '+919876501234'],
  ['০১৭১১-২২৩৩৪৪', 'BD', '+8801711223344'],
])('"%s" in %s is %s', (typed, country, e164) => {
  expect(readPhone(typed, country)).toBe(e164);
});

test.each(['', '0333-445566', '*111#', 'Ali'])(
  '"%s" is no phone number',
  typed => {
    expect(readPhone(typed, 'PK')).toBeNull();
  },
);

test('whatever is typed gives a number in E.164 form, or nothing', () => {
  const typing = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string({
      unit: fc.constantFrom(...'0123456789۳+-() '),
      minLength: 9,
      maxLength: 16,
    }),
  );
  fc.assert(
    fc.property(
      typing,
      typed => e164Schema.nullable().safeParse(readPhone(typed, 'PK')).success,
    ),
    {numRuns: 3000},
  );
});
