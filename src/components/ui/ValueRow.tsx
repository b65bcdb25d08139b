import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text, type TextTone} from './Text';

interface Props {
  label: string;
  value: string;
  tone?: TextTone;
  /** For a total. */
  bold?: boolean;
}

/** A label at the start and its figure at the end. A figure too long to share the line drops below it. */
export function ValueRow({label, value, tone, bold}: Props): ReactNode {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-end gap-x-3">
      <Text
        size={bold ? 'strong' : 'body'}
        tone={bold ? 'ink' : 'label'}
        className="shrink grow basis-28"
        numberOfLines={3}>
        {label}
      </Text>
      <Text size={bold ? 'heading' : 'strong'} tone={tone}>
        {value}
      </Text>
    </View>
  );
}
