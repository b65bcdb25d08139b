import {html} from '../html';

/**
 * In CSS pixels. The width is A4's at 96 to the inch, which Android prints as it is and iOS shrinks to fit.
 * The height stops short of A4's 1,122, which leaves the foot's margin as room to spare.
 */
export const PAGE = {width: 793, height: 1084, top: 44, side: 48};

export const FONT_SIZES = {
  hero: 36,
  shop: 25,
  heading: 18,
  body: 14,
  small: 12,
  label: 11,
};
export type FontSize = keyof typeof FONT_SIZES;

export const FRAME = {x: 16, y: 11, border: 2};
export const CELL = {x: 6, y: 7, border: 2};

const INK = '#0F172A';
const MUTED = '#475569';
const LINE = '#CBD5E1';
export const ACCENT = '#B05500';

/** Borders and dark text only, since iOS drops backgrounds. The fonts are Android's and iOS's own. */
// prettier-ignore
export const STYLES = html`<style>
@page { margin: 0 }
* { box-sizing: border-box }
body {
  margin: 0; width: ${PAGE.width}px; color: ${INK}; word-break: break-word; -webkit-text-size-adjust: none;
  font-family: Roboto, 'Helvetica Neue', 'Noto Nastaliq Urdu', 'Noto Naskh Arabic', 'Noto Sans Devanagari',
    'Kohinoor Devanagari', 'Noto Sans Bengali', 'Kohinoor Bangla', sans-serif;
}
img, svg { display: block }
table { width: 100%; border-spacing: 0 }
td, th { padding: 0; font-weight: inherit; text-align: inherit; vertical-align: middle }
.page { padding: ${PAGE.top}px ${PAGE.side}px 0 }
.page + .page { page-break-before: always }
.bold { font-weight: 700 }
.muted { color: ${MUTED} }
.late { color: #92400E }
.end { text-align: end }
.center { text-align: center }
.whole { white-space: nowrap }
.frame { padding: ${FRAME.y}px ${FRAME.x}px; border: 1px solid ${LINE}; border-radius: 10px }
.frame.accent { border: ${FRAME.border}px solid ${ACCENT} }
.rule { border-top: solid ${ACCENT} }
.rows { table-layout: fixed }
/* Units stand under units in Urdu too. */
.rows .end { text-align: right }
.head > th, .entry > td, .total > td { padding: ${CELL.y}px ${CELL.x}px }
.head > th { border-bottom: 1px solid ${INK} }
.entry > td { border-top: 1px solid ${LINE} }
.head + .entry > td { border-top: 0 }
.total > td { border: solid ${INK}; border-width: 1px 0 }
.open > td { padding-bottom: 0 }
.under > td { padding: 0 ${CELL.x}px }
.under.last > td { padding-bottom: ${CELL.y}px }
</style>`;
