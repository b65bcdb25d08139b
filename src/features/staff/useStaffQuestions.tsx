import Clock from 'lucide-react-native/icons/clock';
import type {ReactNode} from 'react';

import {PERMISSIONS, type Member, type Perms} from '@domain/members';
import type {MessageKey} from '@i18n/messages';
import {fetchMembers} from '@/api/staff';
import {shortName} from '@/components/ledger/shortName';
import {useMemberName} from '@/components/staff/useMembers';
import {Notice} from '@/components/ui/Notice';
import {useApi} from '@/hooks/useApi';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {ask} from '@/store/dialog';

interface StaffQuestions {
  /** Asks only if a clerk who has joined would lose a permission. */
  confirmPerms(member: Member, perms: Perms): Promise<boolean>;
  confirmRemoval(member: Member): Promise<boolean>;
}

/** Work that a clerk has not sent yet would be refused, so each question says when they last synced. */
export function useStaffQuestions(): StaffQuestions {
  const t = useWords();
  const api = useApi();
  const format = useFormat();
  const nameOf = useMemberName();

  /** Null for a clerk who has not joined. It asks the server afresh, since the form may have been open a while. */
  async function syncWarning(
    member: Member,
    message: MessageKey,
  ): Promise<ReactNode> {
    const members = await fetchMembers(api);
    const at = members.find(({id}) => id === member.id)?.lastSyncedAt;
    if (!at) return null;
    return (
      <Notice
        wash="late"
        icon={Clock}
        text={t(message, {when: format.moment(at)})}
      />
    );
  }

  return {
    async confirmPerms(member, perms) {
      const lost = PERMISSIONS.filter(
        each => member.perms[each] && !perms[each],
      );
      if (lost.length === 0) return true;
      const warning = await syncWarning(member, 'staff.takeAwayWarning');
      if (!warning) return true;
      return ask({
        title: t('staff.takeAwayTitle', {name: shortName(nameOf(member))}),
        message: t('staff.takeAwayBody', {
          perms: format.parts(...lost.map(each => t(`staff.${each}`))),
        }),
        detail: warning,
        yes: t('staff.takeAway'),
      });
    },

    async confirmRemoval(member) {
      const warning = await syncWarning(member, 'staff.removeWarning');
      return ask({
        title: t('staff.removeTitle', {name: shortName(nameOf(member))}),
        message: t(warning ? 'staff.removeBody' : 'staff.removeInvitedBody'),
        detail: warning,
        yes: t('common.remove'),
        danger: true,
      });
    },
  };
}
