import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Member, SignedInPhone} from '@domain/members';
import {signOutPhone} from '@/api/staff';
import {useMemberName} from '@/components/staff/useMembers';
import {Badge} from '@/components/ui/Badge';
import {FigureRow} from '@/components/ui/FigureRow';
import {IconDisc} from '@/components/ui/IconDisc';
import {Notice} from '@/components/ui/Notice';
import {Text} from '@/components/ui/Text';
import {TextButton} from '@/components/ui/TextButton';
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
    <FigureRow before={<IconDisc icon={Smartphone} />} title={title}>
      {facts.map(fact => (
        <Text key={fact} size="caption" tone="muted">
          {fact}
        </Text>
      ))}
      {phone.current ? (
        <View className="mt-1">
          <Badge wash="good" text={t('staff.thisPhone')} />
        </View>
      ) : (
        <View className="-mb-2 items-start">
          <TextButton
            tone="bad"
            label={t('settings.signOut')}
            onPress={signingOut.run}
          />
        </View>
      )}
    </FigureRow>
  );
}
