import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from './Text';

/** Children go at the end of the line. */
export function SectionTitle({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactNode {
  return (
    <View className="mt-1 flex-row items-center gap-3">
      <Text role="heading" size="heading" className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
