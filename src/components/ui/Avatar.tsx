import type {ReactNode} from 'react';
import {View} from 'react-native';

import {sumOf} from '@domain/decimals';
import {initials} from '@domain/text';
import {AVATAR_COLORS} from '@/theme/colors';
import {Text} from './Text';

/** A name's initials, always on the same colour. */
export function Avatar({name}: {name: string}): ReactNode {
  const {ground, ink} =
    AVATAR_COLORS[
      sumOf([...name], letter => letter.charCodeAt(0)) % AVATAR_COLORS.length
    ];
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
