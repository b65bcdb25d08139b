import {Fragment, type ReactNode} from 'react';

import {canChangeEntry} from '@domain/permissions';
import type {Entry} from '@domain/records';
import {entryTitle} from '@i18n/describe';
import {Button} from '@/components/ui/Button';
import {Notice} from '@/components/ui/Notice';
import {LoadedScreen, Screen} from '@/components/ui/Screen';
import {SectionTitle} from '@/components/ui/SectionTitle';
import {Text} from '@/components/ui/Text';
import {readEntryWithHistory, type EntryWithHistory} from '@/data/entryHistory';
import {save} from '@/data/save';
import {useOpenShop} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import type {ScreenProps} from '@/navigation/routes';
import {showDone} from '@/store/toast';
import {EntryCard} from '../components/EntryCard';
import {historySteps} from '../historySteps';

/** An entry that two phones changed at once: the version that counts, and those that were set aside. */
export function ConflictScreen({
  route,
  navigation,
}: ScreenProps<'Conflict'>): ReactNode {
  const {entryId} = route.params;
  const reading = useRead(['entryWithHistory', entryId], books =>
    readEntryWithHistory(books, entryId),
  );
  return (
    <LoadedScreen reading={reading}>
      {history => <BothVersions {...history} onSwapped={navigation.goBack} />}
    </LoadedScreen>
  );
}

function BothVersions({
  entry,
  versions,
  onSwapped,
}: EntryWithHistory & {onSwapped(): void}): ReactNode {
  const t = useWords();
  const {books, member, colleagues, format} = useOpenShop();
  const steps = historySteps(versions, colleagues, t, format);
  const standing = steps.find(
    step => step.version.versionId === entry.versionId,
  );
  const isVoid = entry.status === 'void';

  const swapping = useTask(async (version: Entry) => {
    await save(books, 'entries', version);
    showDone(t('common.saved'));
    onSwapped();
  });

  return (
    <Screen title={t('sync.conflictTitle')} subtitle={entryTitle(entry, t)}>
      <Notice
        wash="late"
        text={t(isVoid ? 'sync.conflictVoid' : 'sync.conflictBody')}
      />
      <SectionTitle title={t('sync.counts')} />
      <Text size="caption" tone="muted" className="-mt-2">
        {format.parts(standing?.title, standing?.when)}
      </Text>
      <EntryCard entry={entry} />
      {steps
        .filter(step => step.event === 'superseded')
        .map(({version, title, when}) => (
          <Fragment key={version.versionId}>
            <SectionTitle title={t('sync.setAside')} />
            <Text size="caption" tone="muted" className="-mt-2">
              {format.parts(title, when)}
            </Text>
            <EntryCard entry={version} />
            {!isVoid &&
              canChangeEntry(member, entry) &&
              canChangeEntry(member, version) && (
                <Button
                  look="secondary"
                  label={t('sync.useThis')}
                  busy={swapping.busy}
                  onPress={() => swapping.run(version)}
                />
              )}
          </Fragment>
        ))}
    </Screen>
  );
}
