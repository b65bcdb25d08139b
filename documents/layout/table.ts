import {sumOf} from '@domain/decimals';
import {html} from '../html';
import {present, tallest, type Block, type Drawn} from './blocks';
import type {Run, Strip} from './breakPages';
import {CELL} from './styles';
import {label} from './text';

export interface Column {
  head: string;
  /** One column is `wide`, and takes the room that the others leave. Figures stand at the `end`. */
  look?: 'wide' | 'end';
}

export interface Row {
  cells: Block[];
  /** Lines under the wide cell, such as a bill's items. */
  under?: Block[];
  /** Ruled off, and never alone at the top of a page. */
  isTotal?: boolean;
  /** The cells that end a page, and those that start the next, when the break comes after this row or inside it. */
  carry?(inside: boolean): {out: Block[]; in: Block[]};
}

export interface Table {
  columns: Column[];
  rows: Row[];
}

const LEAST_FIGURE_COLUMN = 76;
const LEAST_WIDE_COLUMN = 190;
/** Where the wide column is narrower than this, lines under it run on into the next. */
const LEAST_UNDER = 260;
/** A row that is taller, with its lines, may go on over the page. */
const MOST_KEPT_TOGETHER = 170;
const PADDING = 2 * CELL.x;

interface Grid {
  columns: Column[];
  widths: number[];
  wideAt: number;
}

function gridOf({columns, rows}: Table, width: number): Grid {
  const wideAt = columns.findIndex(column => column.look === 'wide');
  const wanted = columns.map(({head, look}, at) => {
    if (look === 'wide') return 0;
    const cells = rows.reduce(
      (most, row) => Math.max(most, row.cells[at].width),
      label(head).width,
    );
    return Math.max(
      cells + 2 * PADDING,
      look === 'end' ? LEAST_FIGURE_COLUMN : 0,
    );
  });
  const share = Math.min(
    1,
    (width - LEAST_WIDE_COLUMN) / sumOf(wanted, each => each),
  );
  const widths = wanted.map(each => Math.floor(each * share));
  widths[wideAt] = width - sumOf(widths, each => each);
  return {columns, widths, wideAt};
}

function drawCells(
  {columns, widths}: Grid,
  cells: Block[],
  look: string,
): Drawn {
  const parts = cells.map((cell, at) => cell.draw(widths[at] - PADDING));
  const drawn = parts.map(({html: inside}, at) => {
    const side = columns[at].look ?? '';
    return look === 'head'
      ? html`<th class="${side}" style="width:${widths[at]}px">${inside}</th>`
      : html`<td class="${side}">${inside}</td>`;
  });
  return {
    html: html`<tr class="${look}">
      ${drawn}
    </tr>`,
    height: tallest(parts) + 2 * CELL.y + CELL.border,
  };
}

function drawUnder(
  {widths, wideAt}: Grid,
  line: Block,
  isLast: boolean,
): Drawn {
  const spanned = widths.slice(
    wideAt,
    wideAt + (widths[wideAt] < LEAST_UNDER ? 2 : 1),
  );
  const part = line.draw(sumOf(spanned, each => each) - PADDING);
  const before = widths.slice(0, wideAt).map(() => html`<td></td>`);
  return {
    html: html`<tr class="under ${isLast ? 'last' : ''}">
      ${before}
      <td colspan="${spanned.length}">${part.html}</td>
    </tr>`,
    height: part.height,
  };
}

interface RowStrip extends Strip {
  row: Row;
  endsRow: boolean;
}

function stripsOf(grid: Grid, row: Row, next: Row | undefined): RowStrip[] {
  const under = row.under ?? [];
  const entryLook = under.length > 0 ? 'entry open' : 'entry';
  const parts = [
    drawCells(grid, row.cells, row.isTotal ? 'total' : entryLook),
    ...under.map((line, at) => drawUnder(grid, line, at === under.length - 1)),
  ];
  const isShort = sumOf(parts, part => part.height) <= MOST_KEPT_TOGETHER;
  return parts.map((part, at) => {
    const endsRow = at === under.length;
    return {
      html: part.html,
      height: part.height,
      row,
      endsRow,
      staysWithNext: endsRow ? next?.isTotal : isShort || at === 0,
    };
  });
}

/** A table that is drawn afresh on each page, with its heads, since iOS does not repeat them. */
export function tableRun(table: Table, width: number): Run {
  const grid = gridOf(table, width);
  const heads = drawCells(
    grid,
    table.columns.map(column => label(column.head)),
    'head',
  );
  const strips = table.rows.flatMap((row, at) =>
    stripsOf(grid, row, table.rows.at(at + 1)),
  );

  function carried(breakAt: number, way: 'in' | 'out'): Drawn | null {
    if (breakAt === 0 || breakAt === strips.length) return null;
    const {row, endsRow} = strips[breakAt - 1];
    return row.carry
      ? drawCells(grid, row.carry(!endsRow)[way], 'entry')
      : null;
  }

  return {
    strips,
    slice(from, to) {
      const parts = present([
        heads,
        carried(from, 'in'),
        ...strips.slice(from, to),
        carried(to, 'out'),
      ]);
      return {
        html: html`<table class="rows">
          ${parts.map(part => part.html)}
        </table>`,
        height: sumOf(parts, part => part.height),
      };
    },
  };
}
