import {addDays} from '@domain/days';
import {spanAround, type CashFlowReport} from '@domain/reports/cashFlow';
import type {Wording} from '../wording';
import type {Bar, TimeChart, Tone} from './view';

/** Money in and out for each day or month of the period, with the quiet ones too. */
export function flowChart(
  {period, step, spans}: CashFlowReport,
  {t, format}: Wording,
): TimeChart {
  const peak = Math.max(
    ...spans.flatMap(span => [span.moneyIn, span.moneyOut]),
  );
  const bar = (tone: Tone, amount = 0): Bar => ({
    tone,
    share: amount / peak,
    figure: format.money(amount),
  });

  const steps: TimeChart['steps'] = [];
  for (
    let day = period.from;
    day <= period.to;
    day = addDays(spanAround(day, period).to, 1)
  ) {
    const span = spans.find(each => each.from === day);
    steps.push({
      label:
        step === 'day'
          ? format.day(day)
          : `${format.shortMonth(day)} ${day.slice(0, 4)}`,
      bars: [bar('good', span?.moneyIn), bar('bad', span?.moneyOut)],
    });
  }
  const last = steps.length - 1;
  return {
    kind: 'time',
    title: t(`reports.chart_${step}`),
    legend: [
      {name: t('cashbook.moneyIn'), tone: 'good'},
      {name: t('cashbook.moneyOut'), tone: 'bad'},
    ],
    peak: t('reports.highest', {amount: format.money(peak)}),
    steps,
    ticks: [...new Set([0, Math.floor(last / 2), last])].map(
      at => steps[at].label,
    ),
  };
}
