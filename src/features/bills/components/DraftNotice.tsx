import PencilLine from 'lucide-react-native/icons/pencil-line';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Notice} from '@/components/ui/Notice';
import {TextButton} from '@/components/ui/TextButton';
import {useWords} from '@/hooks/useWords';

interface Props {
  onSetAside(): void;
  onDiscard(): void;
}

export function DraftNotice({onSetAside, onDiscard}: Props): ReactNode {
  const t = useWords();
  return (
    <Notice wash="late" icon={PencilLine} text={t('bills.resumed')}>
      <View className="-mb-2 flex-row flex-wrap gap-x-5 self-stretch">
        <TextButton label={t('bills.setAside')} onPress={onSetAside} />
        <TextButton label={t('common.discard')} onPress={onDiscard} />
      </View>
    </Notice>
  );
}
