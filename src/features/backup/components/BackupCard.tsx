import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {MessageKey} from '@i18n/messages';
import {useBackupSummary} from '@/components/sync/useBackupSummary';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {WASHES} from '@/components/ui/Notice';
import {Text} from '@/components/ui/Text';
import {isOffline, type BackupStatus} from '@/data/sync/status';
import {useSync, useBackupStatus} from '@/hooks/useSync';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';

function explanationOf(status: BackupStatus): MessageKey {
  if (isOffline(status)) return 'sync.offlineBody';
  const photoProblem = status.photosWaiting > 0 ? status.photoProblem : null;
  return status.problem ?? photoProblem ?? 'sync.automatic';
}

export function BackupCard(): ReactNode {
  const t = useWords();
  const {loop} = useSync();
  const {icon, wash, sentence} = useBackupSummary();
  const explanation = useBackupStatus(explanationOf);
  const syncing = useTask(loop.wake);

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <View
          className={`h-14 w-14 items-center justify-center rounded-full border ${WASHES[wash].box}`}>
          <Icon glyph={icon} tone={WASHES[wash].tone} size={26} />
        </View>
        <View aria-live="polite" className="flex-1 gap-0.5">
          <Text size="heading">{sentence}</Text>
          <Text size="caption" tone="muted">
            {t(explanation)}
          </Text>
        </View>
      </View>
      <Button
        look="secondary"
        icon={RefreshCw}
        label={t('sync.backUpNow')}
        busy={syncing.busy}
        onPress={syncing.run}
      />
    </Card>
  );
}
