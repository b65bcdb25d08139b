import fc from 'fast-check';

import {freeLine} from '@domain/bills';
import {lineAddsUp} from '@domain/lines';
import {afterTyping, lineFormSchema, typedLineOf} from './lineForm';

function typeInto(kind, price, ...typings) {
  return typings.reduce(
    (line, [figure, text]) =>
      afterTyping({...line, [figure]: text}, kind, figure),
    typedLineOf(freeLine('line', 'Sugar', price * 100), true),
  );
}

test('a weighed quantity gives the total', () => {
  expect(typeInto('sale', 165, ['qty', '۰.۷۵']).lineTotal).toBe('123.75');
});

test('100 of sugar gives its weight', () => {
  expect(typeInto('sale', 165, ['lineTotal', '100'])).toMatchObject({
    qty: '0.606',
    unitPrice: '165',
    lineTotal: '100',
  });
});

test("a carton's total stands when its count is typed afterwards", () => {
  expect(
    typeInto('purchase', 7, ['lineTotal', '1,000'], ['qty', '144']),
  ).toMatchObject({unitPrice: '6.94', lineTotal: '1,000'});
});

test('a total typed digit by digit for something with no price becomes its price', () => {
  expect(
    typeInto('sale', 0, ['lineTotal', '2'], ['lineTotal', '25']),
  ).toMatchObject({qty: '1', unitPrice: '25'});
});

test('typing over a worked-out weight makes the total follow again', () => {
  expect(
    typeInto('sale', 165, ['lineTotal', '100'], ['qty', '2']).lineTotal,
  ).toBe('330');
});

test('a line whose price was never typed is not accepted', () => {
  expect(
    lineFormSchema.safeParse(typeInto('sale', 0, ['qty', '2'])).success,
  ).toBe(false);
});

test('whatever is typed in whatever order, an accepted line adds up', () => {
  const typing = fc.tuple(
    fc.constantFrom('qty', 'unitPrice', 'lineTotal'),
    fc.oneof(
      fc.nat(500_000).map(hundredths => String(hundredths / 100)),
      fc.constantFrom('', '0', '12,50', '3'),
    ),
  );
  fc.assert(
    fc.property(
      fc.constantFrom('sale', 'purchase'),
      fc.array(typing),
      (kind, typings) => {
        const line = lineFormSchema.safeParse(typeInto(kind, 165, ...typings));
        fc.pre(line.success);
        expect(lineAddsUp(line.data)).toBe(true);
      },
    ),
  );
});
