import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Mark} from './Mark';

/** Carries on from the native launch screen while the books open. */
export function Splash(): ReactNode {
  return (
    <View className="flex-1 items-center justify-center bg-ground">
      <Mark size={96} />
    </View>
  );
}
