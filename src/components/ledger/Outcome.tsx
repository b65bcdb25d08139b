import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

/** The box above a form's Save, whose `ValueRow`s say what saving would do. */
export function Outcome({children}: PropsWithChildren): ReactNode {
  return (
    <View className="gap-1.5 rounded-xl border border-border bg-ground px-4 py-3">
      {children}
    </View>
  );
}
