import type {ReactNode} from 'react';
import {View} from 'react-native';

import {initials} from '@domain/text';
import {AVATAR_COLORS} from '@/theme/colors';
import {Text} from './Text';

/** A name's initials, on the colour of its first letter, so that neighbours in a sorted list mostly differ. */
export function Avatar({name}: {name: string}): ReactNode {
  const {ground, ink} =
    AVATAR_COLORS[(name.codePointAt(0) ?? 0) % AVATAR_COLORS.length];
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-full"
      style={{backgroundColor: ground}}>
      <Text size="strong" allowFontScaling={false} style={{color: ink}}>
        {initials(name)}
      </Text>
    </View>
  );
}
