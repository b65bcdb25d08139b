import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Icon, type Glyph} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  icon: Glyph;
  onPress(): void;
  detail?: string;
  danger?: boolean;
}

/** A row of a `RowGroup` that leads somewhere. */
export function MenuRow({
  label,
  icon,
  onPress,
  detail,
  danger,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-pressed">
      <View
        className={`h-9 w-9 items-center justify-center rounded-xl ${danger ? 'bg-bad-wash' : 'bg-accent-wash'}`}>
        <Icon glyph={icon} tone={danger ? 'bad' : 'accent'} size={18} />
      </View>
      <View className="flex-1">
        <Text size="strong" tone={danger ? 'bad' : 'ink'}>
          {label}
        </Text>
        {detail ? (
          <Text size="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {!danger && (
        <Icon glyph={ChevronRight} tone="muted" size={18} directional />
      )}
    </Pressable>
  );
}
