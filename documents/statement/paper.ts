import type {HowToPay} from '@domain/howToPay';
import type {Paisa} from '@domain/money';
import type {Statement} from '@domain/statement';
import {html} from '../html';
import {beside, framed, gap, sized, stack, type Block} from '../layout/blocks';
import {aside, figure, label, text} from '../layout/text';
import {pagedHtml, type Paper} from '../pages';
import {addressee, figureStrip, headline} from '../parts';
import {pdfName} from '../pdfName';
import {qrCode} from '../qrCode';
import type {Wording} from '../wording';
import {
  ageingInWords,
  asOfWords,
  pastDueWords,
  standing,
  sumInWords,
} from './summaryWords';
import {entriesTable, unpaidTable} from './tables';

const QR_SIDE = 132;

function partyAndBalance(statement: Statement, wording: Wording): Block {
  const pastDue = pastDueWords(statement, wording);
  const asOf = asOfWords(statement, wording);
  const balance = headline(
    standing(statement, statement.closing, wording),
    pastDue !== null && text(pastDue, {bold: true, tone: 'late', align: 'end'}),
    asOf !== null && aside(asOf, 'end'),
  );
  return beside(
    {grow: addressee(wording.t('paper.for'), statement.party, wording)},
    gap(24),
    {grow: balance},
  );
}

function todaysBalance(
  statement: Statement,
  balance: Paisa,
  wording: Wording,
): Block {
  const {name, amount} = standing(statement, balance, wording);
  const today = wording.t('paper.today', {
    day: wording.format.fullDay(statement.madeOn),
  });
  return framed(
    beside(
      {grow: stack(label(today), text(name))},
      gap(16),
      figure(amount, {size: 'heading', bold: true}),
    ),
    'accent',
  );
}

function qrBlock(link: string): Block {
  const {size, path} = qrCode(link);
  return sized(
    QR_SIDE,
    QR_SIDE,
    html`<svg
      width="${QR_SIDE}"
      height="${QR_SIDE}"
      viewBox="0 0 ${size} ${size}"
      style="margin:auto">
      <path d="${path}" />
    </svg>`,
  );
}

function payment(
  {amount, ways, upiLink}: HowToPay,
  {t, format}: Wording,
): Block {
  const where = stack(
    label(t('paper.howToPay')),
    text(t(ways.length > 0 ? 'paper.atShopOr' : 'paper.atShop')),
    ...ways.map(way => text(format.parts(way.name, way.payTo), {bold: true})),
  );
  const scan =
    upiLink !== null &&
    stack(
      qrBlock(upiLink),
      aside(t('paper.scanToPay', {amount: format.money(amount)}), 'center'),
    );
  return framed(beside({grow: where}, scan));
}

export function statementPaper(
  statement: Statement,
  wording: Wording,
  logo: string | null,
): Paper {
  const {shop, party, period, madeOn, debt, balanceToday, howToPay} = statement;
  const {t, format} = wording;
  const heading = {
    shop,
    logo,
    title: t(`paper.statement_${party.type}`),
    when: format.period(period),
    note: t('paper.madeOn', {day: format.fullDay(madeOn)}),
    subject: t('paper.statementFor', {name: party.name}),
    lastWords: shop.closingLine,
  };
  const sections = [
    partyAndBalance(statement, wording),
    figureStrip(sumInWords(statement, wording)),
    // On the first page, so that no one pays an old balance.
    balanceToday !== null && todaysBalance(statement, balanceToday, wording),
    entriesTable(statement, wording),
    debt &&
      stack(
        label(t('paper.ageing')),
        gap(4),
        figureStrip(ageingInWords(debt, wording)),
      ),
    debt && unpaidTable(debt, party.type, wording),
    howToPay && payment(howToPay, wording),
  ];
  return {
    html: pagedHtml(heading, sections, wording),
    name: pdfName(shop.name, party.name, `${period.from} to ${period.to}`),
  };
}
