import fc from 'fast-check';
import * as bn from 'n2words/bn-BD';
import * as en from 'n2words/en-IN';
import * as hi from 'n2words/hi-IN';
import * as ur from 'n2words/ur-PK';

import {hear} from '@test/support/voice';
import {ROMAN_BENGALI} from './words/romanBengali';
import {ROMAN_HINDUSTANI} from './words/romanHindustani';
import {listed} from './words/vocabulary';

test.each(Object.entries({ur, hi, bn, en}))(
  'any sum up to the limit is read from its words in %s',
  (language, {toCardinal}) => {
    fc.assert(
      fc.property(fc.integer({min: 1, max: 999_999_999}), rupees => {
        expect(hear(language, toCardinal(rupees)).amount).toBe(rupees * 100);
      }),
    );
  },
);

test('no number is missing from the Roman counting, which would shift all those after it', () => {
  expect(listed(ROMAN_HINDUSTANI.counting)).toHaveLength(100);
  expect(listed(ROMAN_BENGALI.counting)).toHaveLength(100);
});

test.each([
  ['ur', 'sawa chhe sau', 625],
  ['ur', 'paune sau', 75],
  ['ur', 'سو دیے', 100],
  ['ur', 'ڈیڑھ کروڑ', 15_000_000],
  ['ur', '۸۴۰ روپے', 840],
  ['ur', 'teen sau pentees', 335],
  ['ur', '600 paise diye', 600],
  ['hi', 'saadhe aath hazaar', 8500],
  ['hi', 'पन्द्रह सौ अठ्ठाइस', 1528],
  ['hi', 'बारह रुपये पच्चीस पैसे', 12.25],
  ['hi', 'थ्री हंड्रेड फोर्टी फाइव', 345],
  ['bn', 'আড়াইশো', 250],
  ['bn', 'sare charsho taka', 450],
  ['bn', '৳১,২৫,০০০', 125_000],
  ['en', 'three and a half lakh', 350_000],
  ['en', 'four sixty', 460],
  ['en', 'Rs.96.50', 96.5],
])('in %s, "%s" is %d rupees', (language, sentence, rupees) => {
  expect(hear(language, sentence).amount).toBe(rupees * 100);
});

test.each([
  ['ur', '750 gram ghee 420 ka diya'],
  ['ur', '3 pepsi 420 udhaar'],
  ['hi', 'छह अंडे चार सौ बीस के दिए'],
  ['bn', 'দুটো সাবান ৪২০ টাকায় দিলাম'],
  ['en', 'sold 60 pencils for 420 on 12/3'],
])(
  'in %s, the price of "%s" is told from its quantity',
  (language, sentence) => {
    expect(hear(language, sentence).amount).toBe(42_000);
  },
);

test.each([
  ['a quantity', 'paanch kilo aata diya'],
  ['a rate', '2 kilo cheeni 160 rupaye kilo di'],
  ['two sums', '300 diye 400 diye'],
  ['a sum past the limit', 'do sau crore diye'],
  ['part of a paisa', '10.005 diye'],
  ['a figure with a stray comma', '12,50 diye'],
  ['the "do" of a request', 'udhaar chadha do'],
])('%s leaves the amount blank', (_, sentence) => {
  expect(hear('ur', sentence).amount).toBeNull();
});
