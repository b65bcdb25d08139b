/** Charts for paper. Bars are SVG, since iOS prints no backgrounds. */
import {directionOf} from '@domain/languages';
import {html, type Html} from '../html';
import {
  beside,
  framed,
  gap,
  stack,
  tallest,
  type Block,
} from '../layout/blocks';
import {aside, figure, label, text} from '../layout/text';
import type {Wording} from '../wording';
import type {Chart, RankChart, TimeChart, Tone} from './view';

/** Red is lighter than green, so that the two differ on a black and white printer. */
const FILLS = {
  good: '#15803D',
  bad: '#F87171',
  late: '#B05500',
  plain: '#E5952A',
};
const PLOT_HEIGHT = 110;
const THICKNESS = 8;

/** Places and sizes are shares of the drawing's own. */
function box(x: number, width: number, height: number, tone?: Tone): Html {
  return html`<rect
    x="${x}"
    y="${1 - height}"
    width="${width}"
    height="${height}"
    fill="${FILLS[tone ?? 'plain']}" />`;
}

/** As wide as the room that it is given, and mirrored for a reader who starts from the right. */
function drawing(height: number, boxes: Html[], {language}: Wording): Block {
  const turn = directionOf(language) === 'rtl' ? 'matrix(-1 0 0 1 1 0)' : '';
  return {
    width: THICKNESS,
    draw: width => ({
      height,
      html: html`<svg
        width="${Math.floor(width)}"
        height="${height}"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <g transform="${turn}">${boxes}</g>
      </svg>`,
    }),
  };
}

function ranks({bars}: RankChart, wording: Wording): Block[] {
  return bars.flatMap(bar => [
    gap(5),
    beside(
      {grow: text(wording.typed(bar.label), {size: 'small'})},
      gap(8),
      figure(bar.figure, {size: 'small', bold: true}),
    ),
    drawing(THICKNESS, [box(0, bar.share, 1, bar.tone)], wording),
  ]);
}

function overTime(
  {legend, peak, steps, ticks}: TimeChart,
  wording: Wording,
): Block[] {
  // Each step has a slot for each of its bars, and one more as the gap.
  const slots = legend.length + 1;
  const slot = 1 / (steps.length * slots);
  const boxes = steps.flatMap(({bars}, step) =>
    bars.map((bar, at) =>
      box((step * slots + at + 0.5) * slot, slot, bar.share, bar.tone),
    ),
  );
  const keys = legend.flatMap(({name, tone}) => [
    gap(14),
    drawing(THICKNESS, [box(0, 1, 1, tone)], wording),
    gap(5),
    aside(name),
  ]);
  const sides = (
    [['center'], [undefined, 'end'], [undefined, 'center', 'end']] as const
  )[ticks.length - 1];
  return [
    beside({grow: aside(peak)}, ...keys),
    gap(6),
    drawing(PLOT_HEIGHT, boxes, wording),
    gap(4),
    beside(...ticks.map((tick, at) => ({grow: aside(tick, sides[at])}))),
  ];
}

function chartBlock(chart: Chart, wording: Wording): Block {
  return stack(
    label(chart.title),
    ...(chart.kind === 'ranks'
      ? ranks(chart, wording)
      : overTime(chart, wording)),
  );
}

/** Side by side, in frames of one height. */
export function chartsBlock(charts: Chart[], wording: Wording): Block {
  const blocks = charts.map(chart => chartBlock(chart, wording));
  const evened = (block: Block): Block => ({
    width: block.width,
    draw(width) {
      const height = tallest(blocks.map(each => each.draw(width)));
      return {
        height,
        html: html`<div style="min-height:${height}px">
          ${block.draw(width).html}
        </div>`,
      };
    },
  });
  return beside(
    ...blocks.flatMap((block, at) => [
      at > 0 && gap(16),
      {grow: framed(evened(block))},
    ]),
  );
}
