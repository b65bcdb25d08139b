import type {ReactNode} from 'react';
import {useController, useWatch, type Control} from 'react-hook-form';

import {DayField} from '@/components/form/DayField';
import {AmountField} from '@/components/form/fields';
import {Chips} from '@/components/ui/Chips';
import {useWords} from '@/hooks/useWords';
import {
  debtorOf,
  type Debtor,
  type PartyFields,
  type TypedParty,
} from '../partyForm';

export function OpeningBalanceFields({
  control,
}: {
  control: Control<TypedParty, unknown, PartyFields>;
}): ReactNode {
  const t = useWords();
  const [opening, type] = useWatch({control, name: ['opening', 'type']});
  const {field: debtor} = useController({control, name: 'debtor'});
  return (
    <>
      <AmountField
        control={control}
        name="opening"
        label={t('ledger.openingBalance')}
        hint={t('parties.openingHint')}
      />
      {opening !== '' && (
        <>
          <Chips<Debtor>
            label={t('parties.whoOwes')}
            choices={[
              {value: 'party', label: t('parties.theyOwe')},
              {value: 'shop', label: t('parties.youOwe')},
            ]}
            value={debtorOf({debtor: debtor.value, type})}
            onChange={debtor.onChange}
          />
          <DayField
            control={control}
            name="openingDate"
            label={t('parties.owedSince')}
          />
        </>
      )}
    </>
  );
}
