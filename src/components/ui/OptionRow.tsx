import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Icon} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  detail?: string;
  chosen: boolean;
  onPress(): void;
}

/** One choice among the rows of a `RowGroup`. */
export function OptionRow({label, detail, chosen, onPress}: Props): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2 active:bg-pressed">
      <View className="flex-1">
        <Text size="strong" tone={chosen ? 'accent' : 'ink'}>
          {label}
        </Text>
        {detail ? (
          <Text size="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon
        glyph={chosen ? CircleCheck : Circle}
        tone={chosen ? 'accent' : 'muted'}
      />
    </Pressable>
  );
}
