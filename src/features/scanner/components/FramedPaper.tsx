import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';

import {colors} from '@/theme/colors';

const CORNERS =
  'M4 28V14Q4 4 14 4h14M112 4h14q10 0 10 10v14M136 132v14q0 10-10 10h-14M28 156H14q-10 0-10-10v-14';
const TORN_PAPER = 'M30 22h80v116l-10-6-10 6-10-6-10 6-10-6-10 6-10-6-10 6z';
const LINES = 'M43 62h32m12 0h10M43 76h24m20 0h10M43 90h29m15 0h10';
const HEADING_AND_TOTAL = 'M54 41h32M77 112h20';

/** A drawing of a bill inside a camera's frame. */
export function FramedPaper(): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={140} height={160}>
        <Path d={TORN_PAPER} fill={colors.white} />
        <G fill="none" strokeLinecap="round" strokeWidth={5}>
          <Path d={CORNERS} stroke={colors.accent.light} />
          <Path d={LINES} stroke={colors.faint} />
          <Path d={HEADING_AND_TOTAL} stroke={colors.accent.DEFAULT} />
        </G>
      </Svg>
    </View>
  );
}
