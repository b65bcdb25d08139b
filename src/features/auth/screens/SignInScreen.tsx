import {zodResolver} from '@hookform/resolvers/zod';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {z} from 'zod';

import {phoneField} from '@domain/fields';
import {callingCode} from '@domain/phone';
import {guessCountry} from '@domain/regions';
import {messageFor} from '@i18n/refusal';
import {requestCode} from '@/api/account';
import {PhoneField} from '@/components/form/fields';
import {Button} from '@/components/ui/Button';
import {LanguageChips} from '@/components/ui/LanguageChips';
import {Screen} from '@/components/ui/Screen';
import {TextButton} from '@/components/ui/TextButton';
import {useApi} from '@/hooks/useApi';
import {useServices} from '@/hooks/useServices';
import {useTask} from '@/hooks/useTask';
import {useLanguage, useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {useSettings} from '@/store/settings';
import {CountrySheet} from '../components/CountrySheet';
import {Shopfront} from '../components/Shopfront';
import {UnsentNotices} from '../components/UnsentNotices';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>): ReactNode {
  const t = useWords();
  const language = useLanguage();
  const api = useApi();
  const {region} = useServices();
  const [country, setCountry] = useState(() => guessCountry(region()));
  const [choosingCountry, setChoosingCountry] = useState(false);
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(z.object({phone: phoneField(country)})),
    defaultValues: {phone: ''},
  });

  const sending = useTask(
    async ({phone}: {phone: string}) => {
      await requestCode(api, phone);
      navigation.navigate('Code', {phone});
    },
    error =>
      setError('phone', {message: messageFor(error, 'server.unreachable')}),
  );
  const send = handleSubmit(sending.run);

  function takeCountry(chosen: string): void {
    setCountry(chosen);
    setChoosingCountry(false);
  }

  return (
    <Screen
      footer={
        <Button label={t('auth.sendCode')} busy={sending.busy} onPress={send} />
      }>
      <Shopfront />
      <View className="items-center">
        <LanguageChips
          value={language}
          onChange={chosen => useSettings.setState({language: chosen})}
        />
      </View>
      <UnsentNotices />
      <PhoneField
        control={control}
        name="phone"
        label={t('common.phone')}
        hint={t('auth.phoneHint')}
        autoComplete="tel"
        onSubmitEditing={() => send()}
        before={
          <TextButton
            tone="ink"
            icon={ChevronDown}
            label={callingCode(country)}
            name={`${t('auth.country')} ${callingCode(country)}`}
            onPress={() => setChoosingCountry(true)}
          />
        }
      />
      {choosingCountry && (
        <CountrySheet country={country} onDone={takeCountry} />
      )}
    </Screen>
  );
}
