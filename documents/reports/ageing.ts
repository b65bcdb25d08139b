import type {Paisa} from '@domain/money';
import {PARTY_TYPES, type PartyType} from '@domain/records';
import type {AgeingReport} from '@domain/reports/ageing';
import type {Wording} from '../wording';
import {figureColumns, moneyCell, namerOf, onDay, rankChart} from './parts';
import type {Cell, LeadFigure, Listing, RankChart, ReportView} from './view';

const AGES = [0, 1, 2, 3] as const;

export function bucketsChart(
  wording: Wording,
  title: string,
  buckets: readonly Paisa[],
): RankChart {
  return rankChart(
    wording,
    title,
    AGES.map(age => ({
      label: wording.t(`paper.age${age}`),
      amount: Math.abs(buckets[age]),
      tone: age > 0 ? 'late' : undefined,
    })),
  );
}

function debtors(
  report: AgeingReport,
  type: PartyType,
  wording: Wording,
): Listing {
  const {t} = wording;
  const debts = report[type];
  const nameOf = namerOf(wording, debts.parties);
  const figures = (
    buckets: readonly Paisa[],
    pastDue: Paisa,
    total: Paisa,
  ): Cell[] => [
    ...buckets.map(part => moneyCell(wording, Math.abs(part))),
    moneyCell(wording, Math.abs(pastDue), 'late'),
    moneyCell(wording, Math.abs(total)),
  ];
  const ageNames = AGES.map(age => t(`paper.age${age}`));
  return {
    title: t(`reports.owed_${type}`),
    isItemised: true,
    columns: [
      {head: t('common.name'), look: 'wide'},
      ...figureColumns(...ageNames, t('ledger.pastDue'), t('paper.total')),
    ],
    rows: debts.parties.map(party => ({
      key: party.id,
      cells: [
        {text: nameOf(party)},
        ...figures(party.buckets, party.pastDue, party.balance),
      ],
      behind: {kind: 'party', id: party.id},
    })),
    total: [
      {text: t('paper.total')},
      ...figures(debts.buckets, debts.pastDue, debts.total),
    ],
  };
}

export function ageingView(report: AgeingReport, wording: Wording): ReportView {
  const {t, format} = wording;
  const owing = PARTY_TYPES.filter(type => report[type].total > 0);
  const pastDue = (type: PartyType): LeadFigure => ({
    name: t(`reports.pastDue_${type}`),
    amount: format.money(report[type].pastDue),
    tone: report[type].pastDue > 0 ? 'late' : undefined,
  });
  return {
    title: t('reports.ageing'),
    ...onDay(wording, report.day),
    figures: PARTY_TYPES.map(pastDue),
    charts: owing.map(type =>
      bucketsChart(wording, t(`reports.age_${type}`), report[type].buckets),
    ),
    listings: () => owing.map(type => debtors(report, type, wording)),
    empty:
      owing.length > 0
        ? null
        : {title: t('ledger.nothingDue'), message: t('reports.nothingDueBody')},
  };
}
