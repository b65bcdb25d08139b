import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';

interface Props {
  label: string;
  /** It is narrowing the list. */
  on: boolean;
  /** What its sheet chooses. A chip without one is switched on and off by a tap. */
  chooses?: string;
  onPress(): void;
}

export function NarrowingChip({label, on, chooses, onPress}: Props): ReactNode {
  const tone = on ? 'white' : 'ink';
  const access = chooses
    ? ({role: 'button', 'aria-label': `${chooses}: ${label}`} as const)
    : ({role: 'checkbox', 'aria-label': label, 'aria-checked': on} as const);
  return (
    <Pressable
      {...access}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center active:opacity-70">
      <View
        className={`min-h-9 flex-row items-center gap-0.5 rounded-full border px-2.5 ${on ? 'border-accent bg-accent' : 'border-border bg-white'}`}>
        <Text size="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {chooses ? <Icon glyph={ChevronDown} tone={tone} size={14} /> : null}
      </View>
    </Pressable>
  );
}
