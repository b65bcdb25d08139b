import type {ReactNode} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';

import {colors} from '@/theme/colors';
import {MARK_SHAPES, MARK_SIDE} from '@/theme/mark';

export function Mark({size}: {size: number}): ReactNode {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${MARK_SIDE} ${MARK_SIDE}`}>
      <Rect
        width={MARK_SIDE}
        height={MARK_SIDE}
        rx={22}
        fill={colors.accent.DEFAULT}
      />
      {MARK_SHAPES.map(shape => (
        <Path key={shape.d} {...shape} />
      ))}
    </Svg>
  );
}
