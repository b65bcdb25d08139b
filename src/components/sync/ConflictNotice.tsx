import {useNavigation} from '@react-navigation/native';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type {ReactNode} from 'react';

import {useWords} from '@/hooks/useWords';
import {Notice} from '../ui/Notice';

export function ConflictNotice({entryId}: {entryId: string}): ReactNode {
  const t = useWords();
  const {navigate} = useNavigation();
  return (
    <Notice
      wash="late"
      icon={GitCompareArrows}
      text={t('sync.conflictTitle')}
      onPress={() => navigate('Conflict', {entryId})}
    />
  );
}
