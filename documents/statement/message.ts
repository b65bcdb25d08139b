import type {Paisa} from '@domain/money';
import type {Statement} from '@domain/statement';
import type {Wording} from '../wording';
import {pastDueWords, standing} from './summaryWords';

/** A statement as a short text for a chat. */
export function statementMessage(
  statement: Statement,
  wording: Wording,
): string {
  const {shop, party, period, closing, balanceToday, madeOn, howToPay} =
    statement;
  const {t, format, typed} = wording;
  const ways = howToPay?.ways ?? [];

  function balanceLine(balance: Paisa): string {
    const {name, amount} = standing(statement, balance, wording);
    return balance === 0 ? name : `${name}: ${amount}`;
  }

  const paragraphs = [
    [
      t('paper.greeting', {name: party.name}),
      t('paper.messageIntro', {period: format.period(period)}),
    ],
    [balanceLine(closing), pastDueWords(statement, wording)],
    balanceToday === null
      ? []
      : [
          t('paper.today', {day: format.fullDay(madeOn)}),
          balanceLine(balanceToday),
        ],
    [
      ways.length > 0 && t('paper.howToPay'),
      ...ways.map(way => `${typed(way.name)}: ${typed(way.payTo)}`),
    ],
    [t('paper.thanks'), format.parts(shop.name, format.phone(shop.phone))],
  ];
  return paragraphs
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
