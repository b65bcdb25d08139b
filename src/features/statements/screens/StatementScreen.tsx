import Languages from 'lucide-react-native/icons/languages';
import {useMemo, useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {wordingFor} from '@documents/wording';
import {LANGUAGE_NAMES, type Language} from '@domain/languages';
import {statementOf, type StatementSource} from '@domain/statement';
import {
  PERIOD_NAMES,
  periodFor,
  USUAL_PERIOD,
  type PeriodChoice,
  type PeriodName,
} from '@domain/statementPeriods';
import {PeriodInput} from '@/components/form/PeriodInput';
import {StaleBooksNotice} from '@/components/sync/StaleBooksNotice';
import {LanguageSheet} from '@/components/ui/LanguageSheet';
import {PillButton} from '@/components/ui/PillButton';
import {LoadedScreen, Screen} from '@/components/ui/Screen';
import {amend} from '@/data/save';
import {readStatementSource} from '@/data/statements';
import {useBooks, useCan} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useTask} from '@/hooks/useTask';
import {useLanguage, useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {PaperPreview} from '../components/PaperPreview';
import {ShareButtons} from '../components/ShareButtons';

export function StatementScreen({route}: ScreenProps<'Statement'>): ReactNode {
  const {partyId} = route.params;
  const reading = useRead(['statementSource', partyId], books =>
    readStatementSource(books, partyId),
  );
  return (
    <LoadedScreen reading={reading}>
      {source => <PartyStatement source={source} />}
    </LoadedScreen>
  );
}

function PartyStatement({source}: {source: StatementSource}): ReactNode {
  const {party, shop, today} = source;
  const t = useWords();
  const can = useCan();
  const books = useBooks();
  const appLanguage = useLanguage();
  const [choice, setChoice] = useState<PeriodChoice>(USUAL_PERIOD);
  const [picked, setPicked] = useState<Language>();
  const [choosingLanguage, setChoosingLanguage] = useState(false);
  const language = picked ?? party.language ?? appLanguage;

  const period = useMemo(() => periodFor(source, choice), [source, choice]);
  const statement = useMemo(
    () => (period.from <= period.to ? statementOf(source, period) : null),
    [source, period],
  );
  const wording = useMemo(
    () => wordingFor(language, shop, today),
    [language, shop, today],
  );

  const changingLanguage = useTask(async (chosen: Language) => {
    setPicked(chosen);
    if (can('manageParties'))
      await amend(books, 'parties', party.id, {language: chosen});
  });

  return (
    <Screen
      fixed
      title={t('statements.title')}
      subtitle={party.name}
      actions={
        <PillButton
          icon={Languages}
          label={LANGUAGE_NAMES[language]}
          name={`${t('statements.language')}: ${LANGUAGE_NAMES[language]}`}
          onPress={() => setChoosingLanguage(true)}
        />
      }
      footer={
        statement && (
          <ShareButtons
            request={{partyId: party.id, period, language: picked}}
          />
        )
      }>
      <View className="px-5 pb-2">
        <PeriodInput<PeriodName>
          scroll
          named={PERIOD_NAMES.map(value => ({
            value,
            label: t(`statements.${value}`),
          }))}
          choice={choice}
          period={period}
          onChange={setChoice}
        />
      </View>
      {statement && (
        <PaperPreview
          header={<StaleBooksNotice />}
          statement={statement}
          wording={wording}
        />
      )}
      {choosingLanguage && (
        <LanguageSheet
          title={t('statements.language')}
          language={language}
          onPick={changingLanguage.run}
          onClose={() => setChoosingLanguage(false)}
        />
      )}
    </Screen>
  );
}
