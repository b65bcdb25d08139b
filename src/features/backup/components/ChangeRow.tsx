import type {ReactNode} from 'react';

import {EntryRow} from '@/components/ledger/EntryRow';
import {FigureRow} from '@/components/ui/FigureRow';
import type {NamedChange} from '@/data/sync/named';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {recordWords} from '../changeWords';

export function ChangeRow({change}: {change: NamedChange}): ReactNode {
  const t = useWords();
  const format = useFormat();
  return change.table === 'entries' ? (
    <EntryRow entry={change.record} />
  ) : (
    <FigureRow {...recordWords(change, t, format)} />
  );
}
