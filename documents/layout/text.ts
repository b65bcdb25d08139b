import {html} from '../html';
import type {Block, Drawn} from './blocks';
import {lineCount, textWidth} from './measure';
import {FONT_SIZES, type FontSize} from './styles';

export interface TextStyle {
  size?: FontSize;
  bold?: boolean;
  tone?: 'muted' | 'late';
  align?: 'end' | 'center';
}

const URDU_LETTER = /[\u0600-\u06FF]/;

/** Set in pixels, so that no font can change it. Nastaliq climbs far above its line. */
function lineHeightOf(words: string, size: FontSize): number {
  return Math.round(FONT_SIZES[size] * (URDU_LETTER.test(words) ? 2.1 : 1.4));
}

function drawLines(
  words: string,
  {size = 'body', bold, tone, align}: TextStyle,
  fit: {lines: number; fontSize: number; whole?: boolean},
): Drawn {
  const lineHeight = lineHeightOf(words, size);
  const classes = [bold && 'bold', tone, align, fit.whole && 'whole']
    .filter(Boolean)
    .join(' ');
  const style = `font-size:${fit.fontSize}px;line-height:${lineHeight}px`;
  return {
    html: html`<div class="${classes}" style="${style}">${words}</div>`,
    height: fit.lines * lineHeight,
  };
}

/** Words that wrap. */
export function text(words: string, style: TextStyle = {}): Block {
  const fontSize = FONT_SIZES[style.size ?? 'body'];
  return {
    width: textWidth(words, fontSize),
    draw: width =>
      drawLines(words, style, {
        fontSize,
        lines: lineCount(words, fontSize, width),
      }),
  };
}

/** An amount or a date. It stays on one line, and gets smaller if it must. */
export function figure(words: string, style: TextStyle = {}): Block {
  const fullSize = FONT_SIZES[style.size ?? 'body'];
  const fullWidth = textWidth(words, fullSize);
  return {
    width: fullWidth,
    draw: width =>
      drawLines(words, style, {
        fontSize:
          width >= fullWidth
            ? fullSize
            : Math.floor((fullSize * width) / fullWidth),
        lines: 1,
        whole: true,
      }),
  };
}

/** The small words over a figure, a column or a section. */
export function label(words: string): Block {
  return text(words.toUpperCase(), {size: 'label', bold: true, tone: 'muted'});
}

export function aside(words: string, align?: TextStyle['align']): Block {
  return text(words, {size: 'small', tone: 'muted', align});
}
