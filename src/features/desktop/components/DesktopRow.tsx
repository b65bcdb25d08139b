import Monitor from 'lucide-react-native/icons/monitor';
import type {ReactNode} from 'react';

import type {LinkedDesktop} from '@domain/desktopSessions';
import type {Member} from '@domain/members';
import {revokeDesktop} from '@/api/desktop';
import {shortName} from '@/components/ledger/shortName';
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
  session: LinkedDesktop;
  /** Whose it is, if not the signed-in member's. */
  clerk?: Member;
}

export function DesktopRow({session, clerk}: Props): ReactNode {
  const t = useWords();
  const api = useApi();
  const format = useFormat();
  const nameOf = useMemberName();
  const refresh = useServerRefresh();

  const title = format.parts(
    session.browser ?? t('linking.unknownBrowser'),
    session.system,
  );
  const facts = [
    ...(clerk
      ? [t('linking.forMember', {name: shortName(nameOf(clerk))})]
      : []),
    t('linking.lastUsed', {when: format.moment(session.lastUsedAt)}),
  ];

  const revoking = useTask(async () => {
    const sure = await ask({
      title: t('linking.revokeTitle'),
      message: t('linking.revokeBody'),
      detail: <Notice icon={Monitor} text={[title, ...facts].join('\n')} />,
      yes: t('linking.revoke'),
      danger: true,
    });
    if (!sure) return;
    await revokeDesktop(api, session.id);
    await refresh();
    showDone(t('linking.revoked'));
  });

  return (
    <DeviceRow
      icon={Monitor}
      title={title}
      facts={facts}
      signOut={{label: t('linking.revoke'), onPress: revoking.run}}
    />
  );
}
