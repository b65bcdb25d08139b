import {useEffect, useState, type ReactNode} from 'react';

import {draftFromSpeech, learnNames, type SpokenDraft} from '@domain/voice';
import {LoadedScreen} from '@/components/ui/Screen';
import {useRead} from '@/hooks/useRead';
import {useSettings} from '@/store/settings';
import {DraftStep} from '../components/DraftStep';
import {SpeakStep} from '../components/SpeakStep';
import {readVoiceBook, type VoiceBook} from '../voiceBook';

export function VoiceScreen(): ReactNode {
  const reading = useRead(['voice'], readVoiceBook);
  return (
    <LoadedScreen reading={reading}>
      {book => <VoiceEntry book={book} />}
    </LoadedScreen>
  );
}

function VoiceEntry({book}: {book: VoiceBook}): ReactNode {
  const language = useSettings(
    settings => settings.spokenLanguage ?? settings.language,
  );
  const [sentence, setSentence] = useState('');
  const [draft, setDraft] = useState<SpokenDraft | null>(null);
  const [typing, setTyping] = useState(false);

  useEffect(() => learnNames([...book.parties, ...book.items]), [book]);

  function read(said: string): void {
    setSentence(said);
    setDraft(draftFromSpeech(said, {...book, language}));
  }

  return draft ? (
    <DraftStep
      book={book}
      sentence={sentence}
      draft={draft}
      onRetry={() => setDraft(null)}
    />
  ) : (
    <SpeakStep
      language={language}
      parties={book.parties}
      lastSentence={sentence}
      typing={typing}
      onTyping={setTyping}
      onSentence={read}
    />
  );
}
