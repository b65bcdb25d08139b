import type {PropsWithChildren, ReactNode} from 'react';

import type {Party} from '@domain/records';
import {useFormat} from '@/hooks/useBooks';
import {useWords} from '@/hooks/useWords';
import {Avatar} from '../ui/Avatar';
import {RowGroup} from '../ui/Card';
import {FigureRow} from '../ui/FigureRow';

interface Props extends PropsWithChildren {
  party: Pick<Party, 'name' | 'phone' | 'type'>;
  onChange(): void;
}

/** The party whose entry a form is writing. Children go under the name. */
export function ChosenParty({party, onChange, children}: Props): ReactNode {
  const t = useWords();
  const format = useFormat();
  return (
    <RowGroup>
      <FigureRow
        before={<Avatar name={party.name} />}
        title={party.name}
        detail={
          party.phone ? format.phone(party.phone) : t(`ledger.${party.type}`)
        }
        figure={t('common.change')}
        figureTone="accent"
        onPress={onChange}>
        {children}
      </FigureRow>
    </RowGroup>
  );
}
