import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import {Icon} from '../ui/Icon';
import {WASHES} from '../ui/Notice';
import {Text} from '../ui/Text';
import {useBackupSummary} from './useBackupSummary';

/** Says at a glance whether the entries beside it are safe, and leads to Backup. */
export function BackupBadge(): ReactNode {
  const {navigate} = useNavigation();
  const {icon, wash, word} = useBackupSummary();
  const {tone} = WASHES[wash];
  return (
    <Pressable
      role="button"
      onPress={() => navigate('Backup')}
      className="min-h-11 flex-row items-center gap-1.5 active:opacity-60">
      <Icon glyph={icon} tone={tone} size={16} />
      <Text size="label" tone={tone}>
        {word}
      </Text>
    </Pressable>
  );
}
