import type {ReactNode} from 'react';

import {Button} from '@/components/ui/Button';
import {SectionTitle} from '@/components/ui/SectionTitle';
import {Text} from '@/components/ui/Text';
import {TextButton} from '@/components/ui/TextButton';
import {redateRefused, retryRefused} from '@/data/sync/refused';
import {useBooks} from '@/hooks/useBooks';
import {useBackupStatus} from '@/hooks/useSync';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import type {RefusedRow} from '../refusedRows';

/** Heads the refused changes, with what can be done to several at once. */
export function RefusedHeading({rows}: {rows: RefusedRow[]}): ReactNode {
  const t = useWords();
  const books = useBooks();
  const isDateRight = useBackupStatus(
    status => status.problem === null && status.rightDay === null,
  );
  const misdated = rows.filter(row => row.code === 'future_date').length;

  const retrying = useTask(() =>
    retryRefused(
      books,
      rows.map(row => row.opId),
    ),
  );
  const redating = useTask(() => redateRefused(books));

  return (
    <>
      <SectionTitle title={t('sync.refusedTitle')}>
        {rows.length > 1 && (
          <TextButton label={t('sync.retryAll')} onPress={retrying.run} />
        )}
      </SectionTitle>
      <Text size="label" tone="muted" className="-mt-2">
        {t('sync.refusedBody')}
      </Text>
      {misdated > 0 && isDateRight && (
        <Button
          label={t('sync.redate', {count: misdated})}
          busy={redating.busy}
          onPress={redating.run}
        />
      )}
    </>
  );
}
