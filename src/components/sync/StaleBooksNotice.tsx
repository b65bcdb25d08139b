import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useMinutesSinceSync, useBackupStatus} from '@/hooks/useSync';
import {useWords} from '@/hooks/useWords';
import {Notice} from '../ui/Notice';
import {howLongAgo} from './howLongAgo';

const STALE_AFTER_MINUTES = 60;

/** Warns, in a shop with other phones, that one of them may have taken a payment which this one has not heard of. */
export function StaleBooksNotice(): ReactNode {
  const t = useWords();
  const minutes = useMinutesSinceSync();
  const hasOtherPhones = useBackupStatus(status => status.phones > 1);
  if (!hasOtherPhones || minutes === null || minutes < STALE_AFTER_MINUTES)
    return null;
  return (
    <View className="px-5 pb-3">
      <Notice
        wash="late"
        icon={CloudOff}
        text={t('sync.stale', {ago: howLongAgo(minutes, t)})}
      />
    </View>
  );
}
