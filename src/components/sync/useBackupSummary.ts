import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import {useMinutesSinceSync, useBackupStatus} from '@/hooks/useSync';
import {useWords} from '@/hooks/useWords';
import type {Glyph} from '../ui/Icon';
import type {Wash} from '../ui/Notice';
import {howLongAgo} from './howLongAgo';

export interface BackupSummary {
  icon: Glyph;
  wash: Wash;
  /** "Backed up" */
  word: string;
  /** "Backed up 2 minutes ago" */
  sentence: string;
}

/** It says "Backed up" only when nothing would be lost with the phone. */
export function useBackupSummary(): BackupSummary {
  const t = useWords();
  const minutes = useMinutesSinceSync();
  const [refused, waiting, photos] = useBackupStatus(status => [
    status.refused,
    status.waiting,
    status.photosWaiting,
  ]);
  const unsent = {
    icon: CloudUpload,
    wash: 'late',
    word: t('sync.toSend', {number: waiting + photos}),
  } as const;

  if (refused > 0)
    return {
      icon: CloudAlert,
      wash: 'bad',
      word: t('sync.needsALook'),
      sentence: t('sync.refused', {count: refused}),
    };
  if (waiting > 0)
    return {...unsent, sentence: t('sync.waiting', {count: waiting})};
  if (photos > 0)
    return {...unsent, sentence: t('sync.photosWaiting', {count: photos})};
  return {
    icon: CloudCheck,
    wash: 'good',
    word: t('sync.backedUp'),
    sentence:
      minutes === null
        ? t('sync.backedUp')
        : t('sync.backedUpAgo', {ago: howLongAgo(minutes, t)}),
  };
}
