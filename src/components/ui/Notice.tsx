import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import type {PropsWithChildren, ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Icon, type Glyph} from './Icon';
import {Text} from './Text';

export const WASHES = {
  plain: {box: 'border-border bg-ground', tone: 'label'},
  late: {box: 'border-late-border bg-late-wash', tone: 'late'},
  bad: {box: 'border-bad-border bg-bad-wash', tone: 'error'},
  good: {box: 'border-good-border bg-good-wash', tone: 'good'},
} as const;

export type Wash = keyof typeof WASHES;

interface Props extends PropsWithChildren {
  text: string;
  wash?: Wash;
  icon?: Glyph;
  onPress?(): void;
}

/** A sentence on a tinted strip. Children, such as a `TextButton`, go under it. */
export function Notice({
  text,
  wash = 'plain',
  icon = Info,
  onPress,
  children,
}: Props): ReactNode {
  const {box, tone} = WASHES[wash];
  const strip = `min-h-12 flex-row items-center gap-3 rounded-2xl border px-4 py-2.5 ${box}`;
  const content = (
    <>
      <Icon glyph={icon} tone={tone} />
      <View className="flex-1 items-start">
        <Text size="label" tone={tone} className="self-stretch">
          {text}
        </Text>
        {children}
      </View>
    </>
  );
  if (!onPress)
    return (
      <View aria-live="polite" className={strip}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${strip} active:opacity-70`}>
      {content}
      <Icon glyph={ChevronRight} tone={tone} size={18} directional />
    </Pressable>
  );
}
