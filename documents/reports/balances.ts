import type {BalancesReport} from '@domain/reports/balances';
import {balanceSide} from '@i18n/describe';
import type {Wording} from '../wording';
import {figureColumns, moneyCell, MOST_BARS, onDay, rankChart} from './parts';
import type {Listing, RankChart, ReportView} from './view';

const SIDES = [
  {side: 'receivable', sign: 1, tone: 'good'},
  {side: 'payable', sign: -1, tone: 'bad'},
] as const;
type Side = (typeof SIDES)[number];

function partiesOn(
  {parties}: BalancesReport,
  sign: number,
): BalancesReport['parties'] {
  return parties.filter(party => Math.sign(party.balance) === sign);
}

function largest(
  report: BalancesReport,
  {side, sign, tone}: Side,
  wording: Wording,
): RankChart {
  return rankChart(
    wording,
    wording.t(`reports.largest_${side}`),
    partiesOn(report, sign)
      .slice(0, MOST_BARS)
      .map(party => ({
        label: party.name,
        amount: Math.abs(party.balance),
        tone,
      })),
  );
}

function everyone(
  report: BalancesReport,
  {side, sign, tone}: Side,
  wording: Wording,
): Listing {
  const {t, format} = wording;
  return {
    title: t(`ledger.${side}`),
    columns: [
      {head: t('common.name'), look: 'wide'},
      {head: t('common.phone')},
      {head: t('paper.details')},
      ...figureColumns(t('common.amount')),
    ],
    rows: partiesOn(report, sign).map(({id, name, phone, type, balance}) => {
      const number = phone ? format.phone(phone) : '';
      const standing = format.parts(
        t(`ledger.${type}`),
        balanceSide(type, balance, t),
      );
      return {
        key: id,
        cells: [
          {text: name},
          {text: number},
          {text: standing},
          moneyCell(wording, Math.abs(balance), tone),
        ],
        summary: format.parts(standing, number),
        behind: {kind: 'party', id},
      };
    }),
    total: [
      {text: t('paper.total')},
      {text: ''},
      {text: ''},
      moneyCell(wording, report[side], tone),
    ],
  };
}

export function outstandingFigures(
  report: BalancesReport,
  {t, format}: Wording,
): ReportView['figures'] {
  return SIDES.map(({side, tone}) => ({
    name: t(`ledger.${side}`),
    amount: format.money(report[side]),
    tone: report[side] > 0 ? tone : undefined,
  }));
}

export function balancesView(
  report: BalancesReport,
  wording: Wording,
): ReportView {
  const {t} = wording;
  const owing = SIDES.filter(({side}) => report[side] > 0);
  return {
    title: t('reports.balances'),
    ...onDay(wording, report.day),
    figures: outstandingFigures(report, wording),
    charts: owing.map(side => largest(report, side, wording)),
    listings: () => owing.map(side => everyone(report, side, wording)),
    empty:
      owing.length > 0
        ? null
        : {title: t('ledger.nothingDue'), message: t('reports.nothingDueBody')},
  };
}
