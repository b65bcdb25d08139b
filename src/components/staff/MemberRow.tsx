import UserRound from 'lucide-react-native/icons/user-round';
import type {PropsWithChildren, ReactNode} from 'react';

import {PERMISSIONS, type Member} from '@domain/members';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {Avatar} from '../ui/Avatar';
import {FigureRow} from '../ui/FigureRow';
import {IconDisc} from '../ui/IconDisc';
import {Text} from '../ui/Text';
import {useMemberName} from './useMembers';

interface Props extends PropsWithChildren {
  member: Member;
  onPress(): void;
}

/** A clerk, with what they may do. */
export function MemberRow({member, onPress, children}: Props): ReactNode {
  const t = useWords();
  const format = useFormat();
  const nameOf = useMemberName();
  const granted = PERMISSIONS.filter(permission => member.perms[permission]);
  return (
    <FigureRow
      before={
        member.name ? (
          <Avatar name={member.name} />
        ) : (
          <IconDisc icon={UserRound} />
        )
      }
      title={nameOf(member)}
      onPress={onPress}>
      <Text size="label" tone="label">
        {granted.length > 0
          ? format.parts(...granted.map(permission => t(`staff.${permission}`)))
          : t('staff.noPerms')}
      </Text>
      {children}
    </FigureRow>
  );
}
