import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';

import {RequestFailure} from '@/api/client';
import {useWords} from '@/hooks/useWords';
import {Blank} from './Blank';
import {Button} from './Button';
import {Loaded, type LoadedProps} from './Loaded';

/** As `Loaded`, for what only the server knows. Having no signal is ordinary, and is not shown as a fault. */
export function FromServer<T>({reading, children}: LoadedProps<T>): ReactNode {
  const t = useWords();
  const isOffline =
    reading.error instanceof RequestFailure &&
    reading.error.code === 'unreachable';
  if (!isOffline) return <Loaded reading={reading}>{children}</Loaded>;
  return (
    <Blank
      icon={WifiOff}
      title={t('staff.offlineTitle')}
      message={t('staff.offlineBody')}>
      <Button
        look="secondary"
        label={t('common.retry')}
        onPress={reading.refetch}
      />
    </Blank>
  );
}
