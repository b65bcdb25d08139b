import type {ReactNode} from 'react';
import {View} from 'react-native';

import {WASHES, type Wash} from './Notice';
import {Text} from './Text';

export function Badge({
  text,
  wash = 'plain',
}: {
  text: string;
  wash?: Wash;
}): ReactNode {
  return (
    <View
      className={`max-w-full self-start rounded-xl border px-2 py-px ${WASHES[wash].box}`}>
      <Text size="tag" tone={WASHES[wash].tone}>
        {text}
      </Text>
    </View>
  );
}
