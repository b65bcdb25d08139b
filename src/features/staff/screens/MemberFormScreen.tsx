import {useState, type ReactNode} from 'react';

import {useMembers} from '@/components/staff/useMembers';
import {FromServer} from '@/components/ui/FromServer';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {MemberForm} from '../components/MemberForm';

export function MemberFormScreen({
  route: {params},
}: ScreenProps<'MemberForm'>): ReactNode {
  const t = useWords();
  const reading = useMembers();
  // The first list is held, so that a lost signal does not take the form away.
  const [members, setMembers] = useState(reading.data);
  if (!members && reading.data) setMembers(reading.data);
  const member = members?.find(({id}) => id === params?.memberId);

  if (members && (member || !params))
    return <MemberForm member={member} members={members} />;
  return (
    <Screen title={t('settings.staff')}>
      <FromServer reading={reading}>
        {() => <Notice text={t('server.not_found')} />}
      </FromServer>
    </Screen>
  );
}
