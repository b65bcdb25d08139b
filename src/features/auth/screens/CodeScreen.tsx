import {useEffect, useRef, useState, type ReactNode} from 'react';

import {signIn, useSession} from '@/store/session';
import {unbrokenPhone} from '@domain/phone';
import type {MessageKey} from '@i18n/messages';
import {messageFor, Refusal} from '@i18n/refusal';
import {fetchMe, requestCode, verifyCode} from '@/api/account';
import {createApi} from '@/api/client';
import {Button} from '@/components/ui/Button';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {TextButton} from '@/components/ui/TextButton';
import {useApi} from '@/hooks/useApi';
import {useServices} from '@/hooks/useServices';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {CODE_LENGTH, CodeBoxes} from '../components/CodeBoxes';
import {reopenLostShop} from '../reopenLostShop';

const SECONDS_BEFORE_RESEND = 30;

export function CodeScreen({route}: ScreenProps<'Code'>): ReactNode {
  const {phone} = route.params;
  const t = useWords();
  const api = useApi();
  const services = useServices();
  const [code, setCode] = useState('');
  const [error, setError] = useState<MessageKey>();
  const [secondsLeft, setSecondsLeft] = useState(SECONDS_BEFORE_RESEND);
  // A code works once, so its token is held in case the signal drops before sign-in is through.
  const token = useRef<string>(null);

  useEffect(() => {
    const timer = setInterval(
      () => setSecondsLeft(seconds => Math.max(seconds - 1, 0)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  const showError = (failure: unknown): void =>
    setError(messageFor(failure, 'problems.saveFailed'));

  const verifying = useTask(async (typed: string) => {
    if (typed.length < CODE_LENGTH) throw new Refusal('auth.codeShort');
    token.current ??= await verifyCode(api, phone, typed, services.deviceName);
    const signedIn = createApi(services.serverUrl, token.current);
    const me = await reopenLostShop(
      signedIn,
      services,
      await fetchMe(signedIn),
      useSession.getState().parked,
    );
    await signIn(services.token, token.current, me);
  }, showError);

  const resending = useTask(async () => {
    await requestCode(api, phone);
    setSecondsLeft(SECONDS_BEFORE_RESEND);
    takeCode('');
  }, showError);

  function takeCode(typed: string): void {
    setCode(typed);
    setError(undefined);
    if (typed.length === CODE_LENGTH && typed !== code) verifying.run(typed);
  }

  return (
    <Screen
      title={t('auth.codeTitle')}
      footer={
        <Button
          label={t('auth.signIn')}
          busy={verifying.busy}
          onPress={() => verifying.run(code)}
        />
      }>
      <Text tone="label">
        {t('auth.codeSentTo', {phone: unbrokenPhone(phone)})}
      </Text>
      <CodeBoxes code={code} onChange={takeCode} error={error} />
      {secondsLeft > 0 ? (
        <Text size="label" tone="muted" className="py-3 text-center">
          {t('auth.resendIn', {seconds: secondsLeft})}
        </Text>
      ) : (
        <TextButton label={t('auth.resend')} onPress={resending.run} />
      )}
    </Screen>
  );
}
