import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

/** One line that scrolls sideways, from edge to edge of the screen. */
export function SideScroll({children}: PropsWithChildren): ReactNode {
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5">
        {children}
      </ScrollView>
    </View>
  );
}
