import {colors} from '@/theme/colors';
import {MARK_SHAPES, MARK_SIDE} from '@/theme/mark';

interface Shape {
  fill: string;
  d: string;
}

/** Shapes on the mark's square, with a clear margin round it, in the mark's own units. */
export interface Drawing {
  shapes: Shape[];
  margin: number;
}

/** The mark on its square of the accent colour. */
export function onTile(cornerRadius: number): Shape[] {
  const r = cornerRadius;
  const edge = MARK_SIDE - 2 * r;
  const turn = `a${r} ${r} 0 0 1`;
  const d = `M${r} 0h${edge}${turn} ${r} ${r}v${edge}${turn} ${-r} ${r}h${-edge}${turn} ${-r} ${-r}v${-edge}${turn} ${r} ${-r}z`;
  return [{fill: colors.accent.DEFAULT, d}, ...MARK_SHAPES];
}

/** One path, so that an even-odd fill cuts the signs out of the pages. */
export const SILHOUETTE: Shape[] = [
  {fill: colors.white, d: MARK_SHAPES.map(shape => shape.d).join('')},
];

export function toSvg({shapes, margin}: Drawing): string {
  const side = MARK_SIDE + 2 * margin;
  const paths = shapes.map(
    ({fill, d}) => `<path fill="${fill}" fill-rule="evenodd" d="${d}"/>`,
  );
  return `<svg style="display:block" viewBox="${-margin} ${-margin} ${side} ${side}">${paths.join('')}</svg>`;
}

export function toVectorDrawable(
  {shapes, margin}: Drawing,
  dp: number,
): string {
  const side = MARK_SIDE + 2 * margin;
  const paths = shapes.map(
    ({fill, d}) =>
      `        <path android:fillColor="${fill}" android:fillType="evenOdd" android:pathData="${d}" />`,
  );
  return `<!-- Drawn by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${side}"
    android:viewportHeight="${side}">
    <group android:translateX="${margin}" android:translateY="${margin}">
${paths.join('\n')}
    </group>
</vector>
`;
}
