import {useNavigation, useRoute} from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useContext, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {isOffline} from '@/data/sync/status';
import {useOpenShop} from '@/hooks/useBooks';
import {SyncContext, useBackupStatus} from '@/hooks/useSync';
import {useWords} from '@/hooks/useWords';
import {Icon, type Glyph} from '../ui/Icon';
import {WASHES} from '../ui/Notice';
import {Text} from '../ui/Text';

const STRIP =
  'mx-5 mb-2 flex-row items-center gap-2 rounded-xl border px-3 py-1.5';

/** The strips under the header of every screen of the shop. With nothing to say, and before sign-in, it draws nothing. */
export function SyncBanner(): ReactNode {
  return useContext(SyncContext) && <Strips />;
}

function Strips(): ReactNode {
  const t = useWords();
  const {format, today} = useOpenShop();
  const {name: screen} = useRoute();
  const {offline, failing, waiting, refused, rightDay} = useBackupStatus(
    status => ({
      offline: isOffline(status),
      failing: status.problem !== null,
      waiting: status.waiting,
      refused: status.refused,
      rightDay: status.rightDay,
    }),
  );
  // These two say it all themselves.
  const saysIt = screen === 'Backup' || screen === 'Restore';

  function connection(): string | null {
    if (offline)
      return waiting > 0
        ? t('sync.offlineWaiting', {count: waiting})
        : t('sync.offline');
    return failing && waiting > 0
      ? t('sync.pausedWaiting', {count: waiting})
      : null;
  }
  const connectionText = saysIt ? null : connection();

  return (
    <>
      {connectionText !== null && (
        <Strip icon={CloudOff} text={connectionText} />
      )}
      {rightDay !== null && rightDay !== today && (
        <Strip
          icon={CalendarX}
          text={t('sync.wrongDate', {day: format.fullDay(rightDay)})}
        />
      )}
      {refused > 0 && !saysIt && <RefusedStrip count={refused} />}
    </>
  );
}

function Strip({icon, text}: {icon: Glyph; text: string}): ReactNode {
  return (
    <View aria-live="polite" className={`${STRIP} ${WASHES.late.box}`}>
      <Icon glyph={icon} tone="late" size={16} />
      <Text size="label" tone="late" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function RefusedStrip({count}: {count: number}): ReactNode {
  const t = useWords();
  const {navigate} = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigate('Backup')}
      className={`${STRIP} ${WASHES.bad.box} min-h-11 active:opacity-70`}>
      <Icon glyph={CloudAlert} tone="error" size={16} />
      <Text size="label" tone="error" className="flex-1">
        {t('sync.refused', {count})}
      </Text>
      <Icon glyph={ChevronRight} tone="error" size={18} directional />
    </Pressable>
  );
}
