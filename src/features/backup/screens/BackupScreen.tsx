import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactNode} from 'react';

import {List} from '@/components/ui/List';
import {Screen} from '@/components/ui/Screen';
import {stopEditingRefused} from '@/data/sync/refused';
import {useBooks} from '@/hooks/useBooks';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import {showFailure} from '@/store/toast';
import {BackupCard} from '../components/BackupCard';
import {BackupPromises} from '../components/BackupPromises';
import {RefusedCard} from '../components/RefusedCard';
import {RefusedHeading} from '../components/RefusedHeading';
import {readRefusedRows} from '../refusedRows';

export function BackupScreen(): ReactNode {
  const t = useWords();
  const books = useBooks();
  const refused = useRead(['refused'], readRefusedRows);
  const rows = refused.data ?? [];

  // Coming back from a refused change's form without saving takes it out of the books again.
  useFocusEffect(
    useCallback(() => {
      stopEditingRefused(books).catch(showFailure);
    }, [books]),
  );

  return (
    <Screen fixed title={t('sync.backup')}>
      <List
        reading={refused}
        rows={refused.data}
        keyOf={row => row.opId}
        renderRow={row => <RefusedCard row={row} />}
        header={
          <>
            <BackupCard />
            {rows.length > 0 && <RefusedHeading rows={rows} />}
          </>
        }
        empty={<BackupPromises />}
      />
    </Screen>
  );
}
