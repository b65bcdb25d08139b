import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useWords} from '@/hooks/useWords';
import {Badge} from '../ui/Badge';
import {FigureRow} from '../ui/FigureRow';
import type {Glyph} from '../ui/Icon';
import {IconDisc} from '../ui/IconDisc';
import {Text} from '../ui/Text';
import {TextButton} from '../ui/TextButton';

interface Props {
  icon: Glyph;
  title: string;
  facts: string[];
  /** Null for the phone in the user's hand. */
  signOut: {label: string; onPress(): void} | null;
}

/** A phone or a computer that can open the books. */
export function DeviceRow({icon, title, facts, signOut}: Props): ReactNode {
  const t = useWords();
  return (
    <FigureRow before={<IconDisc icon={icon} />} title={title}>
      {facts.map(fact => (
        <Text key={fact} size="caption" tone="muted" numberOfLines={2}>
          {fact}
        </Text>
      ))}
      {signOut ? (
        <View className="-mb-2 items-start">
          <TextButton tone="bad" {...signOut} />
        </View>
      ) : (
        <View className="mt-1">
          <Badge wash="good" text={t('staff.thisPhone')} />
        </View>
      )}
    </FigureRow>
  );
}
