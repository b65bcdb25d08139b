import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {MessageKey} from '@i18n/messages';
import {useWords} from '@/hooks/useWords';
import {Blank} from './Blank';
import {Button} from './Button';

interface Props {
  message: MessageKey;
  onRetry(): void;
  onBack?(): void;
}

/** A calm page for when a screen throws or the books won't open. */
export function FailurePage({message, onRetry, onBack}: Props): ReactNode {
  const t = useWords();
  return (
    <View className="flex-1 justify-center bg-ground px-5">
      <Blank
        icon={LifeBuoy}
        title={t('problems.crashTitle')}
        message={t(message)}>
        <Button label={t('common.tryAgain')} onPress={onRetry} />
        {onBack && (
          <Button look="secondary" label={t('common.back')} onPress={onBack} />
        )}
      </Blank>
    </View>
  );
}
