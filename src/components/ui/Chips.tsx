import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {SideScroll} from './SideScroll';
import {Text} from './Text';

export interface Choice<V> {
  value: V;
  label: string;
}

interface Props<V> {
  /** What is being chosen, for screen readers. */
  label: string;
  choices: readonly Choice<V>[];
  value: V | null;
  onChange(value: V): void;
  /** One line that scrolls from edge to edge of the screen, in place of wrapping. */
  scroll?: boolean;
}

/** Chooses one of a few. */
export function Chips<V extends string | number>({
  label,
  choices,
  value,
  onChange,
  scroll,
}: Props<V>): ReactNode {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${scroll ? '' : 'flex-wrap'}`}>
      {choices.map(choice => (
        <Chip
          key={choice.value}
          label={choice.label}
          chosen={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
  return scroll ? <SideScroll>{chips}</SideScroll> : chips;
}

function Chip({
  label,
  chosen,
  onPress,
}: {
  label: string;
  chosen: boolean;
  onPress(): void;
}): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      aria-label={label}
      onPress={onPress}
      className="min-h-11 max-w-72 justify-center py-1 active:opacity-70">
      <View
        className={`min-h-9 min-w-11 items-center justify-center rounded-full border px-3.5 ${chosen ? 'border-accent bg-accent' : 'border-border bg-white'}`}>
        <Text size="label" tone={chosen ? 'white' : 'ink'} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
