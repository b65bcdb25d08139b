import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactNode} from 'react';

import {LIMITS} from '@domain/limits';
import {MemberRow} from '@/components/staff/MemberRow';
import {useMembers} from '@/components/staff/useMembers';
import {Badge} from '@/components/ui/Badge';
import {Blank} from '@/components/ui/Blank';
import {Button} from '@/components/ui/Button';
import {RowGroup} from '@/components/ui/Card';
import {FromServer} from '@/components/ui/FromServer';
import {MenuRow} from '@/components/ui/MenuRow';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';

export function StaffScreen({navigation}: ScreenProps<'Staff'>): ReactNode {
  const t = useWords();
  const format = useFormat();
  const members = useMembers();
  const clerks = members.data?.filter(({role}) => role === 'staff') ?? [];
  const isFull = (members.data?.length ?? 0) >= LIMITS.members;

  const invite = isFull ? (
    <Notice text={t('staff.full', {most: LIMITS.members})} />
  ) : (
    <Button
      icon={UserRoundPlus}
      label={t('staff.invite')}
      onPress={() => navigation.navigate('MemberForm')}
    />
  );

  return (
    <Screen title={t('settings.staff')} footer={members.data && invite}>
      <FromServer reading={members}>
        {() => (
          <>
            {clerks.length === 0 && (
              <Blank
                icon={UsersRound}
                title={t('staff.emptyTitle')}
                message={t('staff.emptyBody')}
              />
            )}
            <RowGroup>
              {clerks.map(clerk => (
                <MemberRow
                  key={clerk.id}
                  member={clerk}
                  onPress={() =>
                    navigation.navigate('MemberForm', {memberId: clerk.id})
                  }>
                  {clerk.lastSyncedAt ? (
                    <Text size="caption" tone="muted">
                      {t('staff.lastSynced', {
                        when: format.moment(clerk.lastSyncedAt),
                      })}
                    </Text>
                  ) : (
                    <Badge wash="late" text={t('staff.notJoined')} />
                  )}
                </MemberRow>
              ))}
            </RowGroup>
            <RowGroup>
              <MenuRow
                icon={Smartphone}
                label={t('staff.phones')}
                detail={t('staff.phonesDetail')}
                onPress={() => navigation.navigate('Phones')}
              />
            </RowGroup>
          </>
        )}
      </FromServer>
    </Screen>
  );
}
