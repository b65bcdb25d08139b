import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';

import type {Member, SignedInPhone} from '@domain/members';
import {signOutPhone} from '@/api/staff';
import {DeviceRow} from '@/components/staff/DeviceRow';
import {useMemberName} from '@/components/staff/useMembers';
import {Notice} from '@/components/ui/Notice';
import {useApi} from '@/hooks/useApi';
import {useFormat} from '@/hooks/useBooks';
import {useServerRefresh} from '@/hooks/useServerRead';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {ask} from '@/store/dialog';
import {showDone} from '@/store/toast';

interface Props {
  phone: SignedInPhone;
  member: Member;
}

export function PhoneRow({phone, member}: Props): ReactNode {
  const t = useWords();
  const api = useApi();
  const format = useFormat();
  const nameOf = useMemberName();
  const refresh = useServerRefresh();
  const title = format.parts(nameOf(member), phone.device);
  const lastSynced = t('staff.lastSynced', {
    when: format.moment(phone.lastSeenAt),
  });
  const facts = [
    lastSynced,
    t('staff.signedInAt', {when: format.moment(phone.signedInAt)}),
    ...(phone.billLetter
      ? [t('staff.billLetter', {letter: phone.billLetter})]
      : []),
  ];

  const signingOut = useTask(async () => {
    const sure = await ask({
      title: t('staff.signOutTitle'),
      message: t('staff.signOutBody'),
      detail: <Notice icon={Smartphone} text={`${title}\n${lastSynced}`} />,
      yes: t('settings.signOut'),
      danger: true,
    });
    if (!sure) return;
    await signOutPhone(api, phone.id);
    await refresh();
    showDone(t('staff.signedOut'));
  });

  return (
    <DeviceRow
      icon={Smartphone}
      title={title}
      facts={facts}
      signOut={
        phone.current
          ? null
          : {label: t('settings.signOut'), onPress: signingOut.run}
      }
    />
  );
}
