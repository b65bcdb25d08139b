import Send from 'lucide-react-native/icons/send';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {
  useStatementSharing,
  type StatementRequest,
} from '@/components/sharing/useStatementSharing';
import {Button} from '@/components/ui/Button';
import {TextButton} from '@/components/ui/TextButton';
import {useWords} from '@/hooks/useWords';

export function ShareButtons({
  request,
}: {
  request: StatementRequest;
}): ReactNode {
  const t = useWords();
  const {toWhatsApp, toShareSheet, asMessage} = useStatementSharing();
  return (
    <View className="-mt-2 gap-1">
      <View className="flex-row justify-around gap-4">
        <View className="shrink">
          <TextButton
            label={t('statements.pdf')}
            onPress={() => toShareSheet.run(request)}
          />
        </View>
        <View className="shrink">
          <TextButton
            label={t('statements.asMessage')}
            onPress={() => asMessage.run(request)}
          />
        </View>
      </View>
      <Button
        icon={Send}
        label={t('statements.toWhatsApp')}
        busy={toWhatsApp.busy || toShareSheet.busy}
        onPress={() => toWhatsApp.run(request)}
      />
    </View>
  );
}
