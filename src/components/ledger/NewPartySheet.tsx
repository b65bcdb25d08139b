import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {nameField, optional, phoneField} from '@domain/fields';
import {readPhone} from '@domain/phone';
import type {Party, PartyType} from '@domain/records';
import {newParty} from '@/data/blanks';
import {save} from '@/data/save';
import {useOpenShop} from '@/hooks/useBooks';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {LineField, PhoneField} from '../form/fields';
import {Button} from '../ui/Button';
import {Sheet} from '../ui/Sheet';
import {confirmNotTwin} from './confirmNotTwin';

interface Props {
  type: PartyType;
  /** What was searched for: the start of a name, or a number. */
  typed: string;
  onSaved(partyId: string): void;
  onClose(): void;
}

/** A new party from only a name and a number. */
export function NewPartySheet({
  type,
  typed,
  onSaved,
  onClose,
}: Props): ReactNode {
  const t = useWords();
  const {books, shop} = useOpenShop();
  const [id] = useState(books.newId);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(
      z.object({
        name: nameField,
        phone: optional(phoneField(shop.country), null),
      }),
    ),
    defaultValues: readPhone(typed, shop.country)
      ? {name: '', phone: typed}
      : {name: typed, phone: ''},
  });

  const saving = useTask(async (fields: Pick<Party, 'name' | 'phone'>) => {
    const party = newParty(books, {...fields, id, type});
    if (!(await confirmNotTwin(books, party, t))) return;
    await save(books, 'parties', party);
    onSaved(id);
  });

  return (
    <Sheet
      title={t(`parties.new_${type}`)}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.add')}
          busy={saving.busy}
          onPress={handleSubmit(saving.run)}
        />
      }>
      <LineField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoFocus
      />
      <PhoneField
        control={control}
        name="phone"
        label={t('common.phone')}
        placeholder={t('common.optional')}
      />
    </Sheet>
  );
}
