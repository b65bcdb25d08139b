import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import {useMemo, useState, type ReactNode} from 'react';

import type {Language} from '@domain/languages';
import {LIMITS} from '@domain/limits';
import {FieldFrame} from '@/components/form/FieldFrame';
import {Input} from '@/components/form/Input';
import {Button} from '@/components/ui/Button';
import {IconButton} from '@/components/ui/IconButton';
import {LanguageChips} from '@/components/ui/LanguageChips';
import {Screen} from '@/components/ui/Screen';
import type {PartySummary} from '@/data/parties';
import {useOpenShop} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {useSettings} from '@/store/settings';
import {likeliestNames, localeOf} from '../speechRequest';
import {useListening} from '../useListening';
import {Examples} from './Examples';
import {ProblemNotice} from './ProblemNotice';
import {TalkButton} from './TalkButton';
import {Transcript} from './Transcript';

interface Props {
  language: Language;
  parties: PartySummary[];
  /** What typing starts from, so that a misheard word can be mended. */
  lastSentence: string;
  typing: boolean;
  onTyping(typing: boolean): void;
  onSentence(sentence: string): void;
}

/** Takes a sentence, by microphone or by keyboard. */
export function SpeakStep({
  language,
  parties,
  lastSentence,
  typing,
  onTyping,
  onSentence,
}: Props): ReactNode {
  const t = useWords();
  const {shop} = useOpenShop();
  const {stage, words, problem, start, stop, reset} = useListening(onSentence);
  const [typed, setTyped] = useState(lastSentence);
  const hints = useMemo(() => likeliestNames(parties), [parties]);
  const isBlank = typed.trim() === '';

  function chooseLanguage(spokenLanguage: Language): void {
    reset();
    useSettings.setState({spokenLanguage});
  }

  function switchInput(): void {
    reset();
    onTyping(!typing);
  }

  function readTyped(): void {
    if (!isBlank) onSentence(typed);
  }

  return (
    <Screen
      title={t('voice.title')}
      actions={
        <IconButton
          label={t(typing ? 'voice.speakInstead' : 'voice.typeInstead')}
          icon={typing ? Mic : Keyboard}
          onPress={switchInput}
        />
      }
      footer={
        typing ? (
          <Button
            label={t('voice.read')}
            disabled={isBlank}
            onPress={readTyped}
          />
        ) : (
          <TalkButton
            stage={stage}
            onStart={() =>
              start({locale: localeOf(language, shop.country), hints})
            }
            onStop={stop}
          />
        )
      }>
      <FieldFrame label={t('voice.language')}>
        <LanguageChips value={language} onChange={chooseLanguage} />
      </FieldFrame>
      {typing && (
        <Input
          autoFocus
          label={t('voice.sentence')}
          maxLength={LIMITS.note}
          enterKeyHint="go"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={readTyped}
        />
      )}
      {problem !== null && (
        <ProblemNotice
          problem={problem}
          language={language}
          onType={switchInput}
        />
      )}
      {!typing && problem === null && (
        <Transcript listening={stage !== 'idle'} words={words} />
      )}
      <Examples language={language} />
    </Screen>
  );
}
