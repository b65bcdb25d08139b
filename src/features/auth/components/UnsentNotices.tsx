import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactNode} from 'react';

import {unbrokenPhone} from '@domain/phone';
import {Notice} from '@/components/ui/Notice';
import {useWords} from '@/hooks/useWords';
import {useSession} from '@/store/session';

/** Names each number that was signed out with changes still to send. */
export function UnsentNotices(): ReactNode {
  const t = useWords();
  const parked = useSession(session => session.parked);
  return parked
    .filter(({unsent}) => unsent > 0)
    .map(({membership: {member}, unsent}) => (
      <Notice
        key={member.id}
        wash="late"
        icon={CloudUpload}
        text={t('sync.parked', {
          count: unsent,
          phone: unbrokenPhone(member.phone),
        })}
      />
    ));
}
