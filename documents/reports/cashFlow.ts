import {sumOf} from '@domain/decimals';
import type {CashFlowReport} from '@domain/reports/cashFlow';
import type {MoneyInAndOut} from '@domain/wallets';
import type {Wording} from '../wording';
import {flowChart} from './flowChart';
import {dayCell, figureColumns, moneyCell, toneOf} from './parts';
import type {Cell, LeadFigure, Listing, ReportView} from './view';

function inAndOutWords(
  {moneyIn, moneyOut}: MoneyInAndOut,
  {t, format}: Wording,
): string {
  return format.parts(
    moneyIn > 0 && t('reports.cameIn', {amount: format.amount(moneyIn)}),
    moneyOut > 0 && t('reports.wentOut', {amount: format.amount(moneyOut)}),
  );
}

function byFlow({period, flows}: CashFlowReport, wording: Wording): Listing {
  const {t} = wording;
  return {
    title: t('reports.byFlow'),
    columns: [
      {head: t('paper.details'), look: 'wide'},
      ...figureColumns(t('common.amount')),
    ],
    rows: flows
      .filter(({amount}) => amount !== 0)
      .map(({flow, amount}) => ({
        key: flow,
        cells: [
          {text: t(`reports.${flow}`)},
          moneyCell(wording, amount, toneOf(amount)),
        ],
        behind: {kind: 'moves', filter: {...period, flow}},
      })),
  };
}

const WALLET_FIGURES = [
  'opening',
  'moneyIn',
  'moneyOut',
  'transfers',
  'closing',
] as const;

export function byWallet(
  {period, wallets}: CashFlowReport,
  wording: Wording,
): Listing {
  const {t} = wording;
  return {
    title: t('reports.byWallet'),
    isItemised: true,
    columns: [
      {head: t('common.wallet'), look: 'wide'},
      ...figureColumns(
        t('reports.opening'),
        t('cashbook.moneyIn'),
        t('cashbook.moneyOut'),
        t('cashbook.transfers'),
        t('reports.closing'),
      ),
    ],
    rows: wallets.map(flow => ({
      key: flow.wallet.id,
      cells: [
        {text: flow.wallet.name},
        ...WALLET_FIGURES.map(name => moneyCell(wording, flow[name])),
      ],
      behind: {kind: 'moves', filter: {...period, walletId: flow.wallet.id}},
    })),
    total: [
      {text: t('paper.total')},
      ...WALLET_FIGURES.map(name =>
        moneyCell(
          wording,
          sumOf(wallets, flow => flow[name]),
        ),
      ),
    ],
  };
}

function bySpan(report: CashFlowReport, wording: Wording): Listing {
  const {t, format} = wording;
  const isDaily = report.step === 'day';
  const figures = ({moneyIn, moneyOut}: MoneyInAndOut): Cell[] => [
    moneyCell(wording, moneyIn),
    moneyCell(wording, moneyOut),
    moneyCell(wording, moneyIn - moneyOut, toneOf(moneyIn - moneyOut)),
  ];
  return {
    title: t(`reports.by_${report.step}`),
    columns: [
      {head: t('common.date'), look: 'wide'},
      ...figureColumns(
        t('cashbook.moneyIn'),
        t('cashbook.moneyOut'),
        t('reports.net'),
      ),
    ],
    rows: report.spans.map(({from, to, ...money}) => ({
      key: from,
      cells: [
        isDaily ? dayCell(wording, from) : {text: format.month(from)},
        ...figures(money),
      ],
      summary: inAndOutWords(money, wording),
      behind: isDaily
        ? {kind: 'moves', filter: {from, to}}
        : {kind: 'month', period: {from, to}},
    })),
    total: [{text: t('paper.total')}, ...figures(report)],
  };
}

function inAndOutFigures(
  {moneyIn, moneyOut}: MoneyInAndOut,
  {t, format}: Wording,
): LeadFigure[] {
  const net = moneyIn - moneyOut;
  return [
    {name: t('reports.net'), amount: format.money(net)},
    {
      name: t('cashbook.moneyIn'),
      amount: format.money(moneyIn),
      tone: toneOf(moneyIn),
    },
    {
      name: t('cashbook.moneyOut'),
      amount: format.money(moneyOut),
      tone: toneOf(-moneyOut),
    },
  ];
}

export function cashFlowView(
  report: CashFlowReport,
  wording: Wording,
): ReportView {
  const {t, format} = wording;
  const moved = report.spans.length > 0;
  return {
    title: t('reports.cashFlow'),
    period: report.period,
    when: format.period(report.period),
    figures: inAndOutFigures(report, wording),
    charts: moved ? [flowChart(report, wording)] : [],
    listings: () =>
      (moved ? [byFlow, byWallet, bySpan] : [byWallet]).map(listing =>
        listing(report, wording),
      ),
    empty: moved
      ? null
      : {title: t('reports.noFlowTitle'), message: t('reports.noFlowBody')},
  };
}
