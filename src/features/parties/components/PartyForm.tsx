import {zodResolver} from '@hookform/resolvers/zod';
import BookUser from 'lucide-react-native/icons/book-user';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';

import {SaveButton} from '@/components/form/SaveButton';
import {formatPhone} from '@domain/phone';
import {PARTY_TYPES, type Party, type Unsaved} from '@domain/records';
import {ChoiceField, LineField, PhoneField} from '@/components/form/fields';
import {confirmNotTwin} from '@/components/ledger/confirmNotTwin';
import {Screen} from '@/components/ui/Screen';
import {TextButton} from '@/components/ui/TextButton';
import {save} from '@/data/save';
import {useCan, useOpenShop} from '@/hooks/useBooks';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useTask} from '@/hooks/useTask';
import {useWords} from '@/hooks/useWords';
import {showDone} from '@/store/toast';
import {partyFormSchema, typedParty, type PartyFields} from '../partyForm';
import {ContactSheet, type ContactNumber} from './ContactSheet';
import {OpeningBalanceFields} from './OpeningBalanceFields';

interface Props {
  party: Unsaved<Party>;
  onSaved(party: Party): void;
  /** Given for a new party, which may be followed by another. */
  onAnother?(party: Party): void;
}

export function PartyForm({party, onSaved, onAnother}: Props): ReactNode {
  const t = useWords();
  const can = useCan();
  const {books, shop, today} = useOpenShop();
  const isNew = onAnother !== undefined;
  const [pickingContact, setPickingContact] = useState(false);
  const {control, handleSubmit, formState, setValue, getValues} = useForm({
    resolver: zodResolver(partyFormSchema(shop.country, today)),
    defaultValues: typedParty(party, today),
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const saving = useTask(
    async (fields: PartyFields, then: (saved: Party) => void) => {
      const edited = {...party, ...fields};
      const isRenamed =
        edited.name !== party.name || edited.phone !== party.phone;
      if (isRenamed && !(await confirmNotTwin(books, edited, t))) return;
      const saved = await save(books, 'parties', edited);
      showDone(t('parties.saved', {name: saved.name}));
      allowLeaving();
      then(saved);
    },
  );

  function takeContact({name, phone}: ContactNumber): void {
    const asTyped = {shouldDirty: true, shouldValidate: true};
    setValue('phone', formatPhone(phone), asTyped);
    if (getValues('name').trim() === '') setValue('name', name, asTyped);
    setPickingContact(false);
  }

  return (
    <Screen
      title={t(isNew ? 'parties.add' : 'parties.edit')}
      footer={
        <>
          <SaveButton
            busy={saving.busy}
            onPress={handleSubmit(fields => saving.run(fields, onSaved))}
          />
          {isNew && (
            <TextButton
              label={t('common.saveAndAddAnother')}
              onPress={handleSubmit(fields => saving.run(fields, onAnother))}
            />
          )}
        </>
      }>
      <ChoiceField
        control={control}
        name="type"
        label={t('parties.type')}
        hideLabel
        choices={PARTY_TYPES.map(type => ({
          value: type,
          label: t(`ledger.${type}`),
        }))}
      />
      <LineField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoFocus={isNew}
      />
      <PhoneField
        control={control}
        name="phone"
        label={t('common.phone')}
        placeholder={t('common.optional')}
        after={
          <TextButton
            icon={BookUser}
            label={t('parties.contacts')}
            onPress={() => setPickingContact(true)}
          />
        }
      />
      {(isNew || can('changeOpeningFigures')) && (
        <OpeningBalanceFields control={control} />
      )}
      <LineField
        control={control}
        name="creditDays"
        label={t('parties.creditDays')}
        hint={t('parties.creditDaysHint')}
        inputMode="numeric"
        typeOver
      />
      {pickingContact && (
        <ContactSheet
          onPick={takeContact}
          onClose={() => setPickingContact(false)}
        />
      )}
    </Screen>
  );
}
