import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon, type Glyph} from './Icon';

/** Stands for a thing in a row, as an `Avatar` does for a person. */
export function IconDisc({icon}: {icon: Glyph}): ReactNode {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-full bg-accent-wash">
      <Icon glyph={icon} tone="accent" />
    </View>
  );
}
