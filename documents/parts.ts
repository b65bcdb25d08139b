/** Sections that statements, invoices and reports have in common. */
import type {Paisa} from '@domain/money';
import type {Party, Shop} from '@domain/records';
import {whoOwes} from './balanceWords';
import {beside, framed, stack, type Block} from './layout/blocks';
import {aside, figure, label, text} from './layout/text';
import type {Wording} from './wording';

export interface NamedFigure {
  name: string;
  amount: string;
}

export function addressee(
  over: string,
  party: Party,
  {format, typed}: Wording,
): Block {
  return stack(
    label(over),
    text(typed(party.name), {size: 'heading', bold: true}),
    party.phone !== null && figure(format.phone(party.phone)),
  );
}

/** The one figure that a document is about. */
export function headline(
  {name, amount}: NamedFigure,
  ...under: (Block | false | null)[]
): Block {
  return framed(
    stack(
      text(name, {align: 'end'}),
      figure(amount, {size: 'hero', bold: true, align: 'end'}),
      ...under,
    ),
    'accent',
  );
}

/** A party's balance, with who owes whom under it. */
export function namedBalance(
  name: string,
  account: {shop: Shop; party: Party},
  balance: Paisa,
  wording: Wording,
): Block {
  return stack(
    label(name),
    figure(wording.format.money(Math.abs(balance)), {
      size: 'heading',
      bold: true,
    }),
    aside(whoOwes(account, balance, wording)),
  );
}

/** A few figures in a row, each under its name. */
export function figureStrip(figures: NamedFigure[]): Block {
  return framed(
    beside(
      ...figures.map(({name, amount}) => ({
        grow: stack(
          figure(name, {size: 'small', tone: 'muted'}),
          figure(amount, {size: 'heading', bold: true}),
        ),
      })),
    ),
  );
}
