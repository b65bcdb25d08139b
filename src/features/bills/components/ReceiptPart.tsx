import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {colors} from '@/theme/colors';

/** Drawn, because iOS can't dash only one side of a border. */
export function TearLine(): ReactNode {
  return (
    <View aria-hidden className="h-0.5 px-4">
      <Svg width="100%" height={2}>
        <Line
          x1={0}
          y1={1}
          x2="100%"
          y2={1}
          stroke={colors.faint}
          strokeDasharray="5 4"
        />
      </Svg>
    </View>
  );
}

export function ReceiptPart({children}: PropsWithChildren): ReactNode {
  return (
    <>
      <TearLine />
      <View className="gap-2 px-4 py-3">{children}</View>
    </>
  );
}
