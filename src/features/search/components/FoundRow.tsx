import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {entrySubject} from '@i18n/describe';
import {EntryRow} from '@/components/ledger/EntryRow';
import {Badge} from '@/components/ui/Badge';
import {RowGroup} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import type {FoundEntry} from '@/data/search';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {matchedWords} from '../matchedWords';

export function FoundRow({
  entry,
  typed,
}: {
  entry: FoundEntry;
  typed: string;
}): ReactNode {
  const t = useWords();
  const format = useFormat();
  const {navigate} = useNavigation();
  const title = entrySubject(entry, t);
  const matched = matchedWords(entry, typed).filter(text => text !== title);
  return (
    <RowGroup>
      <EntryRow
        entry={entry}
        onPress={() => navigate('Entry', {entryId: entry.id})}>
        {matched.length > 0 && (
          <Text size="caption" tone="accent" numberOfLines={2}>
            {format.parts(...matched)}
          </Text>
        )}
        {entry.photoCount > 0 && (
          <Badge text={t('photos.count', {count: entry.photoCount})} />
        )}
      </EntryRow>
    </RowGroup>
  );
}
