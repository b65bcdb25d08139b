import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {useRef, useState, type ReactNode} from 'react';

import {isLinkCode} from '@domain/desktopSessions';
import type {MessageKey} from '@i18n/messages';
import {messageFor, Refusal} from '@i18n/refusal';
import {linkDesktop} from '@/api/desktop';
import {shortName} from '@/components/ledger/shortName';
import {useMemberName, useMembers} from '@/components/staff/useMembers';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {TextButton} from '@/components/ui/TextButton';
import {useApi} from '@/hooks/useApi';
import {useOpenShop} from '@/hooks/useBooks';
import {useClose} from '@/hooks/useClose';
import {useServerRefresh} from '@/hooks/useServerRead';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {ask} from '@/store/dialog';
import {showDone} from '@/store/toast';
import {CodeCamera} from '../components/CodeCamera';

/** Problems with the code itself, which no second try would mend, and what to do about each. */
const ADVICE: Partial<Record<MessageKey, MessageKey>> = {
  'linking.notOurs': 'linking.scanOurCode',
  'server.link_expired': 'linking.scanNewCode',
};

export function LinkScannerScreen({
  route: {params},
}: ScreenProps<'LinkScanner'>): ReactNode {
  const t = useWords();
  const api = useApi();
  const close = useClose();
  const {shop} = useOpenShop();
  const nameOf = useMemberName();
  const refresh = useServerRefresh();
  const members = useMembers().data;
  const [clerk] = useState(members?.find(({id}) => id === params?.memberId));
  const [problem, setProblem] = useState<MessageKey>();
  // The camera reports a code on every frame, and each code is dealt with once.
  const lastCode = useRef('');

  function confirm(): Promise<boolean> {
    return ask({
      title: t('linking.askTitle'),
      message: clerk
        ? t('linking.askBodyFor', {shop: shop.name, name: nameOf(clerk)})
        : t('linking.askBody', {shop: shop.name}),
      detail: (
        <Notice wash="late" icon={ShieldAlert} text={t('linking.askWarning')} />
      ),
      yes: t('linking.link'),
    });
  }

  const linking = useTask(
    async (code: string) => {
      lastCode.current = code;
      if (!isLinkCode(code)) throw new Refusal('linking.notOurs');
      setProblem(undefined);
      if (await confirm()) {
        await linkDesktop(api, code, params?.memberId);
        await refresh();
        showDone(t('linking.linked'));
      }
      close();
    },
    error => setProblem(messageFor(error, 'server.server_error')),
  );

  const advice = problem && ADVICE[problem];
  return (
    <Screen
      title={t('linking.scan')}
      subtitle={
        clerk && t('linking.forMember', {name: shortName(nameOf(clerk))})
      }>
      <CodeCamera
        busy={linking.busy}
        onCode={code => {
          if (code !== lastCode.current) linking.run(code);
        }}
      />
      {problem ? (
        <Notice wash="bad" icon={CircleAlert} text={t(problem)}>
          {advice ? (
            <Text size="caption" tone="label">
              {t(advice)}
            </Text>
          ) : (
            <TextButton
              label={t('common.tryAgain')}
              onPress={() => linking.run(lastCode.current)}
            />
          )}
        </Notice>
      ) : null}
    </Screen>
  );
}
