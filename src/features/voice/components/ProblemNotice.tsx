import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {LANGUAGE_NAMES, type Language} from '@domain/languages';
import {Notice} from '@/components/ui/Notice';
import {TextButton} from '@/components/ui/TextButton';
import {useServices} from '@/hooks/useServices';
import {useWords} from '@/hooks/useWords';
import type {SpeechProblem} from '@/services/speech';

interface Props {
  problem: SpeechProblem;
  language: Language;
  onType(): void;
}

/** Why nothing was heard, and the way forward. */
export function ProblemNotice({problem, language, onType}: Props): ReactNode {
  const t = useWords();
  const {openSettings} = useServices();
  return (
    <Notice
      wash="late"
      icon={problem === 'offline' ? WifiOff : MicOff}
      text={t(`voice.${problem}`, {language: LANGUAGE_NAMES[language]})}>
      <View className="flex-row flex-wrap gap-x-5 self-stretch">
        <TextButton label={t('voice.typeInstead')} onPress={onType} />
        {problem === 'refused' && (
          <TextButton label={t('common.openSettings')} onPress={openSettings} />
        )}
      </View>
    </Notice>
  );
}
