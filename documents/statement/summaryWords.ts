/** A statement's figures in its reader's words, for the page, the screen and the message alike. */
import type {Paisa} from '@domain/money';
import type {Debt, Statement} from '@domain/statement';
import type {MessageKey} from '@i18n/messages';
import {whoOwes} from '../balanceWords';
import type {NamedFigure} from '../parts';
import type {Wording} from '../wording';

export function standing(
  statement: Statement,
  balance: Paisa,
  wording: Wording,
): NamedFigure {
  return {
    name: whoOwes(statement, balance, wording),
    amount: wording.format.money(Math.abs(balance)),
  };
}

export function pastDueWords(
  {debt, closing}: Statement,
  {t, format}: Wording,
): string | null {
  if (!debt || debt.pastDue === 0) return null;
  return debt.pastDue === closing
    ? t('paper.allPastDue')
    : t('paper.partPastDue', {amount: format.money(debt.pastDue)});
}

/** Says which day the closing balance is of, where that is not today. */
export function asOfWords(
  {period, madeOn}: Statement,
  {t, format}: Wording,
): string | null {
  return period.to < madeOn
    ? t('paper.asOf', {day: format.fullDay(period.to)})
    : null;
}

/**
 * Opening + Billed − Paid = Closing. No figure is negative, so where there is an advance
 * the terms change sign and place, and the sum can still be done by hand.
 */
export function sumInWords(
  {party, opening, billed, paid, letGo, closing}: Statement,
  {t, format}: Wording,
): NamedFigure[] {
  const endsOwing = closing >= 0;
  const terms: {key: MessageKey; amount: Paisa; adds: boolean}[] = [
    {
      key: opening < 0 ? 'paper.openingAdvance' : 'paper.opening',
      amount: opening,
      adds: endsOwing ? opening >= 0 : opening <= 0,
    },
    {key: `paper.billed_${party.type}`, amount: billed, adds: endsOwing},
    {key: `paper.paid_${party.type}`, amount: paid, adds: !endsOwing},
  ];
  if (letGo > 0)
    terms.push({key: 'paper.letGo', amount: letGo, adds: !endsOwing});

  const named = (
    sign: string,
    key: MessageKey,
    amount: Paisa,
  ): NamedFigure => ({
    name: sign + t(key),
    amount: format.amount(Math.abs(amount)),
  });
  return [
    ...terms
      .filter(term => term.adds)
      .map((term, at) => named(at === 0 ? '' : '+ ', term.key, term.amount)),
    ...terms
      .filter(term => !term.adds)
      .map(term => named('− ', term.key, term.amount)),
    named('= ', endsOwing ? 'paper.closing' : 'paper.closingAdvance', closing),
  ];
}

const AGES = ['paper.age0', 'paper.age1', 'paper.age2', 'paper.age3'] as const;

export function ageingInWords(
  {buckets}: Debt,
  {t, format}: Wording,
): NamedFigure[] {
  return buckets.map((amount, at) => ({
    name: t(AGES[at]),
    amount: amount === 0 ? '–' : format.amount(amount),
  }));
}
