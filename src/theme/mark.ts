import {colors} from './colors';

/** Jamabaki's mark: an open account book, with what is paid on one page and what is left on the other. */
export const MARK_SHAPES = [
  {fill: colors.white, d: 'M17 27c11-3 21-2 29 4v43c-8-5-18-6-29-4z'},
  {fill: colors.accent.light, d: 'M79 27c-11-3-21-2-29 4v43c8-5 18-6 29-4z'},
  {fill: colors.accent.DEFAULT, d: 'M29.5 41h4v6h6v4h-6v6h-4v-6h-6v-4h6z'},
  {fill: colors.white, d: 'M56.5 43h16v4h-16zM56.5 51h16v4h-16z'},
];

/** The shapes stand on a square of this side, in the accent colour. */
export const MARK_SIDE = 96;
