import type {ReactNode} from 'react';

import type {NamedEntry} from '@domain/records';
import {
  entryFigure,
  entryMeans,
  entrySubject,
  entryTitle,
} from '@i18n/describe';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {FigureRow, type FigureRowProps} from '../ui/FigureRow';

/** An entry in a list of many parties' entries. Any part of the row can be given in place of its own. */
export function EntryRow({
  entry,
  ...row
}: {entry: NamedEntry} & Partial<FigureRowProps>): ReactNode {
  const t = useWords();
  const format = useFormat();
  const isVoid = entry.status === 'void';
  return (
    <FigureRow
      title={entrySubject(entry, t)}
      detail={format.parts(
        entry.twinPhone && format.phone(entry.twinPhone),
        entryTitle(entry, t),
        isVoid ? t('ledger.void') : entryMeans(entry, t, format),
        format.nearDay(entry.date),
      )}
      figure={entryFigure(entry, format)}
      struck={isVoid}
      {...row}
    />
  );
}
