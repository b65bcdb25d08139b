/** What documents are built from. Each block gives its markup with its height, so pages can be broken before printing. */
import {sumOf} from '@domain/decimals';
import {html, type Html} from '../html';
import {FRAME} from './styles';

export interface Drawn {
  html: Html;
  /** The most that it takes, in CSS pixels. */
  height: number;
}

export interface Block {
  /** The width in which nothing of it wraps. */
  width: number;
  draw(width: number): Drawn;
}

export function present<T>(parts: readonly (T | false | null)[]): T[] {
  return parts.filter((part): part is T => part !== false && part !== null);
}

export function widest(blocks: readonly Block[]): number {
  return Math.max(0, ...blocks.map(block => block.width));
}

export function tallest(parts: readonly Drawn[]): number {
  return Math.max(...parts.map(part => part.height));
}

/** A picture, or anything else whose size is known. */
export function sized(width: number, height: number, markup: Html): Block {
  return {width, draw: () => ({html: markup, height})};
}

export const NOTHING = sized(0, 0, html``);

export function gap(size: number): Block {
  return sized(
    size,
    size,
    html`<div style="width:${size}px;height:${size}px"></div>`,
  );
}

export function rule(thickness: number): Block {
  return sized(
    0,
    thickness,
    html`<div class="rule" style="border-width:${thickness}px"></div>`,
  );
}

/** One under another. */
export function stack(...given: (Block | false | null)[]): Block {
  const blocks = present(given);
  return {
    width: widest(blocks),
    draw(width) {
      const parts = blocks.map(block => block.draw(width));
      return {
        html: html`${parts.map(part => part.html)}`,
        height: sumOf(parts, part => part.height),
      };
    },
  };
}

/** Side by side. A block takes its own width, and those given as `{grow}` share the rest equally. */
export function beside(
  ...given: (Block | {grow: Block} | false | null)[]
): Block {
  const cells = present(given);
  const growing = cells.filter(cell => 'grow' in cell).length;
  const taken = sumOf(cells, cell => ('grow' in cell ? 0 : cell.width));
  return {
    width: sumOf(cells, cell => ('grow' in cell ? cell.grow : cell).width),
    draw(width) {
      const parts = cells.map(cell => {
        if ('grow' in cell) {
          const part = cell.grow.draw((width - taken) / growing);
          return {
            ...part,
            html: html`<td style="width:${100 / growing}%">${part.html}</td>`,
          };
        }
        const part = cell.draw(cell.width);
        return {...part, html: html`<td class="whole">${part.html}</td>`};
      });
      return {
        html: html`<table role="presentation">
          <tr>
            ${parts.map(part => part.html)}
          </tr>
        </table>`,
        height: tallest(parts),
      };
    },
  };
}

export function framed(
  block: Block,
  look: 'plain' | 'accent' = 'plain',
): Block {
  const sides = 2 * (FRAME.x + FRAME.border);
  return {
    width: block.width + sides,
    draw(width) {
      const inside = block.draw(width - sides);
      return {
        html: html`<div class="frame ${look}">${inside.html}</div>`,
        height: inside.height + 2 * (FRAME.y + FRAME.border),
      };
    },
  };
}

/** Holds a width open, so that figures in lines above and below stand in a column. */
export function atLeast(least: number, block: Block): Block {
  return {
    width: Math.max(least, block.width),
    draw(width) {
      const inside = block.draw(width);
      return {
        html: html`<div style="min-width:${least}px">${inside.html}</div>`,
        height: inside.height,
      };
    },
  };
}
