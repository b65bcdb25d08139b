import type {AccountRow} from '@domain/accountRows';
import type {Paisa} from '@domain/money';
import type {PartyType} from '@domain/records';
import type {Debt, Statement} from '@domain/statement';
import {balanceFigure} from '../balanceWords';
import {
  atLeast,
  beside,
  gap,
  NOTHING,
  widest,
  type Block,
} from '../layout/blocks';
import type {Row, Table} from '../layout/table';
import {aside, figure, text} from '../layout/text';
import type {Wording} from '../wording';
import {
  dueWords,
  rowItems,
  rowMeans,
  rowRemark,
  rowTitle,
  type ItemWords,
} from './rowWords';

const BOLD = {bold: true};
const LEAST_ITEM_AMOUNT = 58;
/** A longer "quantity × rate" wraps, so that the item's name keeps its room. */
const MOST_ITEM_SUM = 130;

function itemLines(items: ItemWords[]): Block[] {
  const sums = items.map(item => aside(item.sum, 'end'));
  const amounts = items.map(item => aside(item.amount, 'end'));
  const sumWidth = widest(sums);
  const amountWidth = Math.max(widest(amounts), LEAST_ITEM_AMOUNT);
  return items.map((item, at) =>
    beside(
      gap(10),
      {grow: aside(item.name)},
      sumWidth > MOST_ITEM_SUM ? {grow: sums[at]} : atLeast(sumWidth, sums[at]),
      atLeast(amountWidth, amounts[at]),
    ),
  );
}

function balanceCells(
  date: Block,
  words: string,
  balance: Paisa,
  wording: Wording,
): Block[] {
  return [
    date,
    text(words, {tone: 'muted'}),
    NOTHING,
    NOTHING,
    figure(balanceFigure(balance, wording)),
  ];
}

function entryRow(row: AccountRow, type: PartyType, wording: Wording): Row {
  const {t, format} = wording;
  const title = rowTitle(row, type, wording);
  const remark = rowRemark(row, wording);
  const amount = (paisa: Paisa): Block =>
    paisa === 0 ? NOTHING : figure(format.amount(paisa));
  return {
    cells: [
      figure(format.day(row.date)),
      text(format.parts(title, rowMeans(row, wording))),
      amount(row.billed),
      amount(row.paid),
      figure(balanceFigure(row.balance, wording)),
    ],
    under: remark
      ? [beside(gap(10), {grow: aside(remark)})]
      : itemLines(rowItems(row, wording)),
    carry: inside => ({
      out: balanceCells(NOTHING, t('paper.carriedOver'), row.balance, wording),
      in: balanceCells(
        NOTHING,
        inside ? t('paper.continued', {title}) : t('paper.fromLastPage'),
        row.balance,
        wording,
      ),
    }),
  };
}

function totalRow(
  {billed, paid, letGo, closing, rows}: Statement,
  wording: Wording,
): Row {
  const {t, format} = wording;
  const words =
    letGo > 0
      ? t('paper.totalWithLetGo', {amount: format.amount(letGo)})
      : t('paper.total');
  return {
    isTotal: true,
    cells: [
      NOTHING,
      text(rows.length > 0 ? words : t('paper.noEntries'), BOLD),
      figure(format.amount(billed), BOLD),
      figure(format.amount(paid + letGo), BOLD),
      figure(balanceFigure(closing, wording), BOLD),
    ],
  };
}

export function entriesTable(statement: Statement, wording: Wording): Table {
  const {
    party: {type},
    period,
    opening,
    rows,
  } = statement;
  const {t, format} = wording;
  return {
    columns: [
      {head: t('common.date')},
      {head: t('paper.details'), look: 'wide'},
      {head: t(`paper.billed_${type}`), look: 'end'},
      {head: t(`paper.paid_${type}`), look: 'end'},
      {head: t('paper.balance'), look: 'end'},
    ],
    rows: [
      {
        cells: balanceCells(
          figure(format.day(period.from)),
          t('paper.broughtForward'),
          opening,
          wording,
        ),
      },
      ...rows.map(row => entryRow(row, type, wording)),
      totalRow(statement, wording),
    ],
  };
}

export function unpaidTable(
  {unpaid}: Debt,
  type: PartyType,
  wording: Wording,
): Table {
  const {t, format} = wording;
  return {
    columns: [
      {head: t('common.date')},
      {head: t('paper.unpaid'), look: 'wide'},
      {head: t('paper.due'), look: 'end'},
      {head: t('paper.left'), look: 'end'},
    ],
    rows: unpaid.map(part => ({
      cells: [
        figure(format.day(part.row.date)),
        text(rowTitle(part.row, type, wording)),
        figure(
          dueWords(part, wording),
          part.daysLate > 0 ? {bold: true, tone: 'late'} : {},
        ),
        figure(format.amount(part.left)),
      ],
    })),
  };
}
