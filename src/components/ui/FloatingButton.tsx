import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {FLOATING} from '@/theme/shadows';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  icon: Glyph;
  onPress(): void;
}

/** A list's main action. Give the `List` under it `underFloatingButton`. */
export function FloatingButton({label, icon, onPress}: Props): ReactNode {
  return (
    <View
      pointerEvents="box-none"
      className="absolute bottom-4 w-full items-end px-5">
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        style={FLOATING}
        className="min-h-14 flex-row items-center gap-2 rounded-full bg-accent px-5 active:bg-accent-pressed">
        <Icon glyph={icon} tone="white" />
        <Text size="strong" tone="white">
          {label}
        </Text>
      </Pressable>
    </View>
  );
}
