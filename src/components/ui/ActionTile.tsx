import type {ReactNode} from 'react';
import {ActivityIndicator, Pressable, View} from 'react-native';

import {colors} from '@/theme/colors';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  icon: Glyph;
  onPress(): void;
  busy?: boolean;
}

/** One of a row of equal actions: an icon over a word or two. */
export function ActionTile({label, icon, onPress, busy}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5 rounded-2xl border border-border bg-white px-0.5 py-3 active:bg-pressed">
      <View className="h-6 justify-center">
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.accent.DEFAULT} />
        ) : (
          <Icon glyph={icon} tone="accent" size={22} />
        )}
      </View>
      <Text size="tag" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
